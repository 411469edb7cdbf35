import { createButton, createResult } from '../../../test/builders';
import {
  createFailure,
  createRedirect,
  createResponse,
  ONLINE_MONITOR,
  sendWithOutcomes,
} from '../../../test/http/sendWithOutcomes';
import type { ActionButton } from '../../models/ActionButton';
import type { HttpClient, HttpOutcome } from './HttpClient';
import { createSender } from './Sender';

const START_TIME = '2027-01-02T09:00:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(START_TIME) }));
afterEach(() => jest.useRealTimers());

function createTestSender(
  executeRequest: HttpClient['executeRequest'],
  isOffline = ONLINE_MONITOR.isOffline,
) {
  return createSender({
    httpClient: { supportsCertificateTrust: false, executeRequest },
    networkMonitor: { ...ONLINE_MONITOR, isOffline },
  });
}

/** Returns a client function that advances the fake clock by `durationMs` on each call. */
function createSlowExchange(durationMs: number, outcome: HttpOutcome) {
  return jest.fn<Promise<HttpOutcome>, Parameters<HttpClient['executeRequest']>>(async () => {
    jest.setSystemTime(Date.now() + durationMs);
    return outcome;
  });
}

describe('outcomes', () => {
  it('fills the required fields of a result, and no others', async () => {
    const sender = createTestSender(createSlowExchange(84, createResponse({ body: 'on' })));

    expect(await sender.send(createButton())).toStrictEqual(
      createResult({ bodyPreview: 'on', durationMs: 84, finishedAt: '2027-01-02T09:00:00.084Z' }),
    );
  });

  it.each([
    { statusCode: 200, state: 'ok' },
    { statusCode: 299, state: 'ok' },
    { statusCode: 304, state: 'http_error' },
    { statusCode: 404, state: 'http_error' },
    { statusCode: 503, state: 'http_error' },
  ])('returns $state for status $statusCode', async ({ statusCode, state }) => {
    const { result } = await sendWithOutcomes({}, createResponse({ statusCode }));

    expect(result).toMatchObject({ state, httpCode: statusCode, failureReason: null });
  });

  it.each([
    { reason: 'dns', state: 'no_connection' },
    { reason: 'connect', state: 'no_connection' },
    { reason: 'timeout', state: 'timeout' },
    { reason: 'tls', state: 'failed' },
    { reason: 'io', state: 'failed' },
  ] as const)('returns $state for $reason, without a retry', async ({ reason, state }) => {
    const { result, requests } = await sendWithOutcomes({}, createFailure(reason));

    expect(result).toMatchObject({ state, failureReason: reason, httpCode: null });
    expect(requests).toHaveLength(1);
  });

  it.each([true, false])('passes on wasRequestSent %s', async (wasRequestSent) => {
    const { result } = await sendWithOutcomes({}, createFailure('timeout', { wasRequestSent }));

    expect(result.wasRequestSent).toBe(wasRequestSent);
  });

  it('resolves to a possibly sent failure if the client rejects', async () => {
    const sender = createTestSender(() => Promise.reject(new Error('Module not found')));

    expect(await sender.send(createButton())).toMatchObject({
      state: 'failed',
      failureReason: 'io',
      wasRequestSent: true,
    });
  });
});

describe('checks before sending', () => {
  it('returns invalid for a malformed stored URL', async () => {
    const { result, requests } = await sendWithOutcomes({ url: 'ftp://x' });

    expect(result).toMatchObject({ state: 'invalid', failureReason: 'invalid_url' });
    expect(requests).toEqual([]);
  });

  it.each<{ name: string; fields: Partial<ActionButton> }>([
    { name: 'header value', fields: { headers: [{ name: 'A', value: 'a\r\nB: b' }] } },
    { name: 'header name', fields: { headers: [{ name: 'A\nB', value: 'a' }] } },
    { name: 'token', fields: { auth: { type: 'bearer', token: 'a\nb' } } },
    { name: 'username', fields: { auth: { type: 'digest', username: 'a\n', password: '' } } },
  ])('returns invalid_header for a line break in a $name', async ({ fields }) => {
    const { result, requests } = await sendWithOutcomes(fields);

    expect(result).toMatchObject({ state: 'failed', failureReason: 'invalid_header' });
    expect(requests).toEqual([]);
  });

  it('sends nothing while offline', async () => {
    const executeRequest = jest.fn();

    const result = await createTestSender(executeRequest, async () => true).send(createButton());

    expect(result).toMatchObject({ state: 'no_connection', failureReason: 'offline' });
    expect(executeRequest).not.toHaveBeenCalled();
  });

  it('sends if the network state cannot be read', async () => {
    const sender = createTestSender(
      async () => createResponse(),
      () => Promise.reject(new Error('No state')),
    );

    expect(await sender.send(createButton())).toMatchObject({ state: 'ok' });
  });
});

describe('deadline', () => {
  const REDIRECTING_BUTTON = createButton({ timeoutSec: 10, followRedirects: true });

  it('gives each request the remainder of one deadline', async () => {
    const executeRequest = createSlowExchange(4000, createRedirect('/next'));

    await createTestSender(executeRequest).send(REDIRECTING_BUTTON);

    const timeouts = executeRequest.mock.calls.map(([request]) => request.timeoutMs);
    expect(timeouts).toEqual([10_000, 6000, 2000]);
  });

  it('returns timeout if the deadline passes between two requests', async () => {
    const sender = createTestSender(createSlowExchange(10_000, createRedirect('/next')));

    expect(await sender.send(REDIRECTING_BUTTON)).toMatchObject({
      state: 'timeout',
      wasRequestSent: true,
    });
  });

  it.each<{ name: string; fields: Partial<ActionButton>; bodyTimeoutMs: number }>([
    { name: 'no response field', fields: {}, bodyTimeoutMs: 1000 },
    { name: 'a value path', fields: { responseValuePath: 'a' }, bodyTimeoutMs: 15_000 },
    { name: 'expected text', fields: { expectedResponseText: 'a' }, bodyTimeoutMs: 15_000 },
    { name: 'an empty field', fields: { expectedResponseText: '' }, bodyTimeoutMs: 1000 },
    { name: 'HEAD', fields: { method: 'HEAD', responseValuePath: 'a' }, bodyTimeoutMs: 1000 },
  ])('reads the body for $bodyTimeoutMs ms with $name', async ({ fields, bodyTimeoutMs }) => {
    const { requests } = await sendWithOutcomes(fields);

    expect(requests[0].bodyTimeoutMs).toBe(bodyTimeoutMs);
  });

  it('starts no timer', async () => {
    let timerCount: number | undefined;
    const sender = createTestSender(async () => {
      timerCount = jest.getTimerCount();
      return createResponse();
    });

    await sender.send(createButton());

    expect(timerCount).toBe(0);
  });
});
