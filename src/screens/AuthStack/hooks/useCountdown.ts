import { useEffect, useState } from 'react';
import { useDevice } from '../../../services/device/DeviceContext';

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Reads the clock on each tick, because timers pause while the user is in their mail app. */
export function useCountdown(seconds: number): Countdown {
  const { clock } = useDevice();
  const [startedAt, setStartedAt] = useState(() => clock.getNow());
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.floor((now.getTime() - startedAt.getTime()) / 1000));
  const remainingSeconds = Math.max(0, seconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(clock.getNow()), 1000);
      return () => clearInterval(timer);
    }
  }, [clock, isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(clock.getNow()) };
}
