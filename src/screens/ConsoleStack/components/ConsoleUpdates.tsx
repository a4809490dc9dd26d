import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { usePracticeRoom } from '../../../hooks/usePracticeRoom';
import { useServerEvent } from '../../../hooks/useServerEvent';
import { useAppSelector } from '../../../shared/redux/hooks';
import { createConsoleQueryFilter } from '../hooks/consoleQueries';

/** Keeps the console's data current while a staff member is signed in. */
export function ConsoleUpdates(): ReactElement | null {
  const practiceId = useAppSelector(state => state.account.user?.practiceId);
  return practiceId ? <PracticeSubscription practiceId={practiceId} /> : null;
}

// Cancelling a day sends one event per booking, and they should share one reload.
const RELOAD_DELAY_MS = 50;

function PracticeSubscription({ practiceId }: { practiceId: string }): null {
  const queryClient = useQueryClient();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function scheduleReload(): void {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      () => queryClient.invalidateQueries(createConsoleQueryFilter(practiceId)),
      RELOAD_DELAY_MS,
    );
  }

  usePracticeRoom(practiceId);
  useServerEvent('practice:update', scheduleReload);
  useServerEvent('news:new', scheduleReload);
  useServerEvent('waiting:update', scheduleReload);
  useServerEvent('slots:update', scheduleReload);
  useServerEvent('request:new', scheduleReload);
  useServerEvent('request:status', scheduleReload);
  useServerEvent('booking:update', scheduleReload);
  useServerEvent('feedback:new', scheduleReload);
  useServerEvent('account:update', scheduleReload);

  // Someone who has left the team keeps no patient data in memory.
  useEffect(
    () => () => queryClient.removeQueries(createConsoleQueryFilter(practiceId)),
    [queryClient, practiceId],
  );

  return null;
}
