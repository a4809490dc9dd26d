import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ButtonRow } from '../../../components/common/ButtonRow';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { IconCircle } from '../../../components/common/IconCircle';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { CalendarDate } from '../../../shared/domain/calendarDate';
import { getMedicationLabel } from '../../../shared/domain/diary/medication';
import type { Refill } from '../../../shared/domain/doses/refill';
import { describeRunOut } from './describeRunOut';
import { PrescriberAbsenceNotice } from './PrescriberAbsenceNotice';
import { RefillButton } from './RefillButton';
import { StockSheet } from './StockSheet';

interface RefillCardProps {
  refill: Refill;
  today: CalendarDate;
  hasNewPackButton: boolean;
}

export function RefillCard({ refill, today, hasNewPackButton }: RefillCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { medication, runOutDate, absence, requestDate } = refill;
  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <IconCircle icon="hourglass" tone="warning" />}
        <Column fill>
          <Text role="heading" variant="cardTitle">
            {t('daily.refill.title', { name: getMedicationLabel(medication) })}
          </Text>
          <Text variant="label" color="warning">
            {describeRunOut(runOutDate, today, t, formatter)}
          </Text>
        </Column>
      </Row>
      {requestDate && (
        <Notice
          tone="success"
          message={t('daily.refill.requested', {
            date: formatter.formatRelativeDate(requestDate, today),
          })}
        />
      )}
      {absence && !requestDate && (
        <PrescriberAbsenceNotice medication={medication} absence={absence} today={today} />
      )}
      <ButtonRow>
        {requestDate ? (
          <Button
            label={t('daily.refill.showRequests')}
            variant="tonal"
            onPress={() => navigation.navigate('MyRequests')}
          />
        ) : (
          <RefillButton medication={medication} />
        )}
        {hasNewPackButton && (
          <Button
            label={t('daily.stock.newPack')}
            variant="tonal"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ButtonRow>
      {isSheetOpen && (
        <StockSheet
          medication={medication}
          change="newPack"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
