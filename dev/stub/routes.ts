import { STATUS_CODES, type ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

import { isValidJson } from '../../src/models/text';
import { handleAuthRoute } from './authRoutes';
import { sendBody, sendJson, type RouteContext, type StubRequest } from './RouteContext';

const TEXT_CONTENT_TYPE = 'text/plain; charset=utf-8';
const DEVICE_STATE_JSON = '{"door":"Opening","relays":[{"ison":true}],"temperature":21.50}';
const DEFAULT_BINARY_BYTE_COUNT = 512;
const STREAM_CHUNK = 'data: tick\n'.repeat(100);
const STREAM_INTERVAL_MS = 20;

function parseInteger(text: string): number {
  if (!/^\d{1,7}$/.test(text)) {
    throw new RangeError(`Expected an integer of at most 7 digits, received "${text}".`);
  }
  return Number(text);
}

function handleStatusRoute({ response, argument, query }: RouteContext): void {
  const statusCode = parseInteger(argument);
  const body = query.get('body') ?? JSON.stringify({ status: STATUS_CODES[statusCode] ?? '' });
  sendBody(response, statusCode, isValidJson(body) ? 'application/json' : TEXT_CONTENT_TYPE, body);
}

function handleDelayRoute({ response, argument }: RouteContext): void {
  const delayMs = parseInteger(argument);
  const timer = setTimeout(() => sendJson(response, 200, { delayMs }), delayMs);
  response.on('close', () => clearTimeout(timer));
}

function handleEchoRoute({ request, response }: RouteContext): void {
  const { receivedAt, ...echoedRequest } = request;
  sendJson(response, 200, echoedRequest);
}

function handleJsonRoute({ response }: RouteContext): void {
  sendBody(response, 200, 'application/json', DEVICE_STATE_JSON);
}

function handleBinaryRoute({ response, argument }: RouteContext): void {
  const byteCount = argument ? parseInteger(argument) : DEFAULT_BINARY_BYTE_COUNT;
  sendBody(response, 200, 'application/octet-stream', Buffer.alloc(byteCount, '00ff', 'hex'));
}

function handleGzipRoute({ response }: RouteContext): void {
  response.setHeader('Content-Encoding', 'gzip');
  sendBody(response, 200, 'application/json', gzipSync(DEVICE_STATE_JSON));
}

function handleStreamRoute({ response }: RouteContext): void {
  response.writeHead(200, { 'Content-Type': 'text/event-stream' }).flushHeaders();
  const timer = setInterval(() => response.write(STREAM_CHUNK), STREAM_INTERVAL_MS);
  response.on('close', () => clearInterval(timer));
}

/** Sends the start of a body and never its end. With `?drop`, it then closes the connection. */
function handlePartialRoute({ response, query }: RouteContext): void {
  response.writeHead(200, { 'Content-Type': TEXT_CONTENT_TYPE });
  response.write('partial', () => {
    if (query.has('drop')) {
      response.socket?.end();
    }
  });
}

function handleRedirectRoute({ response, query }: RouteContext): void {
  const statusCode = parseInteger(query.get('status') ?? '302');
  response.writeHead(statusCode, { Location: query.get('to') ?? '/status/200' }).end();
}

function handleCacheableRoute({ response }: RouteContext): void {
  response.setHeader('Cache-Control', 'max-age=3600');
  response.setHeader('Set-Cookie', 'session=1');
  sendJson(response, 200, { cacheable: true });
}

function handleDropRoute({ response }: RouteContext): void {
  response.destroy();
}

const ROUTE_HANDLERS = new Map([
  ['status', handleStatusRoute],
  ['delay', handleDelayRoute],
  ['echo', handleEchoRoute],
  ['json', handleJsonRoute],
  ['binary', handleBinaryRoute],
  ['gzip', handleGzipRoute],
  ['stream', handleStreamRoute],
  ['partial', handlePartialRoute],
  ['redirect', handleRedirectRoute],
  ['cacheable', handleCacheableRoute],
  ['drop', handleDropRoute],
  ['auth', handleAuthRoute],
]);

/** Answers any method by the first path segment. An invalid argument gives status 400. */
export function routeRequest(request: StubRequest, response: ServerResponse): void {
  try {
    const { pathname, searchParams: query } = new URL(`http://stub${request.path}`);
    const [, routeName = '', argument = ''] = pathname.split('/');
    const handleRoute = ROUTE_HANDLERS.get(routeName);
    if (handleRoute) {
      handleRoute({ request, response, argument, query });
    } else {
      sendJson(response, 404, { error: 'Unknown route', routes: [...ROUTE_HANDLERS.keys()] });
    }
  } catch (error) {
    sendJson(response, 400, { error: String(error) });
  }
}
