import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { capitalize } from '../../../locales/formatter';
import type { NewsItemResponse } from '../../../services/api/generated/api.schemas';
import { isNewsUnread } from '../../../shared/domain/practice/news';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectCachedPractice } from '../../../shared/redux/practices/selectors';
import { spacing } from '../../../styles/tokens';

const PREVIEW_LINE_COUNT = 3;

interface NewsCardProps {
  item: NewsItemResponse;
  isShortened?: boolean;
}

export function NewsCard({ item, isShortened = false }: NewsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const readUntil = useAppSelector(
    state => selectCachedPractice(state, item.practiceId)?.newsReadUntil ?? null,
  );
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Text variant="caption" color="textMuted">
          {capitalize(formatDateTime(item.publishedAt, now))}
        </Text>
        {isNewsUnread(item, readUntil, now) && (
          <Badge tone="info" label={t('providers.news.new')} />
        )}
      </Row>
      <Text variant="cardTitle">{item.title}</Text>
      <Text
        color={isShortened ? 'textMuted' : 'text'}
        selectable={!isShortened}
        numberOfLines={isShortened ? PREVIEW_LINE_COUNT : undefined}
      >
        {item.body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
