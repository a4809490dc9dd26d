import { useAccountSync } from './useAccountSync';
import { usePracticeSync } from './usePracticeSync';
import { useRealtimeConnection } from './useRealtimeConnection';

/** Keeps the app in step with the server for as long as it is mounted. */
export function ServerSync(): null {
  useAccountSync();
  usePracticeSync();
  useRealtimeConnection();
  return null;
}
