import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useNow } from '../../../hooks/useNow';
import { previewSlots } from '../../../services/api/generated/api';
import type { PracticeDetail, SlotBatchResult } from '../../../services/api/generated/api.schemas';
import {
  generateSlots,
  MAX_SLOT_COUNT,
  type SlotPlan,
  type SlotSeries,
} from '../../../shared/domain/console/slotGeneration';

export interface SlotPreview {
  plan: SlotPlan | null;
  isTooLarge: boolean;
  /** What creating the plan's slots would do. Undefined until the server has answered. */
  result: SlotBatchResult | undefined;
  error: Error | null;
}

const EMPTY_RESULT = { createdCount: 0, skippedCount: 0 };

/** `series` is null while the form is invalid. */
export function useSlotPreview(practice: PracticeDetail, series: SlotSeries | null): SlotPreview {
  const now = useNow();
  // A string, so that equal values of different renders compare equal.
  const seriesJson = JSON.stringify(series);
  const debouncedJson = useDebouncedValue(seriesJson);
  const plan = useMemo(() => {
    const debouncedSeries: SlotSeries | null = JSON.parse(debouncedJson);
    return debouncedSeries && generateSlots(practice, debouncedSeries, now);
  }, [practice, debouncedJson, now]);
  const slots = plan?.slots ?? [];
  const isTooLarge = slots.length > MAX_SLOT_COUNT;
  const { data, error } = useQuery({
    queryKey: [`/practices/${practice.id}/slots/preview`, debouncedJson, slots.length],
    queryFn: () =>
      slots.length === 0
        ? EMPTY_RESULT
        : previewSlots(practice.id, { slots, skipUnavailable: true }),
    enabled: plan !== null && !isTooLarge,
    gcTime: 0,
  });
  return { plan, isTooLarge, result: seriesJson === debouncedJson ? data : undefined, error };
}
