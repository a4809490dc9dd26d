import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Column } from '../../../components/common/Column';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import type { SlotResponse } from '../../../services/api/generated/api.schemas';
import { groupSlotsByPeriod, type DayPeriod } from '../../../shared/domain/reception/slots';
import { SlotButtons } from './SlotButtons';

const PERIOD_ICONS: Record<DayPeriod, IconName> = {
  morning: 'partly-sunny-outline',
  afternoon: 'sunny-outline',
  evening: 'moon-outline',
};

interface SlotGridProps {
  slots: SlotResponse[];
  selectedId: string | undefined;
  onSelect: (slot: SlotResponse) => void;
}

/** One day's free slots. Where doctors work in parallel, it shows one doctor's slots at a time. */
export function SlotGrid({ slots, selectedId, onSelect }: SlotGridProps): ReactElement {
  const { t } = useTranslation();
  const [chosenLabel, setChosenLabel] = useState<string>();
  const labels = [...new Set(slots.map(slot => slot.label))].sort();
  const label = labels.find(candidate => candidate === chosenLabel) ?? labels[0];

  return (
    <Card>
      {label === undefined && <Text color="textMuted">{t('reception.booking.dayFull')}</Text>}
      {labels.some(Boolean) && (
        <ChipGroup
          label={t('reception.booking.practitioner')}
          options={labels.map(value => ({
            value,
            label: value || t('reception.booking.anyPractitioner'),
          }))}
          value={label}
          onChange={setChosenLabel}
        />
      )}
      {groupSlotsByPeriod(slots.filter(slot => slot.label === label)).map(group => (
        <Column key={group.period} gap="sm">
          <Row>
            <Icon name={PERIOD_ICONS[group.period]} size={18} color="text" />
            <Text role="heading" weight="semibold">
              {t(`reception.booking.${group.period}`)}
            </Text>
          </Row>
          <SlotButtons
            label={t(`reception.booking.${group.period}`)}
            slots={group.slots}
            selectedId={selectedId}
            onSelect={slot => {
              setChosenLabel(slot.label);
              onSelect(slot);
            }}
          />
        </Column>
      ))}
    </Card>
  );
}
