/** @jest-environment node */
import { validateReleaseSettings } from './releaseSettings';

const settings = {
  SERVER_URL: 'https://api.example.org',
  LEGAL_NOTICE_URL: 'https://example.org/impressum',
};

test('accepts HTTPS addresses', () => {
  expect(validateReleaseSettings(settings)).toEqual([]);
});

test.each(['http://api.example.org', 'api.example.org', 'https://', '', undefined])(
  'refuses the server address %p',
  SERVER_URL => {
    expect(validateReleaseSettings({ ...settings, SERVER_URL })).toEqual([
      expect.stringContaining('SERVER_URL must be an https:// URL'),
    ]);
  },
);
