import Config from 'react-native-config';
import type { BuildSettings } from '../device/DeviceServices';

function readSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is not set: copy .env.example to .env and rebuild the app`);
  }
  return value;
}

export function readBuildSettings(): BuildSettings {
  return {
    serverUrl: readSetting('SERVER_URL').replace(/\/+$/, ''),
    legalNoticeUrl: readSetting('LEGAL_NOTICE_URL'),
  };
}
