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

export const receptionRoutes = <RootStack.Group>{null}</RootStack.Group>;
