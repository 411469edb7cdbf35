import type { HttpFailure, HttpResponse } from '../../src/services/http/HttpClient';

/** Takes a POST with an HttpRequest as JSON, and answers with a SerializedOutcome. */
export const PROXY_PATH = '/__proxy';

export type SerializedOutcome =
  HttpFailure | (Omit<HttpResponse, 'bodyBytes'> & { bodyBytes: number[] });
