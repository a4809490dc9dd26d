import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Chip } from '../../../../components/common/Chip';
import { ChipGroup } from '../../../../components/common/ChipGroup';
import { Row } from '../../../../components/common/Row';
import { joinDetails } from '../../../../locales/joinDetails';
import type { ScheduleSlot } from '../../../../services/api/generated/api.schemas';

interface DayToolbarProps {
  slots: ScheduleSlot[];
  labels: string[];
  /** Null shows every label. */
  label: string | null;
  onLabelChange: (label: string | null) => void;
  isBookedOnly: boolean;
  onBookedOnlyChange: (isBookedOnly: boolean) => void;
  /** Absent for a past day. */
  onClearRange?: () => void;
}

export function DayToolbar({
  slots,
  labels,
  label,
  onLabelChange,
  isBookedOnly,
  onBookedOnlyChange,
  onClearRange,
}: DayToolbarProps): ReactElement {
  const { t } = useTranslation();
  const bookedCount = slots.filter(
    slot => slot.booking && (label === null || slot.label === label),
  ).length;
  return (
    <>
      {labels.length > 1 && (
        <ChipGroup
          label={t('console.slot.label')}
          container="screen"
          options={[
            { value: null, label: t('console.all') },
            ...labels.map(value => ({ value, label: value })),
          ]}
          value={label}
          onChange={onLabelChange}
        />
      )}
      <Row wrap justify="space-between">
        <Chip
          role="checkbox"
          container="screen"
          label={joinDetails(t('console.schedule.bookedOnly'), String(bookedCount))}
          isSelected={isBookedOnly}
          onPress={() => onBookedOnlyChange(!isBookedOnly)}
        />
        {onClearRange && (
          <Button
            label={t('console.range.title')}
            icon="close-circle-outline"
            variant="link"
            onPress={onClearRange}
          />
        )}
      </Row>
    </>
  );
}
