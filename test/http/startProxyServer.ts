import http from 'node:http';

import { handleProxyRequest } from '../../dev/proxy/handleProxyRequest';
import { createProxyHttpClient } from '../../dev/proxy/ProxyHttpClient';
import { closeServer, listenOnLoopback } from '../../dev/stub/loopbackServer';
import type { HttpClient } from '../../src/services/http/HttpClient';

export interface ProxyServer {
  origin: string;
  httpClient: HttpClient;
  close(): Promise<void>;
}

export async function startProxyServer(): Promise<ProxyServer> {
  const server = http.createServer(handleProxyRequest);
  const origin = `http://${await listenOnLoopback(server)}`;
  return { origin, httpClient: createProxyHttpClient(origin), close: () => closeServer(server) };
}
