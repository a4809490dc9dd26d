/** Gradle and Xcode run this before a release build, on the file that react-native-config reads. */
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { validateReleaseSettings } from './releaseSettings';

const settingsPath = process.env.ENVFILE || '.env';
const messages = existsSync(settingsPath)
  ? validateReleaseSettings(parseEnv(readFileSync(settingsPath, 'utf8')) as NodeJS.Dict<string>)
  : ['the file does not exist; .env.example lists the settings'];

for (const message of messages) {
  console.error(`error: ${settingsPath}: ${message}`);
  process.exitCode = 1;
}
