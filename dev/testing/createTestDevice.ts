import type { DeviceServices } from '../../src/services/device/DeviceServices';
import type { Files, LocalFile } from '../../src/services/device/Files';
import { createSimulatedServices } from '../device/createSimulatedServices';
import { SimulatedDevice } from '../device/SimulatedDevice';
import { createMemoryStorage } from './createMemoryStorage';

export const TEST_TIME = '2027-01-11T10:24:00+01:00';

export interface TestDevice {
  device: SimulatedDevice;
  services: DeviceServices;
  /** The content of the temporary files by URI. */
  fileContents: Map<string, string>;
}

function createMemoryFiles(contents: Map<string, string>): Files {
  async function writeText(name: string, mimeType: string, text: string): Promise<LocalFile> {
    const uri = `memory://${name}`;
    contents.set(uri, text);
    return { uri, name, mimeType };
  }
  return {
    pickFile: async () => null,
    readText: async file =>
      contents.get(file.uri) ?? Promise.reject(new Error(`No file at ${file.uri}`)),
    writeText,
    createPdf: (name, html) => writeText(name, 'application/pdf', html),
    downloadPdf: (name, url) => writeText(name, 'application/pdf', url),
    getUploadPart: async file => new Blob([contents.get(file.uri) ?? '']),
    clearTemporaryFiles: async () => contents.clear(),
  };
}

/** An English phone in memory, for Jest. Pass the same `services` to a second store to restart. */
export function createTestDevice(overrides: Partial<DeviceServices> = {}): TestDevice {
  const device = new SimulatedDevice();
  device.setTime(TEST_TIME);
  const fileContents = new Map<string, string>();
  let storedToken: string | null = null;
  const services: DeviceServices = {
    ...createSimulatedServices(device),
    buildSettings: {
      serverUrl: 'http://127.0.0.1:1',
      legalNoticeUrl: 'https://sprechzeit.example',
    },
    appStorage: createMemoryStorage(),
    diaryStorage: createMemoryStorage(),
    tokenStore: {
      getToken: async () => storedToken,
      setToken: async token => void (storedToken = token),
      clearToken: async () => void (storedToken = null),
    },
    files: createMemoryFiles(fileContents),
    getPreferredLanguages: () => ['en'],
    DatePicker: () => null,
    PdfViewer: () => null,
    ...overrides,
  };
  return { device, services, fileContents };
}
