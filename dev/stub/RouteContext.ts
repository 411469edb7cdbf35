import type { ServerResponse } from 'node:http';

import type { HttpHeader } from '../../src/models/ActionButton';

export interface StubRequest {
  method: string;
  /** The request target, query included. */
  path: string;
  headers: HttpHeader[];
  body: string;
  /** Epoch milliseconds. */
  receivedAt: number;
}

export interface RouteContext {
  request: StubRequest;
  response: ServerResponse;
  /** The second path segment, such as `503` in `/status/503`. */
  argument: string;
  query: URLSearchParams;
}

export function sendJson(response: ServerResponse, statusCode: number, value: unknown): void {
  sendBody(response, statusCode, 'application/json', JSON.stringify(value));
}

export function sendBody(
  response: ServerResponse,
  statusCode: number,
  contentType: string,
  body: string | Buffer,
): void {
  response.statusCode = statusCode;
  response.setHeader('Content-Type', contentType);
  response.end(body);
}
