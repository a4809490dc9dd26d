import { AppState } from 'react-native';
import { MINUTE_MS } from '../../shared/domain/durations';
import type { Clock } from '../device/Clock';

export const clock: Clock = {
  getNow: () => new Date(),

  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;

    const scheduleTick = (): void => {
      timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    const handleTick = (): void => {
      clearTimeout(timer);
      scheduleTick();
      listener();
    };

    scheduleTick();
    // The user changes the clock in the system settings, so the return to the app covers that too.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handleTick();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
