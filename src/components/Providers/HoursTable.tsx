import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { getBerlinDate, isDeviceOnBerlinTime } from '../../shared/domain/berlinTime';
import { getWeekday } from '../../shared/domain/calendarDate';
import {
  isDayOff,
  listClosingHolidays,
  type Schedule,
} from '../../shared/domain/practice/openStatus';
import { groupWeeklyHours } from '../../shared/domain/practice/weeklyHours';
import { createThemedStyles } from '../../styles/ThemeContext';
import { radius, spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Divider } from '../common/Divider';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { describeRange, describeWeekdays } from './describeHours';

const HOLIDAY_NOTICE_DAYS = 14;

export function HoursTable({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const today = getBerlinDate(now);
  // On a day off, today's usual hours would mislead if they stood out.
  const highlightedWeekday = isDayOff(schedule, today) ? 0 : getWeekday(today);
  const remarks = [
    ...listClosingHolidays(schedule, today, HOLIDAY_NOTICE_DAYS).map(({ date, holiday }) =>
      t('providers.hours.closedOnHoliday', {
        date: formatter.formatRelativeDate(date, today),
        name: holiday[formatter.language],
      }),
    ),
    ...(schedule.openOnPublicHolidays ? [t('providers.hours.openOnHolidays')] : []),
    ...(isDeviceOnBerlinTime(now) ? [] : [t('providers.hours.germanTime')]),
  ];
  return (
    <Card style={styles.card}>
      <View>
        {groupWeeklyHours(schedule.hours).map(group => {
          const isToday = group.weekdays.includes(highlightedWeekday);
          const textProps = isToday ? ({ weight: 'bold', color: 'primary' } as const) : {};
          return (
            <Row
              key={group.weekdays[0]}
              accessible
              align="flex-start"
              style={[styles.day, isNarrow && styles.stackedDay, isToday && styles.today]}
            >
              <Text weight={isNarrow ? 'bold' : undefined} {...textProps}>
                {describeWeekdays(group, formatter)}
              </Text>
              <Row wrap gap="xs" style={[styles.ranges, !isNarrow && styles.trailingRanges]}>
                {group.ranges.map((range, index) => (
                  <Text key={range.opens} {...textProps}>
                    {describeRange(range) + (index < group.ranges.length - 1 ? ',' : '')}
                  </Text>
                ))}
                {group.ranges.length === 0 && (
                  <Text color="textMuted" {...textProps}>
                    {t('providers.status.closed')}
                  </Text>
                )}
              </Row>
            </Row>
          );
        })}
      </View>
      {remarks.length > 0 && (
        <Column gap="sm" style={styles.remarks}>
          <Divider />
          {remarks.map(remark => (
            <Text key={remark} variant="caption" color="textMuted">
              {remark}
            </Text>
          ))}
        </Column>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.sm, gap: spacing.xs },
  day: { paddingHorizontal: spacing.sm, paddingVertical: 5, rowGap: 0, borderRadius: radius.badge },
  today: { backgroundColor: colors.tint },
  stackedDay: { flexDirection: 'column' },
  ranges: { maxWidth: '100%', rowGap: 0 },
  trailingRanges: { flex: 1, justifyContent: 'flex-end' },
  remarks: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
}));
