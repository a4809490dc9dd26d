import { getBerlinDate, getBerlinInstant } from '../src/shared/domain/berlinTime';
import { addDays, getWeekday } from '../src/shared/domain/calendarDate';
import type { DiaryChange } from '../src/shared/domain/diary/diaryChange';
import { switchProfile } from '../src/shared/redux/diary/profileSelectionSlice';
import { changeDiary } from '../src/shared/redux/diary/recordThunks';
import { selectProfiles, selectProviders } from '../src/shared/redux/diary/selectors';
import type { AppStore } from '../src/shared/redux/store';
import { createDoses, createMedications } from './sampleDiary/medications';
import { createReadings } from './sampleDiary/readings';
import {
  PROFILE_IDS,
  type ProviderReference,
  type SampleContext,
} from './sampleDiary/sampleContext';

const { anna, leo, inge } = PROFILE_IDS;

function assignIds<Item>(prefix: string, records: Item[]): (Item & { id: string })[] {
  return records.map((record, index) => ({ id: `sample-${prefix}-${index}`, ...record }));
}

function createSampleRecords(context: SampleContext): DiaryChange['save'] {
  const { getDate, getInstant, familyDoctor, paediatrician } = context;
  const medications = createMedications(context);
  const cardiologist = { providerName: 'Kardiologie am Stadtpark' };
  const appointment = { minutes: 20, reminderMinutesBefore: 120 };
  const getWorkdayInstant = (dayOffset: number, time: string): string =>
    getInstant(getWeekday(getDate(dayOffset)) > 5 ? dayOffset + 2 : dayOffset, time);

  return {
    profiles: [
      {
        id: anna,
        name: 'Anna Weber',
        birthDate: '1984-03-12',
        bloodType: 'A+',
        allergies: 'Penicillin, hazelnuts',
        conditions: 'High blood pressure, asthma',
      },
      { id: leo, name: 'Leo', birthDate: '2019-06-04', allergies: 'Birch pollen' },
      {
        id: inge,
        name: 'Oma Inge',
        birthDate: '1948-09-21',
        bloodType: 'O+',
        allergies: 'Iodinated contrast agents',
        conditions: 'Type 2 diabetes, atrial fibrillation, hypothyroidism, hip replacement (left)',
      },
    ],
    // The phone numbers are from the range that is reserved for fiction.
    contacts: assignIds('contact', [
      { profileId: anna, name: 'Tom Weber', relation: 'Husband', phone: '0171 3920012' },
      { profileId: leo, name: 'Anna Weber', relation: 'Mother', phone: '0171 3920011' },
      { profileId: leo, name: 'Tom Weber', relation: 'Father', phone: '0171 3920012' },
      { profileId: inge, name: 'Anna Weber', relation: 'Daughter', phone: '0171 3920011' },
    ]),
    appointments: assignIds('appointment', [
      {
        ...appointment,
        ...familyDoctor,
        profileId: anna,
        title: 'Blood pressure check',
        start: getWorkdayInstant(3, '09:30'),
        notes: 'Bring the readings of the last four weeks.',
      },
      {
        ...appointment,
        profileId: anna,
        providerName: 'Zahnarztpraxis Lindner',
        title: 'Dental check-up',
        start: getWorkdayInstant(24, '16:00'),
      },
      {
        ...appointment,
        ...familyDoctor,
        profileId: anna,
        title: 'Blood test',
        start: getWorkdayInstant(-39, '08:15'),
      },
      {
        ...appointment,
        ...paediatrician,
        profileId: leo,
        title: 'U10 check-up',
        start: getWorkdayInstant(16, '15:00'),
      },
      {
        ...appointment,
        ...cardiologist,
        profileId: inge,
        title: 'ECG and ultrasound',
        start: getWorkdayInstant(9, '10:45'),
      },
    ]),
    medications,
    doses: medications.flatMap(medication => createDoses(medication, context)),
    vaccinations: assignIds('vaccination', [
      {
        profileId: anna,
        vaccine: 'Tetanus',
        date: getDate(-3597),
        nextDue: getDate(55),
        batch: 'AC37B214',
      },
      { profileId: anna, vaccine: 'Influenza', date: getDate(-84), nextDue: getDate(281) },
      { profileId: anna, vaccine: 'COVID-19', date: getDate(-440), batch: 'HG2252' },
      { profileId: leo, vaccine: 'Measles, mumps, rubella', date: '2020-09-15' },
      { profileId: leo, vaccine: 'TBE (FSME)', date: getDate(-600), nextDue: getDate(495) },
      { profileId: inge, vaccine: 'Influenza', date: getDate(-377), nextDue: getDate(-12) },
      { profileId: inge, vaccine: 'Pneumococcal', date: getDate(-800) },
    ]),
    notes: assignIds('note', [
      {
        ...familyDoctor,
        profileId: anna,
        date: getDate(-39),
        text: 'Blood test: kidney values and potassium are fine. Stay on Ramipril 5 mg and keep measuring in the morning.',
      },
      {
        ...familyDoctor,
        profileId: anna,
        date: getDate(-95),
        text: 'Bronchitis. Azithromycin for three days because of the penicillin allergy.',
      },
      {
        ...paediatrician,
        profileId: leo,
        date: getDate(-4),
        text: 'Viral infection, ears are clear. Come back if the fever lasts more than three days.',
      },
      {
        ...cardiologist,
        profileId: inge,
        date: getDate(-170),
        text: 'Heart rate well controlled. Bisoprolol reduced to half a tablet. Next check in six months.',
      },
    ]),
    readings: createReadings(context),
  };
}

/**
 * Adds a fictional family in place of the unnamed default profile. The first saved doctor, if
 * there is one, becomes the family's doctor, and the second the paediatrician.
 */
export async function loadSampleDiary(store: AppStore, now: Date): Promise<void> {
  const state = store.getState();
  const [doctor, secondDoctor] = selectProviders(state).filter(
    provider => provider.kind === 'doctor',
  );
  const familyDoctor: ProviderReference = doctor
    ? { providerId: doctor.id }
    : { providerName: 'Hausarztpraxis Dr. Brandt' };
  const paediatrician: ProviderReference = secondDoctor
    ? { providerId: secondDoctor.id }
    : { providerName: 'Kinderarztpraxis Dr. Seidel' };
  const getDate = (dayOffset: number): string => addDays(getBerlinDate(now), dayOffset);
  const getInstant = (dayOffset: number, time: string): string =>
    getBerlinInstant(getDate(dayOffset), time).toISOString();
  const unnamedProfiles = selectProfiles(state).filter(profile => profile.name === '');

  await store.dispatch(
    changeDiary({
      save: createSampleRecords({ now, familyDoctor, paediatrician, getDate, getInstant }),
      delete: { profiles: unnamedProfiles.map(profile => profile.id) },
    }),
  );
  store.dispatch(switchProfile(anna));
}
