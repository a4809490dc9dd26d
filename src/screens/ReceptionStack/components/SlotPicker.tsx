import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GermanTimeFootnote } from '../../../components/Providers/GermanTimeFootnote';
import { hasErrorCode } from '../../../services/api/ApiError';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';
import type { SlotSelection } from '../hooks/useSlotSelection';
import { DayStrip } from '../../../components/Reception/DayStrip';
import { LoadingPlaceholder } from '../../../components/Reception/LoadingPlaceholder';
import { NoSlotsState } from './NoSlotsState';
import { SlotGrid } from './SlotGrid';
import { UnavailableState } from './UnavailableState';

interface SlotPickerProps {
  practice: PracticeDetail;
  selection: SlotSelection;
  /** Called when the user picks a day or a slot. */
  onChange: () => void;
}

export function SlotPicker({ practice, selection, onChange }: SlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const { daysQuery, slotsQuery, date, slot, refetchSlots } = selection;

  if (hasErrorCode(daysQuery.error, 'feature_disabled')) {
    return <UnavailableState message={t('errors.codes.feature_disabled')} />;
  }
  if (daysQuery.data === undefined) {
    return <LoadingPlaceholder error={daysQuery.error} onRetry={refetchSlots} />;
  }
  if (date === undefined || daysQuery.data.every(day => day.freeCount === 0)) {
    return <NoSlotsState practice={practice} />;
  }
  return (
    <>
      <DayStrip
        days={daysQuery.data}
        value={date}
        onChange={newDate => {
          selection.selectDate(newDate);
          onChange();
        }}
      />
      {slotsQuery.data ? (
        <SlotGrid
          slots={slotsQuery.data}
          selectedId={slot?.id}
          onSelect={newSlot => {
            selection.selectSlot(newSlot);
            onChange();
          }}
        />
      ) : (
        <LoadingPlaceholder error={slotsQuery.error} onRetry={refetchSlots} cardCount={2} />
      )}
      <GermanTimeFootnote />
    </>
  );
}
