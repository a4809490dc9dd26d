import type { ReactElement } from 'react';
import { WEEKDAYS } from '../../../shared/domain/calendarDate';
import type { HourRange } from '../../../shared/domain/practice/weeklyHours';
import { ListCard } from '../../common/ListCard';
import { DayEditor } from './DayEditor';

interface OpeningHoursEditorProps {
  /** Start with `joinOvernightRows(rows)`; `hourRangesSchema` validates it and returns rows. */
  value: HourRange[];
  onChange: (value: HourRange[]) => void;
}

export function OpeningHoursEditor({ value, onChange }: OpeningHoursEditorProps): ReactElement {
  return (
    <ListCard>
      {WEEKDAYS.map(weekday => (
        <DayEditor key={weekday} weekday={weekday} ranges={value} onChange={onChange} />
      ))}
    </ListCard>
  );
}
