import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ButtonRow } from '../../../components/common/ButtonRow';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { InfoCard } from '../../../components/common/InfoCard';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import type { Medication } from '../../../shared/domain/diary/medication';
import { hasDoseSchedule } from '../../../shared/domain/doses/doseSchedule';
import { getRemainingUnits, getRunOutDate } from '../../../shared/domain/doses/stock';
import { describeRunOut } from './describeRunOut';
import { StockSheet, type StockChange } from './StockSheet';

export function StockCard({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const [change, setChange] = useState<StockChange | null>(null);
  const units = getRemainingUnits(medication, now);
  const runOutDate = getRunOutDate(medication);
  const sheet = change && (
    <StockSheet medication={medication} change={change} onClose={() => setChange(null)} />
  );
  if (units === null) {
    return (
      <InfoCard icon="cube" title={t('daily.stock.title')} text={t('daily.stock.invitation')}>
        <Button label={t('daily.stock.start')} variant="tonal" onPress={() => setChange('count')} />
        {sheet}
      </InfoCard>
    );
  }

  const forecast = runOutDate
    ? describeRunOut(runOutDate, getLocalDate(now), t, formatter)
    : t(hasDoseSchedule(medication) ? 'daily.stock.lastsToEnd' : 'daily.stock.notProjected');
  const capacity = Math.max(medication.packSize ?? 0, medication.stock?.units ?? 0, 1);
  return (
    <Card>
      <Column>
        <Text role="heading" variant="label" color="textMuted">
          {t('daily.stock.title')}
        </Text>
        <Row wrap align="baseline">
          <Text variant="display">{formatter.formatNumber(units)}</Text>
          <Text color="textMuted">{t('daily.stock.left')}</Text>
        </Row>
      </Column>
      <ProgressBar label={t('daily.stock.title')} fraction={units / capacity} />
      <Text variant="secondary" color="textMuted">
        {forecast}
      </Text>
      <ButtonRow>
        <Button
          label={t('daily.stock.newPack')}
          icon="add"
          variant="tonal"
          onPress={() => setChange('newPack')}
        />
        <Button label={t('daily.stock.count')} variant="tonal" onPress={() => setChange('count')} />
      </ButtonRow>
      {sheet}
    </Card>
  );
}
