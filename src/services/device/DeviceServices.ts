import type { ComponentType } from 'react';
import type { Clock } from './Clock';
import type { DeviceAuthentication } from './DeviceAuthentication';
import type { ExternalApps } from './ExternalApps';
import type { Files } from './Files';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Location } from './Location';
import type { Network } from './Network';
import type { Notifications } from './Notifications';
import type { PushGateway } from './PushGateway';
import type { Sharing } from './Sharing';
import type { TokenStore } from './TokenStore';
import type { DatePickerProps, PdfViewerProps } from './views';

export interface BuildSettings {
  serverUrl: string;
  legalNoticeUrl: string;
}

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface DeviceServices {
  buildSettings: BuildSettings;
  /** Settings and cached server data. */
  appStorage: KeyValueStorage;
  /** Diary records and saved providers. */
  diaryStorage: KeyValueStorage;
  tokenStore: TokenStore;
  clock: Clock;
  network: Network;
  location: Location;
  externalApps: ExternalApps;
  notifications: Notifications;
  pushGateway: PushGateway;
  files: Files;
  sharing: Sharing;
  authentication: DeviceAuthentication;
  /** The user's language codes, most preferred first. */
  getPreferredLanguages(): string[];
  hideSplashScreen(): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}
