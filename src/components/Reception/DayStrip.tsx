import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { DatePicker } from '../common/DatePicker';
import { Row } from '../common/Row';
import { SectionHeader } from '../common/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import type { SlotDay } from '../../services/api/generated/api.schemas';
import type { CalendarDate } from '../../shared/domain/calendarDate';
import { findBookableDate } from '../../shared/domain/reception/slots';
import { spacing } from '../../styles/tokens';
import { DayTile } from './DayTile';

interface DayStripProps {
  days: SlotDay[];
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** For staff, who also open days that cannot be booked. */
  allowsAnyDay?: boolean;
  /** False while the free slots of `days` have not been loaded. */
  areCountsKnown?: boolean;
}

export function DayStrip({
  days,
  value,
  onChange,
  allowsAnyDay = false,
  areCountsKnown = true,
}: DayStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentWidthRef = useRef(0);

  // The tiles are of equal width. The preceding day stays visible, to show that there is one.
  function scrollToDate(date: CalendarDate): void {
    const index = days.findIndex(day => day.date === date);
    const x = (Math.max(0, index - 1) * contentWidthRef.current) / days.length;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  function selectCalendarDate(pickedValue: string): void {
    const pickedDate = pickedValue.slice(0, 10);
    const date = allowsAnyDay ? pickedDate : (findBookableDate(days, pickedDate) ?? value);
    onChange(date);
    scrollToDate(date);
  }

  return (
    <>
      <SectionHeader
        title={formatDate(value, 'monthYear')}
        action={{ label: t('reception.booking.calendar'), onPress: () => setIsCalendarOpen(true) }}
      />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <Row
          role="radiogroup"
          aria-label={t('reception.booking.day')}
          onLayout={({ nativeEvent }) => {
            contentWidthRef.current = nativeEvent.layout.width + spacing.sm;
            scrollToDate(value);
          }}
        >
          {days.map(day => (
            <DayTile
              key={day.date}
              day={day}
              isSelected={day.date === value}
              isFull={!allowsAnyDay && day.freeCount === 0}
              isCountKnown={areCountsKnown}
              onPress={() => onChange(day.date)}
            />
          ))}
        </Row>
      </ScrollView>
      {isCalendarOpen && (
        <DatePicker
          mode="date"
          title={t('reception.booking.day')}
          value={`${value}T12:00`}
          onChange={selectCalendarDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for the tiles' shadows.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
