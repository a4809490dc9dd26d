import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CallableRow } from '../../../components/common/CallableRow';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';
import { getBerlinDate } from '../../../shared/domain/berlinTime';
import { addDays } from '../../../shared/domain/calendarDate';
import { OUT_OF_HOURS_NUMBER } from '../../../shared/domain/emergencyNumbers';
import { findPhoneNumber } from '../../../shared/domain/practice/findPhoneNumber';
import {
  findAbsence,
  getCoverName,
  getOpenStatus,
} from '../../../shared/domain/practice/openStatus';

interface RequestAbsenceCardProps {
  practice: PracticeDetail;
  onRequestCover: (coverPracticeId: string) => void;
}

/** While the practice is absent: when it returns, and who can help until then. */
export function RequestAbsenceCard({
  practice,
  onRequestCover,
}: RequestAbsenceCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const now = useNow();
  const today = getBerlinDate(now);
  const absence = findAbsence(practice.absences, today);
  if (absence === undefined) {
    return null;
  }

  const { opensAt } = getOpenStatus(practice, now);
  const returnDate = opensAt ? getBerlinDate(opensAt) : addDays(absence.to, 1);
  const isCoverAbsent = absence.cover && findAbsence(absence.cover.absences, today);
  const cover = isCoverAbsent ? null : absence.cover;
  const coverName = isCoverAbsent ? null : getCoverName(absence);
  const contactName = coverName ?? t('reception.request.onCall');
  const onCallPhone = practice.onCallPhone || OUT_OF_HOURS_NUMBER;
  const phoneNumber = coverName ? (cover?.phone ?? findPhoneNumber(coverName)) : onCallPhone;

  return (
    <Card>
      <Notice
        tone="warning"
        title={t('reception.request.absent', { date: formatDate(returnDate, 'weekdayDayMonth') })}
        message={t('reception.request.absentHint')}
      />
      <CallableRow
        title={coverName ? t('reception.request.cover', { name: coverName }) : contactName}
        subtitle={phoneNumber ?? undefined}
        calleeName={contactName}
        phoneNumber={phoneNumber}
      />
      {cover?.features.requests && (
        <Button
          label={t('reception.request.askCover')}
          variant="tonal"
          onPress={() => onRequestCover(cover.id)}
        />
      )}
    </Card>
  );
}
