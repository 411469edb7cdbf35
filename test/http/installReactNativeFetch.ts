// Runs React Native's own fetch, XMLHttpRequest, Blob and FileReader. Only the native modules
// below them are stand-ins: like NSURLSession, Node's fetch follows redirects and reads whole bodies.
import { randomUUID } from 'node:crypto';

import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('react-native/Libraries/Network/RCTNetworking.ios'),
);

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string };
}

interface NativeBlob {
  blobId: string;
  offset: number;
  size: number;
}

const { fetch, Headers, Request, Response, Blob, AbortController } = globalThis;
const nodeGlobals = { fetch, Headers, Request, Response, Blob, AbortController };

const bytesByBlobId = new Map<string, Buffer>();
const controllers: AbortController[] = [];

async function emitResponse(request: NativeRequest, requestId: number): Promise<void> {
  const response = await nodeGlobals.fetch(request.url, {
    method: request.method,
    headers: request.headers,
    body: request.data.string === undefined ? undefined : Buffer.from(request.data.string),
    signal: controllers[requestId].signal,
  });
  const { status, url } = response;
  const headers = Object.fromEntries(response.headers);
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers, url]);

  const bytes = Buffer.from(await response.arrayBuffer());
  const blob: NativeBlob = { blobId: randomUUID(), offset: 0, size: bytes.length };
  bytesByBlobId.set(blob.blobId, bytes);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, blob]);
}

function sendRequest(request: NativeRequest, reportRequestId: (requestId: number) => void): void {
  // XMLHttpRequest treats the id 0 as no request.
  const requestId = Math.max(1, controllers.length);
  controllers[requestId] = new nodeGlobals.AbortController();
  reportRequestId(requestId);
  emitResponse(request, requestId).then(
    () => DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]),
    (error) =>
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, `${error}`, false]),
  );
}

async function readAsDataURL({ blobId, offset, size }: NativeBlob): Promise<string> {
  const bytes = bytesByBlobId.get(blobId)?.subarray(offset, offset + size);
  return `data:application/octet-stream;base64,${bytes?.toString('base64')}`;
}

/** Replaces the fetch globals with React Native's. Returns a function that restores Node's. */
export function installReactNativeFetch(): () => void {
  NativeModules.Networking.sendRequest = sendRequest;
  NativeModules.Networking.abortRequest = (requestId: number) => controllers[requestId].abort();
  NativeModules.FileReaderModule = { readAsDataURL };

  Object.assign(globalThis, {
    XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
    Blob: jest.requireActual('react-native/Libraries/Blob/Blob').default,
    FileReader: jest.requireActual('react-native/Libraries/Blob/FileReader').default,
    // The polyfill installs itself only if there is no global fetch.
    fetch: undefined,
  });
  Object.assign(globalThis, jest.requireActual('react-native/Libraries/Network/fetch'));
  return () => Object.assign(globalThis, nodeGlobals);
}
