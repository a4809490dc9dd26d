import { defineConfig } from '@playwright/test';
import {
  DATA_DIRECTORY,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_PORT,
  SERVER_URL,
  START_TIME,
} from './e2e/support/environment';

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel warn';
const STARTUP_TIMEOUT_MS = 180_000;

export default defineConfig({
  fullyParallel: true,
  workers: '75%',
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    {
      name: 'benchmark',
      testDir: 'e2e/benchmark',
      timeout: 600_000,
      use: { actionTimeout: 60_000 },
    },
  ],
  webServer: [
    {
      cwd: 'server',
      command: `rm -rf "${DATA_DIRECTORY}" && .venv/bin/python -m dev --port ${SERVER_PORT} --data-directory "${DATA_DIRECTORY}" --start-time ${START_TIME}`,
      url: `${SERVER_URL}/health`,
      env: {
        SPRECHZEIT_SIGN_IN_CODES_PER_MINUTE: '1000',
        SPRECHZEIT_SIGN_IN_CODES_PER_HOUR: '1000',
        SPRECHZEIT_SIGN_IN_CODES_PER_CLIENT_HOUR: '10000',
        SPRECHZEIT_REQUESTS_PER_DAY: '10000',
      },
      timeout: STARTUP_TIMEOUT_MS,
      stderr: 'ignore',
    },
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
      url: PREVIEW_URL,
      env: { VITE_SERVER_URL: SERVER_URL },
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
