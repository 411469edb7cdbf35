import type { URL } from 'whatwg-url-minimum';

import type { ActionButton } from '../../models/ActionButton';
import { getUrlOrigin } from '../../models/httpUrl';
import type { FailureReason, LastResult, ResultState } from '../../models/LastResult';
import { findRequestedAuthType } from './Authenticator';
import { selectCredentials } from './credentials';
import { decodeBodyText, describeBinaryBody } from './decodeBody';
import type { RequestChain } from './executeRequestChain';
import type { HttpFailure, HttpResponse } from './HttpClient';
import { listSecrets } from './listSecrets';
import { maskBodySecrets, maskSecrets } from './maskSecrets';
import { extractResponseValue, lacksExpectedText } from './responseChecks';

/** The fields of a LastResult that describe what happened. */
export type ResultFields = Omit<LastResult, 'buttonId' | 'durationMs' | 'finishedAt'>;

const STATE_BY_FAILURE_REASON: Record<FailureReason, ResultState> = {
  offline: 'no_connection',
  dns: 'no_connection',
  connect: 'no_connection',
  timeout: 'timeout',
  invalid_url: 'invalid',
  invalid_header: 'failed',
  tls: 'failed',
  io: 'failed',
  unexpected_response: 'failed',
  redirected: 'failed',
};

export function createFailureFields(
  failureReason: FailureReason,
  wasRequestSent = false,
): ResultFields {
  return {
    state: STATE_BY_FAILURE_REASON[failureReason],
    httpCode: null,
    bodyPreview: '',
    failureReason,
    wasRequestSent,
    redirectUrl: null,
    responseValue: null,
  };
}

function mapFailure(
  { reason, wasRequestSent, certificate }: HttpFailure,
  { requests }: RequestChain,
  button: ActionButton,
): ResultFields {
  // Every request before the last one was answered.
  const fields = createFailureFields(reason, wasRequestSent || requests.length > 1);
  const origin = getUrlOrigin(requests.at(-1)?.url ?? '');
  if (!certificate || origin === null || origin !== getUrlOrigin(button.url)) {
    return fields;
  }
  const hasChanged =
    button.trustedCertificate?.origin === origin &&
    button.trustedCertificate.sha256Fingerprint !== certificate.sha256Fingerprint;
  return { ...fields, untrustedCertificate: { ...certificate, origin, hasChanged } };
}

function classifyResponse(
  { statusCode, followedRedirectUrl }: HttpResponse,
  { redirectError }: RequestChain,
  isExpectedTextMissing: boolean,
): Pick<LastResult, 'state' | 'failureReason'> {
  if (followedRedirectUrl !== undefined && redirectError) {
    return { state: 'failed', failureReason: 'redirected' };
  }
  if (statusCode < 200 || statusCode > 299) {
    return { state: 'http_error', failureReason: null };
  }
  return isExpectedTextMissing
    ? { state: 'failed', failureReason: 'unexpected_response' }
    : { state: 'ok', failureReason: null };
}

function mapResponse(
  response: HttpResponse,
  chain: RequestChain,
  button: ActionButton,
  buttonUrl: URL,
  secrets: string[],
): ResultFields {
  const body = { text: decodeBodyText(response), isTruncated: response.hasMoreBody };
  const binaryBody = describeBinaryBody(response);
  const classification = classifyResponse(response, chain, lacksExpectedText(button, body.text));
  const usedAuthType = selectCredentials(button, buttonUrl).type;
  const requestedAuthType = findRequestedAuthType(response, usedAuthType);
  return {
    ...classification,
    httpCode: response.statusCode,
    bodyPreview: binaryBody ? '' : maskBodySecrets(body, secrets),
    wasRequestSent: true,
    redirectUrl: null,
    responseValue: null,
    ...(classification.state === 'ok' && extractResponseValue(button, body, secrets)),
    ...(binaryBody && { binaryBody }),
    ...(!binaryBody && body.isTruncated && { isPreviewTruncated: true }),
    ...(chain.redirectError && { redirectError: chain.redirectError }),
    ...(requestedAuthType && { requestedAuthType }),
  };
}

/** Maps the end of a request chain to result fields that hold none of the button's secrets. */
export function mapOutcome(
  chain: RequestChain,
  button: ActionButton,
  buttonUrl: URL,
): ResultFields {
  const { outcome, redirectUrl } = chain;
  const secrets = listSecrets(button, buttonUrl, chain.requests);
  const fields =
    outcome.kind === 'failure'
      ? mapFailure(outcome, chain, button)
      : mapResponse(outcome, chain, button, buttonUrl, secrets);
  return {
    ...fields,
    redirectUrl: redirectUrl && maskSecrets(redirectUrl.origin + redirectUrl.pathname, secrets),
  };
}
