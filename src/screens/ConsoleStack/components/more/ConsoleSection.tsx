import type { ReactElement } from 'react';
import { useUser } from '../../../../hooks/useUser';
import { useListMyInvitations } from '../../../../services/api/generated/api';
import { ConsoleEntry } from './ConsoleEntry';
import { InvitationCard } from './InvitationCard';

/** The More tab's way into the console: its entry for staff, and any invitations to a team. */
export function ConsoleSection(): ReactElement | null {
  const user = useUser();
  const { data: invitations } = useListMyInvitations(undefined, {
    query: { enabled: user !== null },
  });
  if (user === null) {
    return null;
  }
  return (
    <>
      {user.practiceId !== null && (
        <ConsoleEntry practiceId={user.practiceId} practiceName={user.practiceName ?? ''} />
      )}
      {invitations?.items.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </>
  );
}
