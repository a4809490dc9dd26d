import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/common/Card';
import { Column } from '../../../../components/common/Column';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { Row } from '../../../../components/common/Row';
import { Text } from '../../../../components/common/Text';
import { StarRating } from '../../../../components/Reception/StarRating';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { FeedbackSummary } from '../../../../services/api/generated/api.schemas';
import { formatAverage } from '../consoleText';

export function RatingSummary({ summary }: { summary: FeedbackSummary }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { average, count, distribution } = summary;
  if (average === null) {
    return null;
  }
  const rows = distribution
    .map((ratingCount, index) => ({ stars: index + 1, ratingCount }))
    .reverse();
  return (
    <Card>
      <Row wrap gap="xl" justify="center">
        <Column align="center" gap="xs">
          <Text variant="display">{formatAverage(average, formatter)}</Text>
          <StarRating value={average} size={16} />
          <Text variant="caption" color="textMuted">
            {t('console.feedback.count', { count })}
          </Text>
        </Column>
        <Column style={styles.distribution}>
          {rows.map(({ stars, ratingCount }) => (
            <Row key={stars}>
              <Text variant="caption" weight="semibold">
                {stars}
              </Text>
              <Column fill>
                <ProgressBar
                  label={t('reception.feedback.rating', { value: stars })}
                  fraction={ratingCount / count}
                />
              </Column>
              <Text variant="caption" color="textMuted" align="right" style={styles.count}>
                {ratingCount}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  distribution: { flexGrow: 1, minWidth: 160, gap: 2 },
  count: { minWidth: 24, flexShrink: 0 },
});
