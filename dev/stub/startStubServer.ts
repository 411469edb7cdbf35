import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';

import { decodeRawHeaders } from '../proxy/rawHeaders';
import { generateCertificate } from './generateCertificate';
import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from './loopbackServer';
import type { StubRequest } from './RouteContext';
import { routeRequest } from './routes';

export type { StubRequest };

export interface StubServer {
  /** The HTTP origin, without a trailing slash. */
  url: string;
  /** The HTTPS origin, which presents a self-signed certificate. */
  secureUrl: string;
  /** Every request received on either origin, oldest first. */
  requests: StubRequest[];
  /** Presents a new certificate, by default for 127.0.0.1. Resolves to its SHA-256 fingerprint. */
  replaceCertificate(hostname?: string): Promise<string>;
  close(): Promise<void>;
}

interface StubServerOptions {
  onRequest?: (request: StubRequest) => void;
}

async function readRequest(message: IncomingMessage): Promise<StubRequest> {
  return {
    method: message.method ?? '',
    path: message.url ?? '',
    headers: decodeRawHeaders(message.rawHeaders),
    body: (await buffer(message)).toString(),
    receivedAt: Date.now(),
  };
}

/** Starts a stand-in for a device on loopback. routes.ts lists what it answers. */
export async function startStubServer({ onRequest }: StubServerOptions = {}): Promise<StubServer> {
  const requests: StubRequest[] = [];

  function handleRequest(message: IncomingMessage, response: ServerResponse): void {
    readRequest(message).then(
      (request) => {
        requests.push(request);
        onRequest?.(request);
        routeRequest(request, response);
      },
      () => response.destroy(),
    );
  }

  // A button may hold 20 headers of 8 KB each, which exceeds Node's default limit.
  const serverOptions = { maxHeaderSize: 1024 * 1024 };
  const certificate = await generateCertificate(LOOPBACK_ADDRESS);
  const server = http.createServer(serverOptions, handleRequest);
  const secureServer = https.createServer({ ...serverOptions, ...certificate }, handleRequest);

  return {
    url: `http://${await listenOnLoopback(server)}`,
    secureUrl: `https://${await listenOnLoopback(secureServer)}`,
    requests,
    async replaceCertificate(hostname = LOOPBACK_ADDRESS) {
      const { key, cert, sha256Fingerprint } = await generateCertificate(hostname);
      secureServer.setSecureContext({ key, cert });
      return sha256Fingerprint;
    },
    async close() {
      await Promise.all([closeServer(server), closeServer(secureServer)]);
    },
  };
}
