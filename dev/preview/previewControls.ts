import type { SessionResponse } from '../../src/services/api/generated/api.schemas';
import type { DiaryChange } from '../../src/shared/domain/diary/diaryChange';
import type { StoreLoader } from '../../src/shared/redux/store';
import type { SimulatedDevice } from '../device/SimulatedDevice';

/** localStorage keys. */
export const DEVICE_SETTINGS_KEY = 'simulatedDevice';
export const TOKEN_KEY = 'sessionToken';

/** What the app's page offers to the panel around it and to the end-to-end tests. */
export interface PreviewControls {
  device: SimulatedDevice;
  loadStore: StoreLoader;
  loadSampleData(): Promise<void>;
  saveDemoPractices(): Promise<void>;
  changeDiary(change: DiaryChange): Promise<void>;
  startSession(session: SessionResponse): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
