import type { ActionButton } from '../../src/models/ActionButton';
import type { NetworkMonitor } from '../../src/services/AppServices';
import type {
  HttpClient,
  HttpFailure,
  HttpOutcome,
  HttpRequest,
  HttpResponse,
} from '../../src/services/http/HttpClient';
import { createSender } from '../../src/services/http/Sender';
import { createButton } from '../builders';

interface ResponseOptions extends Partial<Omit<HttpResponse, 'headers' | 'bodyBytes'>> {
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

export const ONLINE_MONITOR: NetworkMonitor = {
  isOffline: async () => false,
  addChangeListener: () => () => {},
};

export function createResponse({
  headers = {},
  body = '',
  ...overrides
}: ResponseOptions = {}): HttpResponse {
  return {
    kind: 'response',
    statusCode: 200,
    headers: Object.entries(headers).map(([name, value]) => ({ name, value })),
    bodyBytes: Uint8Array.from(Buffer.from(body)),
    hasMoreBody: false,
    ...overrides,
  };
}

export function createRedirect(location: string, statusCode = 302): HttpResponse {
  return createResponse({ statusCode, headers: { Location: location } });
}

export function createFailure(
  reason: HttpFailure['reason'],
  overrides: Partial<HttpFailure> = {},
): HttpFailure {
  return { kind: 'failure', reason, wasRequestSent: false, ...overrides };
}

/** Sends a button through a client that returns `outcomes` in order, and then status 200. */
export async function sendWithOutcomes(
  buttonFields: Partial<ActionButton>,
  ...outcomes: HttpOutcome[]
) {
  const requests: HttpRequest[] = [];
  const httpClient: HttpClient = {
    supportsCertificateTrust: true,
    async executeRequest(request) {
      requests.push(request);
      return outcomes.shift() ?? createResponse();
    },
  };
  const sender = createSender({ httpClient, networkMonitor: ONLINE_MONITOR });
  return { result: await sender.send(createButton(buttonFields)), requests };
}
