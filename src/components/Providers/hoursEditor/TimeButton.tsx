import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimeOfDay } from '../../../shared/domain/calendarDate';
import { END_OF_DAY, START_OF_DAY } from '../../../shared/domain/practice/weeklyHours';
import { MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';
import { DatePicker } from '../../common/DatePicker';
import { useInputStyles } from '../../common/inputStyles';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';

interface TimeButtonProps {
  label: string;
  value: TimeOfDay;
  isInvalid: boolean;
  onChange: (value: TimeOfDay) => void;
}

/** A time input without a visible label, for a line that reads "08:00 – 12:00". */
export function TimeButton({ label, value, isInvalid, onChange }: TimeButtonProps): ReactElement {
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={() => setIsOpen(true)}
        style={[inputStyles.box, styles.box, isInvalid && inputStyles.invalid]}
      >
        <Text variant="cardTitle" weight="semibold">
          {value}
        </Text>
      </Touchable>
      {isOpen && (
        <DatePicker
          mode="time"
          title={label}
          value={`2000-01-01T${value === END_OF_DAY ? START_OF_DAY : value}`}
          onChange={pickedValue => onChange(pickedValue.slice(11))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
