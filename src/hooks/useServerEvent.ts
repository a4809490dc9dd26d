import { useEffect, useEffectEvent } from 'react';
import {
  realtimeConnection,
  type RealtimeEventName,
  type RealtimeListener,
} from '../services/realtime/RealtimeConnection';

/** Calls the latest `listener` for each socket event `name` while the component is mounted. */
export function useServerEvent<Name extends RealtimeEventName>(
  name: Name,
  listener: RealtimeListener<Name>,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => realtimeConnection.subscribe(name, payload => handleEvent(payload)), [name]);
}
