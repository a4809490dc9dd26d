import { renderWithSessionGuard } from '../components/Account/SessionGuard';
import { AppFeedbackScreen } from '../screens/ReceptionStack/AppFeedbackScreen';
import { BookAppointmentScreen } from '../screens/ReceptionStack/BookAppointmentScreen';
import { FormViewerScreen } from '../screens/ReceptionStack/FormViewerScreen';
import { MyBookingsScreen } from '../screens/ReceptionStack/MyBookingsScreen';
import { MyRequestsScreen } from '../screens/ReceptionStack/MyRequestsScreen';
import { NewRequestScreen } from '../screens/ReceptionStack/NewRequestScreen';
import { NotificationSettingsScreen } from '../screens/ReceptionStack/NotificationSettingsScreen';
import { PracticeFeedbackScreen } from '../screens/ReceptionStack/PracticeFeedbackScreen';
import { PracticeFormsScreen } from '../screens/ReceptionStack/PracticeFormsScreen';
import { RequestDetailScreen } from '../screens/ReceptionStack/RequestDetailScreen';
import type { RequestType } from '../services/api/generated/api.schemas';
import { RootStack } from './rootStack';

export type ReceptionParamList = {
  NewRequest: {
    practiceId: string;
    type?: RequestType;
    profileId?: string;
    medicationIds?: string[];
  };
  MyRequests: { practiceId?: string } | undefined;
  RequestDetail: { requestId: string };
  BookAppointment: { practiceId: string };
  MyBookings: undefined;
  PracticeForms: { practiceId: string };
  FormViewer: { practiceId: string; formId: string };
  PracticeFeedback: { practiceId: string };
  AppFeedback: undefined;
  NotificationSettings: undefined;
};

export const receptionRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="PracticeForms" component={PracticeFormsScreen} />
    <RootStack.Screen name="FormViewer" component={FormViewerScreen} />
    <RootStack.Group screenLayout={renderWithSessionGuard}>
      <RootStack.Screen name="NewRequest" component={NewRequestScreen} />
      <RootStack.Screen name="MyRequests" component={MyRequestsScreen} />
      <RootStack.Screen name="RequestDetail" component={RequestDetailScreen} />
      <RootStack.Screen name="BookAppointment" component={BookAppointmentScreen} />
      <RootStack.Screen name="MyBookings" component={MyBookingsScreen} />
      <RootStack.Screen name="PracticeFeedback" component={PracticeFeedbackScreen} />
      <RootStack.Screen name="AppFeedback" component={AppFeedbackScreen} />
      <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    </RootStack.Group>
  </RootStack.Group>
);
