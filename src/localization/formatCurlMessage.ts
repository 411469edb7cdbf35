import type { TFunction } from 'i18next';

import { MAX_TIMEOUT_SEC } from '../models/ActionButton';
import { MAX_CURL_BYTE_COUNT, type CurlError, type CurlNotice } from '../models/curl/CurlCommand';
import { formatValidationError } from './formatValidationError';

export function formatCurlError(t: TFunction, error: CurlError): string {
  if (error.type === 'invalid_field') {
    return `${t(`curl.field.${error.field}`)}: ${formatValidationError(t, error.reason)}`;
  }
  return t(`curl.error.${error.type}`, {
    replace: { ...error, maxKilobytes: MAX_CURL_BYTE_COUNT / 1024 },
  });
}

export function formatCurlNotice(
  t: TFunction,
  notice: CurlNotice,
  canTrustCertificate: boolean,
): string {
  switch (notice.type) {
    case 'placeholders':
      return t('curl.notice.placeholders', { names: notice.placeholders.join(', ') });
    case 'ignored_options':
      return t('curl.notice.ignored_options', { names: notice.options.join(', ') });
    case 'insecure_ignored':
      return t(
        canTrustCertificate ? 'curl.notice.insecure_ignored' : 'curl.notice.insecure_unsupported',
      );
    default:
      return t(`curl.notice.${notice.type}`, { maxTimeoutSec: MAX_TIMEOUT_SEC });
  }
}
