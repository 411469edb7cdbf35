import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Listens on a free port and returns `127.0.0.1:<port>`. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  return `${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
}

/** Also ends responses in progress, which would otherwise keep the server open. */
export async function closeServer(server: Server): Promise<void> {
  server.close().closeAllConnections();
  await once(server, 'close');
}
