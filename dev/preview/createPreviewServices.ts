import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { createSimulatedServices } from '../device/createSimulatedServices';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { createBrowserStorage } from './createBrowserStorage';
import { TOKEN_KEY } from './previewControls';

export function createPreviewServices(device: SimulatedDevice): DeviceServices {
  return {
    ...createSimulatedServices(device),
    buildSettings: {
      serverUrl: import.meta.env.VITE_SERVER_URL,
      legalNoticeUrl: 'https://sprechzeit.example/impressum',
    },
    appStorage: createBrowserStorage('app'),
    diaryStorage: createBrowserStorage('diary', device),
    tokenStore: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async token => localStorage.setItem(TOKEN_KEY, token),
      clearToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    files: browserFiles,
    getPreferredLanguages: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
    DatePicker: BrowserDatePicker,
    PdfViewer: BrowserPdfViewer,
  };
}
