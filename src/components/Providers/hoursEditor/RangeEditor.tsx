import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  formatRange,
  isOvernight,
  normalizeClosingTime,
  type HourRange,
  type RangeIssue,
} from '../../../shared/domain/practice/weeklyHours';
import { Column } from '../../common/Column';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';
import { Text } from '../../common/Text';
import { TimeButton } from './TimeButton';

interface RangeEditorProps {
  range: HourRange;
  issue: RangeIssue | null;
  onChange: (range: HourRange) => void;
  onRemove: () => void;
}

export function RangeEditor({ range, issue, onChange, onRemove }: RangeEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const day = formatWeekday(range.weekday);
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Row wrap gap="xs" style={styles.times}>
          <TimeButton
            label={t('providers.hoursEditor.opens', { day })}
            value={range.opens}
            isInvalid={issue !== null}
            onChange={opens => onChange({ ...range, opens })}
          />
          <Text aria-hidden color="textMuted">
            –
          </Text>
          <TimeButton
            label={t('providers.hoursEditor.closes', { day })}
            value={range.closes}
            isInvalid={issue !== null}
            onChange={time => onChange({ ...range, closes: normalizeClosingTime(time) })}
          />
        </Row>
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('providers.hoursEditor.remove', { day, range: formatRange(range) })}
          onPress={onRemove}
        />
      </Row>
      {isOvernight(range) && (
        <Text variant="caption" color="textMuted">
          {t('providers.hoursEditor.overnight')}
        </Text>
      )}
      {issue && (
        <Text role="alert" variant="secondary" color="danger">
          {issue.type === 'empty'
            ? t('providers.hoursEditor.empty')
            : t('providers.hoursEditor.overlap', {
                day: formatWeekday(issue.otherRange.weekday),
                range: formatRange(issue.otherRange),
              })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ times: { flex: 1 } });
