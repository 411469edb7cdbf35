import { createServer, mergeConfig } from 'vite';

import { LOOPBACK_ADDRESS } from '../stub/loopbackServer';
import { startStubServer } from '../stub/startStubServer';
import { createRoutesPlugin } from './createRoutesPlugin';
import { STUB_REQUEST_EVENT, type LoggedRequest } from './previewProtocol';
import { createViteConfig } from './viteConfig';

const DEFAULT_PORT = 5173;

async function startPreview(): Promise<void> {
  const stub = await startStubServer({
    onRequest({ method, path, receivedAt }) {
      const request: LoggedRequest = { method, path, receivedAt };
      server.ws.send(STUB_REQUEST_EVENT, request);
    },
  });
  const server = await createServer(
    mergeConfig(createViteConfig({ isProduction: false }), {
      plugins: [createRoutesPlugin(stub)],
      server: {
        host: LOOPBACK_ADDRESS,
        port: Number(process.env.PORT ?? DEFAULT_PORT),
        strictPort: process.env.PORT !== undefined,
      },
    }),
  );
  await server.listen();

  console.log(`Preview:   ${server.resolvedUrls?.local[0]}`);
  console.log(`HTTP stub: ${stub.url} and ${stub.secureUrl}`);
}

startPreview().catch((error: Error) => {
  console.error(`The preview did not start: ${error.message}`);
  process.exit(1);
});
