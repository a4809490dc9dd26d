import { expect } from '@playwright/test';
import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import type { RecordInput } from '../../src/shared/domain/diary/collections';
import { START_TIME } from './environment';
import type { Phone } from './Phone';

const HOUR_MS = 3_600_000;

export async function openDiary(phone: Phone, { withSampleData = false } = {}): Promise<void> {
  await phone.launchApp();
  if (withSampleData) {
    await phone.loadSampleData();
  }
  await phone.openTab('Diary');
}

export async function openSection(phone: Phone, title: string): Promise<void> {
  await phone.pressButton(new RegExp(`^${title}`));
}

export async function fillFields(phone: Phone, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await phone.getField(label).fill(value);
  }
}

/** Fills the open form, saves it, and waits until it has closed. */
export async function submitForm(phone: Phone, values: Record<string, string> = {}): Promise<void> {
  await fillFields(phone, values);
  await phone.pressButton(/^Save$/);
  await expect(phone.getButton(/^Save$/)).toBeHidden();
}

export async function goBack(phone: Phone): Promise<void> {
  await phone.pressButton(/^Back$/);
}

export function createBookedAppointment(
  fields: Partial<RecordInput<'appointments'>>,
): RecordInput<'appointments'> {
  return {
    profileId: PROFILE_IDS.anna,
    title: 'Online booking',
    start: '2027-01-19T09:00:00+01:00',
    minutes: 20,
    source: 'booked',
    providerName: 'Hausarztpraxis am Stadtpark',
    ...fields,
  };
}

/** Returns four blood pressure readings a day, with a seasonal drift, up to `START_TIME`. */
export function createPressureHistory(profileId: string, count: number): RecordInput<'readings'>[] {
  return Array.from({ length: count }, (_, index) => {
    const drift = 7 * Math.sin(index / 232) + index / 1500;
    const noise = 6 * Math.sin(index * 2.3) + 5 * Math.sin(index * 0.37) * Math.sin(index * 0.011);
    return {
      profileId,
      type: 'bp',
      unit: 'mmHg',
      value1: Math.round(128 + drift + noise),
      value2: Math.round(79 + (drift + noise) / 2),
      takenAt: new Date(Date.parse(START_TIME) - (6 * index + 1) * HOUR_MS).toISOString(),
    };
  });
}
