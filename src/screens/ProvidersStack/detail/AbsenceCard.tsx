import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Icon } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { describeNextChange } from '../../../components/Providers/describeProvider';
import { useContactActions } from '../../../hooks/useContactActions';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { capitalize } from '../../../locales/formatter';
import type { AbsenceResponse, PracticeDetail } from '../../../services/api/generated/api.schemas';
import { getBerlinDate } from '../../../shared/domain/berlinTime';
import { OUT_OF_HOURS_NUMBER } from '../../../shared/domain/emergencyNumbers';
import { getOpenStatus, type OpenStatus } from '../../../shared/domain/practice/openStatus';
import { ABSENCE_ICONS } from '../../../components/Providers/absenceIcons';
import { CoverBox } from './CoverBox';

interface AbsenceCardProps {
  practice: PracticeDetail;
  absence: AbsenceResponse;
  status: OpenStatus;
}

export function AbsenceCard({ practice, absence, status }: AbsenceCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { callPhone } = useContactActions();
  const { cover, coverText, reason } = absence;
  const coverStatus = cover && getOpenStatus(cover, now);
  const isCoverAbsent = coverStatus?.state === 'absent';
  const needsOtherHelp = isCoverAbsent || (!cover && !coverText && practice.kind === 'doctor');
  const helpNumber = practice.onCallPhone || cover?.onCallPhone || OUT_OF_HOURS_NUMBER;
  const reopening = describeNextChange(status, now, formatter);

  return (
    <Card>
      <Row align="flex-start">
        <Icon name={ABSENCE_ICONS[reason]} color="warning" size={22} />
        <Column fill>
          <Text role="heading" variant="cardTitle" color="warning">
            {t(`providers.absence.until.${reason}`, {
              date: formatter.formatRelativeDate(absence.to, getBerlinDate(now)),
            })}
          </Text>
          {reopening !== '' && (
            <Text variant="secondary" color="textMuted">
              {capitalize(reopening)}
            </Text>
          )}
        </Column>
      </Row>
      {cover && coverStatus && <CoverBox cover={cover} status={coverStatus} />}
      {!!coverText && <Text selectable>{t('providers.absence.cover', { name: coverText })}</Text>}
      {needsOtherHelp && (
        <>
          <Notice
            tone="warning"
            message={t(
              isCoverAbsent ? 'providers.absence.coverAbsent' : 'providers.absence.noCover',
            )}
          />
          <Button
            label={t('common.callName', { name: helpNumber })}
            icon="call"
            variant="tonal"
            onPress={() => callPhone(helpNumber)}
          />
        </>
      )}
    </Card>
  );
}
