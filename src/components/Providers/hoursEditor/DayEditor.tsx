import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  copyDayRanges,
  findRangeIssue,
  MAX_RANGES_PER_DAY,
  suggestRange,
  type HourRange,
} from '../../../shared/domain/practice/weeklyHours';
import { spacing } from '../../../styles/tokens';
import { Column } from '../../common/Column';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';
import { Text } from '../../common/Text';
import { CopyDaySheet } from './CopyDaySheet';
import { RangeEditor } from './RangeEditor';

interface DayEditorProps {
  weekday: number;
  /** The ranges of the whole week. */
  ranges: HourRange[];
  onChange: (ranges: HourRange[]) => void;
}

export function DayEditor({ weekday, ranges, onChange }: DayEditorProps): ReactElement {
  const { t } = useTranslation();
  const day = useFormatter().formatWeekday(weekday);
  const [isCopying, setIsCopying] = useState(false);
  // Unsorted, so that a range does not move while it is edited.
  const dayRanges = ranges.filter(range => range.weekday === weekday);
  return (
    <Column gap="sm" style={[styles.day, dayRanges.length > 0 && styles.openDay]}>
      <Row gap="xs">
        <Row wrap justify="space-between" style={styles.title}>
          <Text weight="bold">{day}</Text>
          {dayRanges.length === 0 && (
            <Text variant="secondary" color="textMuted">
              {t('providers.status.closed')}
            </Text>
          )}
        </Row>
        {dayRanges.length > 0 && (
          <IconButton
            icon="copy-outline"
            color="primary"
            label={t('providers.hoursEditor.copy', { day })}
            onPress={() => setIsCopying(true)}
          />
        )}
        <IconButton
          icon="add-circle-outline"
          color="primary"
          label={t('providers.hoursEditor.add', { day })}
          disabled={dayRanges.length >= MAX_RANGES_PER_DAY}
          onPress={() => onChange([...ranges, suggestRange(ranges, weekday)])}
        />
      </Row>
      {dayRanges.map((range, index) => (
        <RangeEditor
          key={index}
          range={range}
          issue={findRangeIssue(ranges, range)}
          onChange={changed => onChange(ranges.map(other => (other === range ? changed : other)))}
          onRemove={() => onChange(ranges.filter(other => other !== range))}
        />
      ))}
      {isCopying && (
        <CopyDaySheet
          sourceWeekday={weekday}
          onCopy={targetWeekdays => onChange(copyDayRanges(ranges, weekday, targetWeekdays))}
          onClose={() => setIsCopying(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.xs },
  openDay: { paddingBottom: spacing.md },
  title: { flex: 1, rowGap: 0 },
});
