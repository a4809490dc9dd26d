import type { CalendarDate, TimeOfDay } from '../../src/shared/domain/calendarDate';
import type { RecordInput } from '../../src/shared/domain/diary/collections';

export const PROFILE_IDS = { anna: 'sample-anna', leo: 'sample-leo', inge: 'sample-inge' };

export type ProviderReference = Pick<RecordInput<'notes'>, 'providerId' | 'providerName'>;

export interface SampleContext {
  now: Date;
  familyDoctor: ProviderReference;
  paediatrician: ProviderReference;
  getDate: (dayOffset: number) => CalendarDate;
  getInstant: (dayOffset: number, time: TimeOfDay) => string;
}
