import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { usePracticeRoom } from '../../../hooks/usePracticeRoom';
import { useServerEvent } from '../../../hooks/useServerEvent';
import {
  getListFreeSlotsQueryKey,
  getListSlotDaysQueryKey,
  listFreeSlots,
  listSlotDays,
} from '../../../services/api/generated/api';
import type {
  PracticeEvent,
  SlotDay,
  SlotResponse,
} from '../../../services/api/generated/api.schemas';
import { fetchAllPages } from '../../../services/api/pagination';
import { getBerlinDate } from '../../../shared/domain/berlinTime';
import type { CalendarDate } from '../../../shared/domain/calendarDate';
import { findBookableDate } from '../../../shared/domain/reception/slots';

export interface SlotSelection {
  daysQuery: UseQueryResult<SlotDay[]>;
  slotsQuery: UseQueryResult<SlotResponse[]>;
  /** The first day with a free slot until the user picks a day or a slot. */
  date: CalendarDate | undefined;
  /** Null if none is selected or the selected one is no longer free. */
  slot: SlotResponse | null;
  isSlotGone: boolean;
  selectDate(date: CalendarDate): void;
  selectSlot(slot: SlotResponse): void;
  refetchSlots(): Promise<unknown>;
}

export function useSlotSelection(practiceId: string): SlotSelection {
  const [choice, setChoice] = useState<{ date?: CalendarDate; slot?: SlotResponse }>({});
  const daysQuery = useQuery({
    queryKey: getListSlotDaysQueryKey(practiceId),
    queryFn: () => fetchAllPages(page => listSlotDays(practiceId, page)),
    // Slots from an earlier visit are likely to be taken.
    gcTime: 0,
  });
  const date = choice.date ?? findBookableDate(daysQuery.data ?? []);
  const slotsQuery = useQuery({
    queryKey: getListFreeSlotsQueryKey(practiceId, { date }),
    queryFn: () => fetchAllPages(page => listFreeSlots(practiceId, { ...page, date })),
    enabled: date !== undefined,
    gcTime: 0,
  });
  const refetchSlots = (): Promise<unknown> =>
    Promise.all([daysQuery.refetch(), date && slotsQuery.refetch()]);

  const handleChange = (event: PracticeEvent): unknown =>
    event.practiceId === practiceId && refetchSlots();
  usePracticeRoom(practiceId);
  useServerEvent('slots:update', handleChange);
  useServerEvent('practice:update', handleChange);

  const slot = slotsQuery.data?.find(({ id }) => id === choice.slot?.id) ?? null;
  return {
    daysQuery,
    slotsQuery,
    date,
    slot,
    isSlotGone: choice.slot !== undefined && slotsQuery.data !== undefined && slot === null,
    selectDate: newDate => setChoice({ date: newDate }),
    selectSlot: newSlot => setChoice({ date: getBerlinDate(newSlot.start), slot: newSlot }),
    refetchSlots,
  };
}
