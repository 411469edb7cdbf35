import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { Appearance } from 'react-native';

import { App } from '../src/App';
import { startCarController } from '../src/car/startCarController';
import type { AppServices } from '../src/services/AppServices';
import { createSender } from '../src/services/http/Sender';
import { createAppStore } from '../src/store/createAppStore';
import { PreviewPanel } from './panel/PreviewPanel';
import { createProxyHttpClient } from './proxy/ProxyHttpClient';
import { browserFileService } from './standIns/browserFileService';
import {
  browserClipboardService,
  browserHapticsService,
  browserLocaleService,
  indexedDbStorage,
} from './standIns/browserServices';
import { FakeCarDisplay } from './standIns/FakeCarDisplay';
import { FakeNetworkMonitor } from './standIns/FakeNetworkMonitor';

// react-native-web lacks this method, and a browser has no native views to apply it to.
Appearance.setColorScheme = () => {};

const networkMonitor = new FakeNetworkMonitor();
const carDisplay = new FakeCarDisplay();
const services: AppServices = {
  sender: createSender({ httpClient: createProxyHttpClient(location.origin), networkMonitor }),
  networkMonitor,
  keyValueStorage: indexedDbStorage,
  fileService: browserFileService,
  hapticsService: browserHapticsService,
  clipboardService: browserClipboardService,
  localeService: browserLocaleService,
};
const store = createAppStore(services);
startCarController({ store, carDisplay, localeService: services.localeService });

// app.html also works when it is opened alone, without the page that holds the panel.
const panelElement = window.parent.document.getElementById('panel');
panelElement?.replaceChildren();

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <App store={store} services={services} />
    {panelElement &&
      createPortal(
        <PreviewPanel store={store} networkMonitor={networkMonitor} carDisplay={carDisplay} />,
        panelElement,
      )}
  </>,
);
