import { useEffect } from 'react';
import { realtimeConnection } from '../services/realtime/RealtimeConnection';

/** Receives the public events of a practice while the component is mounted. */
export function usePracticeRoom(practiceId: string | null): void {
  useEffect(
    () => (practiceId === null ? undefined : realtimeConnection.joinPracticeRoom(practiceId)),
    [practiceId],
  );
}
