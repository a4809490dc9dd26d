import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import type { DeviceServices } from '../device/DeviceServices';
import { socketPushGateway } from '../realtime/socketPushGateway';
import { authentication } from './authentication';
import { readBuildSettings } from './buildSettings';
import { clock } from './clock';
import { externalApps } from './externalApps';
import { files } from './files';
import { createLocation } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePdfViewer } from './NativePdfViewer';
import { createNetwork } from './network';
import type { NotificationEvents } from './notificationEvents';
import { createNotifications } from './notifications';
import { sharing } from './sharing';
import { createTokenStore } from './tokenStore';

export function createNativeServices(notificationEvents: NotificationEvents): DeviceServices {
  const appStorage = createAsyncStorage('app');
  return {
    buildSettings: readBuildSettings(),
    appStorage,
    diaryStorage: createAsyncStorage('diary'),
    tokenStore: createTokenStore(appStorage),
    clock,
    network: createNetwork(),
    location: createLocation(),
    externalApps,
    notifications: createNotifications(notificationEvents),
    pushGateway: socketPushGateway,
    files,
    sharing,
    authentication,
    getPreferredLanguages: () => getLocales().map(locale => locale.languageCode),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    DatePicker: NativeDatePicker,
    PdfViewer: NativePdfViewer,
  };
}
