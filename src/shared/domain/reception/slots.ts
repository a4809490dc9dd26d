import type { SlotDay, SlotResponse } from '../../../services/api/generated/api.schemas';
import { toBerlinTime } from '../berlinTime';
import type { CalendarDate } from '../calendarDate';

const DAY_PERIODS = ['morning', 'afternoon', 'evening'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

interface SlotGroup {
  period: DayPeriod;
  slots: SlotResponse[];
}

function getDayPeriod({ start }: SlotResponse): DayPeriod {
  const hour = toBerlinTime(start).hour();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 19 ? 'afternoon' : 'evening';
}

/** Leaves out the periods that have no slot. */
export function groupSlotsByPeriod(slots: readonly SlotResponse[]): SlotGroup[] {
  return DAY_PERIODS.map(period => ({
    period,
    slots: slots.filter(slot => getDayPeriod(slot) === period),
  })).filter(group => group.slots.length > 0);
}

/** Returns the first day from `date` on that has a free slot, or else the last one before it. */
export function findBookableDate(days: readonly SlotDay[], date = ''): CalendarDate | undefined {
  const freeDates = days.filter(day => day.freeCount > 0).map(day => day.date);
  return freeDates.find(freeDate => freeDate >= date) ?? freeDates.at(-1);
}
