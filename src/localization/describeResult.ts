import type { TFunction } from 'i18next';

import type { ButtonFields } from '../models/ActionButton';
import { findHeaderValue } from '../models/httpHeaders';
import { parseHttpUrl } from '../models/httpUrl';
import type { LastResult } from '../models/LastResult';
import { selectCredentials } from '../services/http/credentials';

const DESCRIBED_HTTP_CODES = [400, 403, 404, 405, 429, 503] as const;

function describeUnauthorized(t: TFunction, result: LastResult, button: ButtonFields): string {
  const { requestedAuthType } = result;
  if (findHeaderValue(button.headers, 'Authorization') !== undefined) {
    return t('result.unauthorized.refused');
  }
  if (requestedAuthType === 'other') {
    return t('result.unauthorized.unsupported');
  }
  const url = parseHttpUrl(button.url);
  const usedType = url ? selectCredentials(button, url).type : 'none';
  if (requestedAuthType && requestedAuthType !== usedType) {
    return t('result.unauthorized.requested', { authType: t(`auth.type.${requestedAuthType}`) });
  }
  return t(usedType === 'none' ? 'result.unauthorized.unknown' : 'result.unauthorized.refused');
}

function describeHttpError(t: TFunction, result: LastResult, button: ButtonFields): string {
  if (result.redirectError) {
    return t(`result.redirect.${result.redirectError}`);
  }
  const httpCode = result.httpCode ?? 0;
  if (httpCode === 401) {
    return describeUnauthorized(t, result, button);
  }
  const describedCode = DESCRIBED_HTTP_CODES.find((code) => code === httpCode);
  if (describedCode) {
    return t(`result.http.${describedCode}`);
  }
  return t(httpCode >= 500 ? 'result.http.serverError' : 'result.http.other');
}

/** Returns the cause of `result` and what to try, in the user's words. */
export function describeResult(t: TFunction, result: LastResult, button: ButtonFields): string {
  if (result.state === 'ok') {
    return t('result.ok');
  }
  if (result.state === 'http_error') {
    return describeHttpError(t, result, button);
  }
  if (result.untrustedCertificate) {
    const { hasChanged, sha256Fingerprint } = result.untrustedCertificate;
    if (button.trustedCertificate?.sha256Fingerprint === sha256Fingerprint) {
      return t('result.certificate.trusted');
    }
    return t(hasChanged ? 'result.certificate.changed' : 'result.certificate.untrusted');
  }
  return t(`result.failure.${result.failureReason ?? 'io'}`, {
    // The button's timeout may have been edited since.
    count: Math.round(result.durationMs / 1000),
    expectedText: button.expectedResponseText,
  });
}

/** Returns what the user must know beyond the cause, or null. */
export function describeCaveat(
  t: TFunction,
  result: LastResult,
  button: ButtonFields,
): string | null {
  const isOutcomeUnknown = result.httpCode === null && result.wasRequestSent;
  if (isOutcomeUnknown) {
    return t('result.mayHaveActed');
  }
  if (result.responseValueError) {
    return t(`result.valueError.${result.responseValueError}`, { path: button.responseValuePath });
  }
  return null;
}

/** Returns the preview text, or the placeholder of a binary body. */
export function formatResponseBody(t: TFunction, result: LastResult): string {
  if (!result.binaryBody) {
    return result.bodyPreview;
  }
  const { byteCount } = result.binaryBody;
  return byteCount === null ? t('result.binaryUnknownSize') : t('result.binary', { byteCount });
}
