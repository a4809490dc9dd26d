import { AppRegistry } from 'react-native';
import { App } from '../../src/App';
import { startSession } from '../../src/shared/redux/account/sessionThunks';
import { changeDiary } from '../../src/shared/redux/diary/recordThunks';
import { createStoreLoader } from '../../src/shared/redux/store';
import { SimulatedDevice } from '../device/SimulatedDevice';
import { loadSampleDiary } from '../sampleDiary';
import { saveDemoPractices } from '../sampleDiary/providers';
import './app.css';
import { createPreviewServices } from './createPreviewServices';
import { DEVICE_SETTINGS_KEY } from './previewControls';

const device = new SimulatedDevice(JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'));
device.subscribe(() => localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(device.settings)));

const services = createPreviewServices(device);
const loadStore = createStoreLoader(services);

window.preview = {
  device,
  loadStore,
  loadSampleData: async () => loadSampleDiary(await loadStore(), device.getNow()),
  saveDemoPractices: async () => saveDemoPractices(await loadStore()),
  changeDiary: async change => void (await (await loadStore()).dispatch(changeDiary(change))),
  startSession: async session => (await loadStore()).dispatch(startSession(session)),
};

AppRegistry.registerComponent('Sprechzeit', () => () => (
  <App services={services} loadStore={loadStore} />
));
AppRegistry.runApplication('Sprechzeit', { rootTag: document.getElementById('root') });
