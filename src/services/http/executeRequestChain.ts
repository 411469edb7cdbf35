import { URL } from 'whatwg-url-minimum';

import type { ActionButton } from '../../models/ActionButton';
import type { RedirectError } from '../../models/LastResult';
import { createAuthenticator } from './Authenticator';
import { buildRequest, type RequestMessage } from './buildRequest';
import { selectCredentials } from './credentials';
import type { HttpClient, HttpOutcome, HttpRequest } from './HttpClient';
import {
  buildRedirectRequest,
  canForwardCredentials,
  findRedirectError,
  isRedirect,
  resolveRedirectTarget,
} from './redirects';
import { hasResponseCheck } from './responseChecks';

const PREVIEW_TIMEOUT_MS = 1000;

/** The requests of one tap: the button's own, a Digest answer and any followed redirects. */
export interface RequestChain {
  /** In the order in which they were passed to the client. */
  requests: RequestMessage[];
  /** The outcome of the last request. */
  outcome: HttpOutcome;
  /** The target of the last redirect, followed or not. */
  redirectUrl: URL | null;
  redirectError?: RedirectError;
}

function addTransportSettings(
  message: RequestMessage,
  button: ActionButton,
  timeoutMs: number,
): HttpRequest {
  const { trustedCertificate } = button;
  const isTrustedOrigin = trustedCertificate?.origin === new URL(message.url).origin;
  return {
    ...message,
    timeoutMs,
    bodyTimeoutMs: hasResponseCheck(button) ? timeoutMs : Math.min(PREVIEW_TIMEOUT_MS, timeoutMs),
    trustedFingerprint: isTrustedOrigin ? trustedCertificate.sha256Fingerprint : null,
  };
}

/** `deadlineMs` is an epoch time. The client enforces it, since JS timers stop in the car. */
export async function executeRequestChain(
  httpClient: HttpClient,
  button: ActionButton,
  buttonUrl: URL,
  deadlineMs: number,
): Promise<RequestChain> {
  const requests: RequestMessage[] = [];
  let message = buildRequest(button, buttonUrl);
  let authenticator = createAuthenticator(selectCredentials(button, buttonUrl));
  let redirectUrl: URL | null = null;
  let followedCount = 0;

  async function executeHop(): Promise<HttpOutcome> {
    const request = authenticator.authorizeRequest(message);
    requests.push(request);
    const timeoutMs = Math.min(deadlineMs - Date.now(), button.timeoutSec * 1000);
    if (timeoutMs <= 0) {
      return { kind: 'failure', reason: 'timeout', wasRequestSent: false };
    }
    return httpClient.executeRequest(addTransportSettings(request, button, timeoutMs));
  }

  while (true) {
    const outcome = await executeHop();
    if (outcome.kind === 'failure') {
      return { requests, outcome, redirectUrl };
    }
    const sourceUrl = new URL(message.url);
    const redirectPolicy = { isEnabled: button.followRedirects, followedCount };

    // The client followed the redirect itself, so a Digest answer would repeat the request.
    if (outcome.followedRedirectUrl !== undefined) {
      redirectUrl = new URL(outcome.followedRedirectUrl);
      const redirectError = findRedirectError(sourceUrl, redirectUrl, redirectPolicy);
      return { requests, outcome, redirectUrl, redirectError };
    }
    if (authenticator.acceptChallenge(outcome)) {
      continue;
    }
    if (!isRedirect(outcome)) {
      return { requests, outcome, redirectUrl };
    }

    redirectUrl = resolveRedirectTarget(outcome, sourceUrl);
    if (!redirectUrl) {
      return { requests, outcome, redirectUrl, redirectError: 'invalid_location' };
    }
    const redirectError = findRedirectError(sourceUrl, redirectUrl, redirectPolicy);
    if (redirectError) {
      return { requests, outcome, redirectUrl, redirectError };
    }
    if (!canForwardCredentials(sourceUrl, redirectUrl)) {
      authenticator = createAuthenticator({ type: 'none' });
    }
    message = buildRedirectRequest(message, outcome.statusCode, redirectUrl);
    followedCount += 1;
  }
}
