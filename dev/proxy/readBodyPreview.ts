import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import { constants, createGunzip } from 'node:zlib';

import { PREVIEW_BYTE_LIMIT } from '../../src/models/LastResult';
import type { HttpResponse } from '../../src/services/http/HttpClient';

type BodyPreview = Pick<HttpResponse, 'bodyBytes' | 'hasMoreBody'>;

/** Reads until the body ends or fails, PREVIEW_BYTE_LIMIT is exceeded, or `timeoutMs` passes. */
export function readBodyPreview(message: IncomingMessage, timeoutMs: number): Promise<BodyPreview> {
  const isGzip = message.headers['content-encoding']?.toLowerCase() === 'gzip';
  // With the default flush mode, the empty body of a HEAD response would be an error.
  const gunzipOptions = { finishFlush: constants.Z_SYNC_FLUSH };
  const body: Readable = isGzip ? message.pipe(createGunzip(gunzipOptions)) : message;

  return new Promise((resolve) => {
    let bytes = Buffer.alloc(0);
    const timer = setTimeout(() => finishReading(true), timeoutMs);

    function finishReading(hasMoreBody: boolean): void {
      clearTimeout(timer);
      body.destroy();
      resolve({ bodyBytes: bytes.subarray(0, PREVIEW_BYTE_LIMIT), hasMoreBody });
    }

    body.on('data', (chunk: Buffer) => {
      bytes = Buffer.concat([bytes, chunk]);
      if (bytes.length > PREVIEW_BYTE_LIMIT) {
        finishReading(true);
      }
    });
    body.on('end', () => finishReading(false));
    body.on('error', () => finishReading(true));
    message.on('error', () => finishReading(true));
  });
}
