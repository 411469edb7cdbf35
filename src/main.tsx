// uuid needs crypto.getRandomValues, which this import installs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { createFetchHttpClient } from './adapters/FetchHttpClient';
import { createNativeCarDisplay } from './adapters/NativeCarDisplay';
import { createNativeClipboardService } from './adapters/NativeClipboardService';
import { createNativeFileService } from './adapters/NativeFileService';
import { createNativeHapticsService } from './adapters/NativeHapticsService';
import { createNativeHttpClient } from './adapters/NativeHttpClient';
import { createNativeKeyValueStorage } from './adapters/NativeKeyValueStorage';
import { createNativeLocaleService } from './adapters/NativeLocaleService';
import { createNativeNetworkMonitor } from './adapters/NativeNetworkMonitor';
import { App } from './App';
import { startCarController } from './car/startCarController';
import type { AppServices } from './services/AppServices';
import { createSender } from './services/http/Sender';
import carDisplayModule from './specs/NativeCarDisplayModule';
import httpClientModule from './specs/NativeHttpClientModule';
import { createAppStore } from './store/createAppStore';

const networkMonitor = createNativeNetworkMonitor();
const httpClient = httpClientModule
  ? createNativeHttpClient(httpClientModule)
  : createFetchHttpClient();
const services: AppServices = {
  sender: createSender({ httpClient, networkMonitor }),
  networkMonitor,
  keyValueStorage: createNativeKeyValueStorage(),
  fileService: createNativeFileService(),
  hapticsService: createNativeHapticsService(),
  clipboardService: createNativeClipboardService(),
  localeService: createNativeLocaleService(),
};
const store = createAppStore(services);

// Android Auto runs this file without mounting App, so the controller starts outside React.
if (carDisplayModule) {
  const carDisplay = createNativeCarDisplay(carDisplayModule);
  startCarController({ store, carDisplay, localeService: services.localeService });
}

// An exported backup holds credentials. If deleting it fails, the next start tries again.
services.fileService.deleteCachedFiles().catch(() => undefined);

function Root() {
  return <App store={store} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
