import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/common/IconButton';
import { IconCircle } from '../../../../components/common/IconCircle';
import { ListRow } from '../../../../components/common/ListRow';
import { useFormatter } from '../../../../hooks/useFormatter';
import { revokeInvitation } from '../../../../services/api/generated/api';
import type { InvitationResponse } from '../../../../services/api/generated/api.schemas';
import { getBerlinDate } from '../../../../shared/domain/berlinTime';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';

export function InvitationRow({ invitation }: { invitation: InvitationResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { id, practiceId, email, expiresAt } = invitation;
  const { startAction, isPending } = useConfirmedAction({
    confirmation: {
      title: t('console.team.revoke.title'),
      message: t('console.team.revoke.message', { email }),
      confirmLabel: t('console.team.revoke.confirm'),
    },
    performAction: () => revokeInvitation(practiceId, id),
    successMessage: t('console.team.revoke.done'),
  });
  return (
    <ListRow
      leading={<IconCircle icon="mail" tone="info" />}
      title={email}
      subtitle={t('console.team.validUntil', { date: formatDate(getBerlinDate(expiresAt)) })}
      trailing={
        <IconButton
          icon="close"
          color="danger"
          label={t('console.team.revoke.label', { email })}
          disabled={isPending}
          onPress={startAction}
        />
      }
    />
  );
}
