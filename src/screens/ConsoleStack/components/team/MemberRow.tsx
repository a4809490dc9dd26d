import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../../components/common/Avatar';
import { IconButton } from '../../../../components/common/IconButton';
import { ListRow } from '../../../../components/common/ListRow';
import { useUser } from '../../../../hooks/useUser';
import { removeStaffMember } from '../../../../services/api/generated/api';
import type { StaffMember } from '../../../../services/api/generated/api.schemas';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { usePracticeId } from '../../hooks/usePracticeId';

interface MemberRowProps {
  member: StaffMember;
  isRemovable: boolean;
}

export function MemberRow({ member: { id, email }, isRemovable }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const practiceId = usePracticeId();
  const isSelf = useUser()?.id === id;
  const action = isSelf ? 'leave' : 'remove';
  const { startAction, isPending } = useConfirmedAction({
    confirmation: {
      title: t(`console.team.${action}.title`),
      message: t(`console.team.${action}.message`, { email }),
      confirmLabel: t(`console.team.${action}.confirm`),
    },
    performAction: () => removeStaffMember(practiceId, id),
    successMessage: t(`console.team.${action}.done`),
  });
  return (
    <ListRow
      leading={<Avatar name={email} tone={isSelf ? 'primary' : 'accent'} />}
      title={email}
      subtitle={isSelf ? t('console.team.you') : undefined}
      trailing={
        isRemovable && (
          <IconButton
            icon={isSelf ? 'exit-outline' : 'person-remove-outline'}
            color="danger"
            label={t(`console.team.${action}.label`, { email })}
            disabled={isPending}
            onPress={startAction}
          />
        )
      }
    />
  );
}
