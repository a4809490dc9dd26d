import { AbsenceEditorScreen } from '../screens/ConsoleStack/AbsenceEditorScreen';
import { AbsenceListScreen } from '../screens/ConsoleStack/AbsenceListScreen';
import { renderWithConsoleGuard } from '../screens/ConsoleStack/components/ConsoleGuard';
import { ConsoleHomeScreen } from '../screens/ConsoleStack/ConsoleHomeScreen';
import { ContactsScreen } from '../screens/ConsoleStack/ContactsScreen';
import { FeedbackListScreen } from '../screens/ConsoleStack/FeedbackListScreen';
import { FormEditorScreen } from '../screens/ConsoleStack/FormEditorScreen';
import { FormListScreen } from '../screens/ConsoleStack/FormListScreen';
import { HoursScreen } from '../screens/ConsoleStack/HoursScreen';
import { InboxScreen } from '../screens/ConsoleStack/InboxScreen';
import { NewsEditorScreen } from '../screens/ConsoleStack/NewsEditorScreen';
import { NewsListScreen } from '../screens/ConsoleStack/NewsListScreen';
import { ProfileScreen } from '../screens/ConsoleStack/ProfileScreen';
import { RequestScreen } from '../screens/ConsoleStack/RequestScreen';
import { ScheduleScreen } from '../screens/ConsoleStack/ScheduleScreen';
import { SingleSlotScreen } from '../screens/ConsoleStack/SingleSlotScreen';
import { SlotRangeScreen } from '../screens/ConsoleStack/SlotRangeScreen';
import { SlotSeriesScreen } from '../screens/ConsoleStack/SlotSeriesScreen';
import { TeamScreen } from '../screens/ConsoleStack/TeamScreen';
import type {
  AbsenceResponse,
  FormResponse,
  NewsItemResponse,
} from '../services/api/generated/api.schemas';
import type { CalendarDate } from '../shared/domain/calendarDate';
import { RootStack } from './rootStack';

/**
 * Every screen works on the signed-in staff member's practice, and dates are German dates.
 * An editor gets a copy of its item, so the input survives if a colleague deletes that item.
 */
export type ConsoleParamList = {
  Console: undefined;
  ConsoleInbox: undefined;
  ConsoleRequest: { requestId: string };
  ConsoleProfile: undefined;
  ConsoleContacts: undefined;
  ConsoleHours: undefined;
  ConsoleAbsences: undefined;
  ConsoleAbsenceEditor: { absence: AbsenceResponse } | undefined;
  ConsoleNews: undefined;
  ConsoleNewsEditor: { item: NewsItemResponse } | undefined;
  ConsoleForms: undefined;
  ConsoleFormEditor: { form: FormResponse } | undefined;
  ConsoleSchedule: { date?: CalendarDate } | undefined;
  ConsoleSlotSeries: undefined;
  ConsoleSingleSlot: { date: CalendarDate };
  ConsoleSlotRange: { date: CalendarDate; label?: string };
  ConsoleFeedback: undefined;
  ConsoleTeam: undefined;
};

export const consoleRoutes = (
  <RootStack.Group screenLayout={renderWithConsoleGuard}>
    <RootStack.Screen name="Console" component={ConsoleHomeScreen} />
    <RootStack.Screen name="ConsoleInbox" component={InboxScreen} />
    {/* With `getId`, a tapped alert opens above a request that is being answered. */}
    <RootStack.Screen
      name="ConsoleRequest"
      component={RequestScreen}
      getId={({ params }) => params.requestId}
    />
    <RootStack.Screen name="ConsoleProfile" component={ProfileScreen} />
    <RootStack.Screen name="ConsoleContacts" component={ContactsScreen} />
    <RootStack.Screen name="ConsoleHours" component={HoursScreen} />
    <RootStack.Screen name="ConsoleAbsences" component={AbsenceListScreen} />
    <RootStack.Screen name="ConsoleAbsenceEditor" component={AbsenceEditorScreen} />
    <RootStack.Screen name="ConsoleNews" component={NewsListScreen} />
    <RootStack.Screen name="ConsoleNewsEditor" component={NewsEditorScreen} />
    <RootStack.Screen name="ConsoleForms" component={FormListScreen} />
    <RootStack.Screen name="ConsoleFormEditor" component={FormEditorScreen} />
    <RootStack.Screen name="ConsoleSchedule" component={ScheduleScreen} />
    <RootStack.Screen name="ConsoleSlotSeries" component={SlotSeriesScreen} />
    <RootStack.Screen name="ConsoleSingleSlot" component={SingleSlotScreen} />
    <RootStack.Screen name="ConsoleSlotRange" component={SlotRangeScreen} />
    <RootStack.Screen name="ConsoleFeedback" component={FeedbackListScreen} />
    <RootStack.Screen name="ConsoleTeam" component={TeamScreen} />
  </RootStack.Group>
);
