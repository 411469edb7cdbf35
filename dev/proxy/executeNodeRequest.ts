import http, { type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';

import type { HttpHeader } from '../../src/models/ActionButton';
import { findHeaderValue } from '../../src/models/httpHeaders';
import type { HttpOutcome, HttpRequest } from '../../src/services/http/HttpClient';
import { openConnection } from './openConnection';
import { decodeRawHeaders, encodeRawHeaders } from './rawHeaders';
import { readBodyPreview } from './readBodyPreview';

function addTransportHeaders({ headers, body }: HttpRequest, url: URL): HttpHeader[] {
  const hasHostHeader = findHeaderValue(headers, 'Host') !== undefined;
  return [
    ...(hasHostHeader ? [] : [{ name: 'Host', value: url.host }]),
    ...headers,
    ...(body === null ? [] : [{ name: 'Content-Length', value: `${Buffer.byteLength(body)}` }]),
    { name: 'Accept-Encoding', value: 'gzip' },
  ];
}

function writeRequest(request: HttpRequest, url: URL, socket: Socket): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    http
      .request({
        createConnection: () => socket,
        method: request.method,
        path: url.href.slice(url.origin.length),
        headers: encodeRawHeaders(addTransportHeaders(request, url)),
        // Like OkHttp, accepts the bare line feeds that some devices send.
        insecureHTTPParser: true,
      })
      .on('response', resolve)
      .on('error', reject)
      .on('close', () => reject(new Error('The connection closed before a response.')))
      .end(Buffer.from(request.body ?? ''));
  });
}

async function executeExchange(request: HttpRequest, signal: AbortSignal): Promise<HttpOutcome> {
  const url = new URL(request.url);
  const connection = await openConnection(url, request.trustedFingerprint, signal);
  if (connection.kind === 'failure') {
    return connection;
  }
  try {
    const message = await writeRequest(request, url, connection.socket);
    return {
      kind: 'response',
      statusCode: message.statusCode ?? 0,
      headers: decodeRawHeaders(message.rawHeaders),
      ...(await readBodyPreview(message, request.bodyTimeoutMs)),
    };
  } catch {
    return { kind: 'failure', reason: signal.aborted ? 'timeout' : 'io', wasRequestSent: true };
  } finally {
    connection.socket.destroy();
  }
}

/** Makes one exchange on a new connection, with the semantics of the Android client. */
export async function executeNodeRequest(request: HttpRequest): Promise<HttpOutcome> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), request.timeoutMs);
  try {
    return await executeExchange(request, controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
