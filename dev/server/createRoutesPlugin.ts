import type { Connect, Plugin } from 'vite';

import { handleProxyRequest } from '../proxy/handleProxyRequest';
import { PROXY_PATH } from '../proxy/proxyProtocol';
import type { StubUrls } from '../sampleButtons';
import { STUB_URLS_PATH } from './previewProtocol';

/** Serves the proxy and the stub's addresses, from the dev server and from a production build. */
export function createRoutesPlugin({ url, secureUrl }: StubUrls): Plugin {
  function addRoutes({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(PROXY_PATH, handleProxyRequest);
    middlewares.use(STUB_URLS_PATH, (_request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify({ url, secureUrl }));
    });
  }

  return { name: 'preview-routes', configureServer: addRoutes, configurePreviewServer: addRoutes };
}
