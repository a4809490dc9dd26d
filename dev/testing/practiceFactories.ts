import type {
  AbsenceResponse,
  NewsItemResponse,
  OpeningHour,
  PracticeDetail,
} from '../../src/services/api/generated/api.schemas';
import { createId } from '../../src/shared/domain/createId';

/** Mondays to Fridays from 08:00 to 12:00. */
export const MORNING_HOURS: OpeningHour[] = [1, 2, 3, 4, 5].map(weekday => ({
  weekday,
  opens: '08:00',
  closes: '12:00',
}));

export function buildPractice(fields: Partial<PracticeDetail> = {}): PracticeDetail {
  return {
    id: createId(),
    name: 'Praxis am Markt',
    kind: 'doctor',
    specialty: 'Allgemeinmedizin',
    specialtyEn: 'General practice',
    phone: '0221 4710001',
    email: '',
    street: 'Marktplatz 2',
    postalCode: '50667',
    town: 'Köln',
    state: 'NW',
    lat: 50.94,
    lng: 6.95,
    onCallPhone: null,
    features: { requests: true, booking: true, forms: true, waitingRoom: true, feedback: true },
    hours: MORNING_HOURS,
    openOnPublicHolidays: false,
    services: '',
    notes: '',
    absences: [],
    contacts: [],
    news: [],
    forms: [],
    waitingStatus: null,
    ...fields,
  };
}

export function buildAbsence(fields: Partial<AbsenceResponse> = {}): AbsenceResponse {
  return {
    id: createId(),
    from: '2027-01-11',
    to: '2027-01-15',
    reason: 'holiday',
    coverPracticeId: null,
    coverText: null,
    cover: null,
    version: 1,
    ...fields,
  };
}

export function buildNewsItem(fields: Partial<NewsItemResponse> = {}): NewsItemResponse {
  return {
    id: createId(),
    practiceId: 'test-practice',
    title: 'New phone hours',
    body: 'Call us from 07:30.',
    publishedAt: '2027-01-10T09:00:00Z',
    version: 1,
    ...fields,
  };
}
