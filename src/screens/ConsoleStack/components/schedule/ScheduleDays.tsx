import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { DayStrip } from '../../../../components/Reception/DayStrip';
import {
  getListScheduleDaysQueryKey,
  listScheduleDays,
} from '../../../../services/api/generated/api';
import { fetchAllPages } from '../../../../services/api/pagination';
import { addDays, WEEKDAYS, type CalendarDate } from '../../../../shared/domain/calendarDate';
import { usePracticeId } from '../../hooks/usePracticeId';
import { usePracticeToday } from '../../hooks/usePracticeToday';

interface ScheduleDaysProps {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** The coming week, the selected day, and every later day that has slots. */
export function ScheduleDays({ date, onChange }: ScheduleDaysProps): ReactElement {
  const practiceId = usePracticeId();
  const today = usePracticeToday();
  const from = date < today ? date : today;
  const { data: days } = useQuery({
    queryKey: getListScheduleDaysQueryKey(practiceId, { from }),
    queryFn: () => fetchAllPages(page => listScheduleDays(practiceId, { from, ...page })),
    placeholderData: keepPreviousData,
  });
  const comingWeek = WEEKDAYS.map((_, dayOffset) => addDays(today, dayOffset));
  const dates = [...new Set([...comingWeek, date, ...(days ?? []).map(day => day.date)])].sort();

  const getFreeCount = (dayDate: CalendarDate): number =>
    days?.find(day => day.date === dayDate)?.freeCount ?? 0;
  return (
    <DayStrip
      days={dates.map(dayDate => ({ date: dayDate, freeCount: getFreeCount(dayDate) }))}
      value={date}
      onChange={onChange}
      allowsAnyDay
      areCountsKnown={days !== undefined}
    />
  );
}
