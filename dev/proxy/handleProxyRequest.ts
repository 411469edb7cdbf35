import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import { HTTP_METHODS, MAX_TIMEOUT_SEC } from '../../src/models/ActionButton';
import { executeNodeRequest } from './executeNodeRequest';
import type { SerializedOutcome } from './proxyProtocol';

const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/;
const MAX_CALL_BYTE_COUNT = 2 * 1024 * 1024;

const durationSchema = z
  .number()
  .min(0)
  .max(MAX_TIMEOUT_SEC * 1000);

const httpRequestSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  method: z.enum(HTTP_METHODS),
  headers: z.array(z.object({ name: z.string(), value: z.string() })),
  body: z.string().nullable(),
  timeoutMs: durationSchema,
  bodyTimeoutMs: durationSchema,
  trustedFingerprint: z.string().nullable(),
});

/** After DNS rebinding, Origin and Host agree but name the foreign site, so Host is checked too. */
function isSameOriginCall({ headers: { host = '', origin } }: IncomingMessage): boolean {
  return LOOPBACK_HOST_PATTERN.test(host) && origin === `http://${host}`;
}

function sendError(response: ServerResponse, statusCode: number, message: string): void {
  response.writeHead(statusCode, { 'Content-Type': 'text/plain; charset=utf-8' }).end(message);
}

/** Makes the posted HttpRequest for the preview page. An error status means nothing was sent. */
export async function handleProxyRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (request.method !== 'POST' || !isSameOriginCall(request)) {
    return sendError(response, 403, 'Expected a same-origin POST to a loopback host.');
  }
  if (Number(request.headers['content-length'] ?? Infinity) > MAX_CALL_BYTE_COUNT) {
    return sendError(response, 413, `Expected a Content-Length of at most ${MAX_CALL_BYTE_COUNT}.`);
  }
  const parsedRequest = httpRequestSchema.safeParse(await json(request).catch(() => null));
  if (!parsedRequest.success) {
    return sendError(response, 400, z.prettifyError(parsedRequest.error));
  }

  const outcome = await executeNodeRequest(parsedRequest.data);
  const serializedOutcome: SerializedOutcome =
    outcome.kind === 'response' ? { ...outcome, bodyBytes: [...outcome.bodyBytes] } : outcome;
  response.writeHead(200, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(serializedOutcome));
}
