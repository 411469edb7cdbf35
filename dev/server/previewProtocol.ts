/** Answers with the stub's StubUrls as JSON. */
export const STUB_URLS_PATH = '/__stub';

/** The Vite event that carries a LoggedRequest. */
export const STUB_REQUEST_EVENT = 'stub:request';

export interface LoggedRequest {
  method: string;
  path: string;
  receivedAt: number;
}
