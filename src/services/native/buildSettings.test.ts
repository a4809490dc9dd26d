import Config from 'react-native-config';
import { readBuildSettings } from './buildSettings';

jest.mock('react-native-config', () => ({ LEGAL_NOTICE_URL: 'https://example.org/impressum' }));

test('removes a trailing slash from the server address', () => {
  Config.SERVER_URL = 'https://api.example.org/';

  expect(readBuildSettings().serverUrl).toBe('https://api.example.org');
});

test('names a missing setting', () => {
  Config.SERVER_URL = undefined;

  expect(readBuildSettings).toThrow('SERVER_URL is not set');
});
