import { AppointmentDetailScreen } from '../screens/DiaryStack/appointments/AppointmentDetailScreen';
import { AppointmentFormScreen } from '../screens/DiaryStack/appointments/AppointmentFormScreen';
import { AppointmentListScreen } from '../screens/DiaryStack/appointments/AppointmentListScreen';
import { MedicationFormScreen } from '../screens/DiaryStack/medications/MedicationFormScreen';
import { MedicationListScreen } from '../screens/DiaryStack/medications/MedicationListScreen';
import { NoteFormScreen } from '../screens/DiaryStack/notes/NoteFormScreen';
import { NoteListScreen } from '../screens/DiaryStack/notes/NoteListScreen';
import { ContactFormScreen } from '../screens/DiaryStack/profiles/ContactFormScreen';
import { ProfileDetailScreen } from '../screens/DiaryStack/profiles/ProfileDetailScreen';
import { ProfileFormScreen } from '../screens/DiaryStack/profiles/ProfileFormScreen';
import { VaccinationFormScreen } from '../screens/DiaryStack/vaccinations/VaccinationFormScreen';
import { VaccinationListScreen } from '../screens/DiaryStack/vaccinations/VaccinationListScreen';
import { ReadingFormScreen } from '../screens/DiaryStack/vitals/ReadingFormScreen';
import { VitalsScreen } from '../screens/DiaryStack/vitals/VitalsScreen';
import type { VitalType } from '../shared/domain/diary/vitalReading';
import { RootStack } from './rootStack';

/** A form without its record's id adds a record. */
export type DiaryParamList = {
  ProfileDetail: { profileId: string };
  ProfileForm: { profileId?: string } | undefined;
  ContactForm: { profileId: string; contactId?: string };
  AppointmentList: { profileId: string };
  AppointmentDetail: { appointmentId: string };
  AppointmentForm: { profileId: string; appointmentId?: string };
  MedicationList: { profileId: string };
  MedicationForm: { profileId: string; medicationId?: string };
  VaccinationList: { profileId: string };
  VaccinationForm: { profileId: string; vaccinationId?: string; vaccine?: string };
  Vitals: { profileId: string; type?: VitalType };
  ReadingForm: { profileId: string; type: VitalType; readingId?: string };
  NoteList: { profileId: string };
  NoteForm: { profileId: string; noteId?: string };
};

export const diaryRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="ProfileDetail" component={ProfileDetailScreen} />
    <RootStack.Screen name="ProfileForm" component={ProfileFormScreen} />
    <RootStack.Screen name="ContactForm" component={ContactFormScreen} />
    <RootStack.Screen name="AppointmentList" component={AppointmentListScreen} />
    <RootStack.Screen name="AppointmentDetail" component={AppointmentDetailScreen} />
    <RootStack.Screen name="AppointmentForm" component={AppointmentFormScreen} />
    <RootStack.Screen name="MedicationList" component={MedicationListScreen} />
    <RootStack.Screen name="MedicationForm" component={MedicationFormScreen} />
    <RootStack.Screen name="VaccinationList" component={VaccinationListScreen} />
    <RootStack.Screen name="VaccinationForm" component={VaccinationFormScreen} />
    {/* From iOS 26, a drag across the chart would otherwise go back. */}
    <RootStack.Screen
      name="Vitals"
      component={VitalsScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <RootStack.Screen name="ReadingForm" component={ReadingFormScreen} />
    <RootStack.Screen name="NoteList" component={NoteListScreen} />
    <RootStack.Screen name="NoteForm" component={NoteFormScreen} />
  </RootStack.Group>
);
