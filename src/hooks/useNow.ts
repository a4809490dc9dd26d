import { useEffect, useState } from 'react';
import { useDevice } from '../services/device/DeviceContext';

/** Returns the current time, updated each minute. Validation reads `clock.getNow()` instead. */
export function useNow(): Date {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => clock.subscribe(() => setNow(clock.getNow())), [clock]);
  return now;
}
