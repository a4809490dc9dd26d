import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Footnote } from '../../components/common/Footnote';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { StaleNotice } from '../../components/Reception/StaleNotice';
import { useGetTeam } from '../../services/api/generated/api';
import { QueryScreen } from './components/QueryScreen';
import { InvitationRow } from './components/team/InvitationRow';
import { InviteSheet } from './components/team/InviteSheet';
import { MemberRow } from './components/team/MemberRow';
import { usePracticeId } from './hooks/usePracticeId';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetTeam(usePracticeId());
  const [isInviting, setIsInviting] = useState(false);
  return (
    <QueryScreen title={t('console.team.title')} query={query}>
      {({ members, invitations }) => (
        <Screen
          title={t('console.team.title')}
          onRefresh={query.refetch}
          footer={
            <Button
              label={t('console.team.invite')}
              icon="person-add"
              onPress={() => setIsInviting(true)}
            />
          }
        >
          <StaleNotice error={query.error} onRetry={query.refetch} />
          <ListCard>
            {members.map(member => (
              <MemberRow key={member.id} member={member} isRemovable={members.length > 1} />
            ))}
          </ListCard>
          <Footnote
            text={t(members.length > 1 ? 'console.team.hint' : 'console.team.onlyMember')}
          />
          {invitations.length > 0 && (
            <>
              <SectionHeader title={t('console.team.invitations')} />
              <ListCard>
                {invitations.map(invitation => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </ListCard>
            </>
          )}
          {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
