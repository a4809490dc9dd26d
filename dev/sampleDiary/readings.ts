import type { RecordInput } from '../../src/shared/domain/diary/collections';
import { getVitalUnit, type VitalType } from '../../src/shared/domain/diary/vitalReading';
import { PROFILE_IDS, type SampleContext } from './sampleContext';

interface Series {
  profileId: string;
  type: VitalType;
  intervalDays: number;
  /** Newest first. */
  values: number[];
  diastolicValues?: number[];
}

const TIMES = ['07:40', '07:55', '08:10', '07:35'];
const { anna, leo, inge } = PROFILE_IDS;

const SERIES: Series[] = [
  {
    profileId: anna,
    type: 'bp',
    intervalDays: 2,
    values: [128, 131, 129, 134, 130, 135, 133, 138, 136, 141, 139, 147, 142, 146, 144, 149, 151],
    diastolicValues: [82, 84, 82, 85, 84, 86, 85, 89, 87, 90, 89, 94, 91, 93, 92, 95, 96],
  },
  {
    profileId: anna,
    type: 'pulse',
    intervalDays: 2,
    values: [68, 72, 70, 74, 69, 71, 75, 73, 77, 72, 76, 78],
  },
  {
    profileId: anna,
    type: 'weight',
    intervalDays: 14,
    values: [68.4, 68.9, 69.6, 69.2, 69.8, 70.3, 70.1, 70.9, 71.4, 71.2, 71.8, 72.3],
  },
  { profileId: leo, type: 'temp', intervalDays: 1, values: [36.8, 37.2, 37.9, 38.8, 39.1, 38.2] },
  { profileId: leo, type: 'weight', intervalDays: 90, values: [26.1, 25.4, 24.8, 24.1, 23.3] },
  {
    profileId: inge,
    type: 'glucose',
    intervalDays: 2,
    values: [118, 126, 112, 134, 121, 142, 129, 116, 138, 151, 133, 124, 140, 131],
  },
  {
    profileId: inge,
    type: 'bp',
    intervalDays: 4,
    values: [138, 142, 135, 146, 140, 133, 144, 139],
    diastolicValues: [78, 80, 76, 82, 79, 75, 81, 77],
  },
];

export function createReadings({ now, getInstant }: SampleContext): RecordInput<'readings'>[] {
  return SERIES.flatMap(({ profileId, type, intervalDays, values, diastolicValues }) =>
    values.map((value1, index) => ({
      id: `${profileId}-${type}-${index}`,
      profileId,
      type,
      value1,
      value2: diastolicValues?.[index],
      unit: getVitalUnit(type, 'mg/dL'),
      takenAt: getInstant(-index * intervalDays, TIMES[index % TIMES.length] ?? '08:00'),
    })),
  ).filter(reading => new Date(reading.takenAt) <= now);
}
