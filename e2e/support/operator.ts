import { expect } from '@playwright/test';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import Papa from 'papaparse';
import { DATA_DIRECTORY, SERVER_URL } from './environment';

export interface TestPractice {
  id: string;
  name: string;
}

/** Runs the operator's command line on the test server's data. */
export async function runCommand(...commandArguments: string[]): Promise<string> {
  const env = { ...process.env, SPRECHZEIT_DATA_DIRECTORY: DATA_DIRECTORY };
  const { stdout } = await promisify(execFile)('.venv/bin/sprechzeit', commandArguments, {
    cwd: 'server',
    env,
  });
  return stdout;
}

/**
 * Imports a practice that belongs to one test, far from the demo towns.
 * `columns` are those of the import file.
 */
export async function createPractice(
  columns: Record<string, string> = {},
  staffEmail?: string,
): Promise<TestPractice> {
  const reference = randomUUID().slice(0, 8);
  const row = {
    reference,
    name: `Praxis ${reference}`,
    kind: 'doctor',
    specialty: 'Allgemeinmedizin',
    phone: '0461 555010',
    street: 'Hafenweg 4',
    postal_code: '24937',
    town: 'Flensburg',
    state: 'SH',
    lat: '54.785',
    lng: '9.436',
    mon: '08:00-12:00',
    features: 'requests booking forms waitingRoom',
    ...columns,
  };
  const response = await fetch(`${SERVER_URL}/dev/practices`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ csv: Papa.unparse([row]), reference, staffEmail }),
  });
  expect(response.status).toBe(200);
  return { id: await response.json(), name: row.name };
}
