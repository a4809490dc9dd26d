import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Grid } from '../../../../components/common/Grid';
import { IconCircle } from '../../../../components/common/IconCircle';
import { Notice } from '../../../../components/common/Notice';
import { Row } from '../../../../components/common/Row';
import { Text } from '../../../../components/common/Text';
import { showToast } from '../../../../components/common/toast';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import {
  acceptInvitation,
  declineInvitation,
  getListMyInvitationsQueryKey,
} from '../../../../services/api/generated/api';
import type { InvitationResponse } from '../../../../services/api/generated/api.schemas';
import { getErrorMessage } from '../../../../services/api/getErrorMessage';
import { userUpdated } from '../../../../shared/redux/account/accountSlice';
import { useAppDispatch } from '../../../../shared/redux/hooks';

export function InvitationCard({ invitation }: { invitation: InvitationResponse }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrow();
  const queryClient = useQueryClient();
  const { id, practiceName } = invitation;
  const {
    mutate,
    isPending,
    variables: isAccepting,
    error,
  } = useMutation({
    mutationFn: async (shouldAccept: boolean) => {
      if (shouldAccept) {
        dispatch(userUpdated(await acceptInvitation(id)));
        showToast(t('console.invitation.accepted', { practiceName }));
      } else {
        await declineInvitation(id);
        showToast(t('console.invitation.declined'));
      }
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: getListMyInvitationsQueryKey() }),
  });
  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <IconCircle icon="people" tone="info" size={44} />}
        <Text role="heading" variant="cardTitle">
          {t('console.invitation.title', { practiceName })}
        </Text>
      </Row>
      <Text variant="secondary" color="textMuted">
        {t('console.invitation.message')}
      </Text>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Grid>
        <Button
          label={t('console.invitation.decline')}
          variant="outline"
          disabled={isPending}
          isLoading={isPending && !isAccepting}
          onPress={() => mutate(false)}
        />
        <Button
          label={t('console.invitation.accept')}
          disabled={isPending}
          isLoading={isPending && isAccepting}
          onPress={() => mutate(true)}
        />
      </Grid>
    </Card>
  );
}
