import { resolve } from 'node:path';
import which from 'which';

/** An ordinary Monday. The server's clock and each phone's clock start here. */
export const START_TIME = '2027-01-11T10:24:00+01:00';

export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8700);
export const PREVIEW_PORT = SERVER_PORT + 1;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const DATA_DIRECTORY = resolve('build/e2e-data');

/** Prefers the headless shell, which takes far less processor time per page. */
export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    which.sync('chromium')
  );
}
