import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Footnote } from '../../components/common/Footnote';
import { Illustration } from '../../components/common/Illustration';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { StarRating } from '../../components/Reception/StarRating';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedList } from '../../hooks/usePagedList';
import {
  getListFeedbackQueryKey,
  listFeedback,
  useGetFeedbackSummary,
} from '../../services/api/generated/api';
import { getBerlinDate } from '../../shared/domain/berlinTime';
import { spacing } from '../../styles/tokens';
import { ConsoleListScreen } from './components/ConsoleListScreen';
import { RatingSummary } from './components/feedback/RatingSummary';
import { usePracticeId } from './hooks/usePracticeId';

export function FeedbackListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const practiceId = usePracticeId();
  const list = usePagedList(getListFeedbackQueryKey(practiceId), cursor =>
    listFeedback(practiceId, { cursor }),
  );
  const summaryQuery = useGetFeedbackSummary(practiceId);
  return (
    <ConsoleListScreen
      title={t('console.feedback.title')}
      list={{ ...list, refetch: () => Promise.all([list.refetch(), summaryQuery.refetch()]) }}
      renderItem={({ stars, text, createdAt }) => (
        <Card style={styles.card}>
          <Row wrap justify="space-between">
            <StarRating value={stars} size={16} />
            <Text variant="caption" color="textMuted">
              {formatDate(getBerlinDate(createdAt))}
            </Text>
          </Row>
          {text !== '' && <Text selectable>{text}</Text>}
        </Card>
      )}
      feature="feedback"
      listHeader={!!summaryQuery.data?.count && <RatingSummary summary={summaryQuery.data} />}
      listFooter={<Footnote icon="lock-closed" text={t('console.feedback.anonymous')} />}
      emptyState={
        <EmptyState
          illustration={<Illustration icon="star" />}
          title={t('console.feedback.empty.title')}
          message={t('console.feedback.empty.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
