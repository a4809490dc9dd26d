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
import type { AbsenceResponse } from '../../../services/api/generated/api.schemas';
import { getBerlinDate } from '../../../shared/domain/berlinTime';
import type { CoverGap } from '../../../shared/domain/practice/coverGap';
import { findPhoneNumber } from '../../../shared/domain/practice/findPhoneNumber';
import { getOpenStatus, type OpenStatus } from '../../../shared/domain/practice/openStatus';
import { ABSENCE_ICONS } from '../../../components/Providers/absenceIcons';
import { CoverBox } from './CoverBox';

interface AbsenceCardProps {
  absence: AbsenceResponse;
  status: OpenStatus;
  coverGap: CoverGap | null;
}

export function AbsenceCard({ absence, status, coverGap }: AbsenceCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { callPhone } = useContactActions();
  const { cover, coverText, reason } = absence;
  const phoneNumber = coverGap?.phoneNumber ?? findPhoneNumber(coverText ?? '');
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
      {cover && <CoverBox cover={cover} status={getOpenStatus(cover, now)} />}
      {!!coverText && <Text selectable>{t('providers.absence.cover', { name: coverText })}</Text>}
      {coverGap && <Notice tone="warning" message={t(`providers.absence.${coverGap.cause}`)} />}
      {phoneNumber !== null && (
        <Button
          label={t('common.callName', { name: phoneNumber })}
          icon="call"
          variant="tonal"
          onPress={() => callPhone(phoneNumber)}
        />
      )}
    </Card>
  );
}
