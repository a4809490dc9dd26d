import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Column } from '../../../../components/common/Column';
import { Text } from '../../../../components/common/Text';
import { showErrorToast, showToast } from '../../../../components/common/toast';
import { Touchable } from '../../../../components/common/Touchable';
import { markGermanTime } from '../../../../components/Providers/describeProvider';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useNow } from '../../../../hooks/useNow';
import { joinDetails } from '../../../../locales/joinDetails';
import { hasErrorCode } from '../../../../services/api/ApiError';
import { updateRequest } from '../../../../services/api/generated/api';
import type { RequestResponse } from '../../../../services/api/generated/api.schemas';
import { getErrorMessage } from '../../../../services/api/getErrorMessage';
import { spacing } from '../../../../styles/tokens';
import { useConsoleMutation } from '../../hooks/useConsoleMutation';
import { RequestHeading } from './RequestHeading';

export function InboxRequestCard({ request }: { request: RequestResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const { id, patientName, medicationName, text } = request;
  const { mutate, isPending } = useConsoleMutation({
    mutationFn: () => updateRequest(id, { status: 'done' }),
    onSuccess: () => showToast(t('console.request.sent.done')),
    onError: error =>
      showErrorToast(
        hasErrorCode(error, 'request_status_conflict')
          ? t('console.request.conflict.done')
          : getErrorMessage(error),
      ),
  });
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('ConsoleRequest', { requestId: id })}
      >
        <RequestHeading
          request={request}
          title={patientName}
          details={joinDetails(
            t(`reception.types.${request.type}`),
            markGermanTime(formatDateTime(request.createdAt, now, 'berlin'), now),
          )}
        />
        <Column>
          {!!medicationName && (
            <Text variant="label" numberOfLines={2}>
              {medicationName}
            </Text>
          )}
          {text !== '' && (
            <Text variant="secondary" numberOfLines={2}>
              {text}
            </Text>
          )}
        </Column>
      </Touchable>
      {request.status === 'accepted' && (
        <Button
          label={t('console.request.submit.done')}
          accessibilityLabel={`${t('console.request.submit.done')}: ${patientName}`}
          icon="checkmark-done"
          variant="tonal"
          isLoading={isPending}
          onPress={mutate}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
