// Must be first: uuid reads crypto.getRandomValues when it loads.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { runBackgroundTasks } from './src/services/backgroundTasks';
import { registerBackgroundFetch } from './src/services/native/backgroundFetch';
import { createNativeServices } from './src/services/native/createNativeServices';
import { createNotificationEvents } from './src/services/native/notificationEvents';
import { createStoreLoader } from './src/shared/redux/store';

const notificationEvents = createNotificationEvents();
const services = createNativeServices(notificationEvents);
const loadStore = createStoreLoader(services);
const runTasks = () => runBackgroundTasks(loadStore, services);

notificationEvents.listen(runTasks);
void registerBackgroundFetch(runTasks);
// Other apps read a shared file after the share sheet closes, so it is kept until the next start.
void services.files.clearTemporaryFiles();

function Root() {
  return <App services={services} loadStore={loadStore} />;
}

AppRegistry.registerComponent(appName, () => Root);
