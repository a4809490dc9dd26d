import type { VitalType } from '../shared/domain/diary/vitalReading';
import { RootStack } from './rootStack';

/** A form without its record's id adds a record. */
export type DiaryParamList = {
  ProfileDetail: { profileId: string };
  ProfileForm: { profileId?: string } | undefined;
  ContactForm: { profileId: string; contactId?: string };
  AppointmentList: { profileId: string };
  AppointmentDetail: { appointmentId: string };
  AppointmentForm: { profileId: string; appointmentId?: string; providerId?: string };
  MedicationList: { profileId: string };
  MedicationForm: { profileId: string; medicationId?: string };
  VaccinationList: { profileId: string };
  VaccinationForm: { profileId: string; vaccinationId?: string };
  Vitals: { profileId: string; type?: VitalType };
  ReadingForm: { profileId: string; type: VitalType; readingId?: string };
  NoteList: { profileId: string };
  NoteForm: { profileId: string; noteId?: string };
};

export const diaryRoutes = <RootStack.Group>{null}</RootStack.Group>;
