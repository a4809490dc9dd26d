import type { CalendarDate } from '../shared/domain/calendarDate';
import { RootStack } from './rootStack';

/** Every screen works on the signed-in staff member's practice. */
export type ConsoleParamList = {
  Console: undefined;
  ConsoleInbox: undefined;
  ConsoleRequest: { requestId: string };
  /** `date` is a day in Europe/Berlin; the default is today. */
  ConsoleSchedule: { date?: CalendarDate } | undefined;
};

export const consoleRoutes = <RootStack.Group>{null}</RootStack.Group>;
