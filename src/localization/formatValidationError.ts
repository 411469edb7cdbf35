import type { TFunction } from 'i18next';

import {
  MAX_BODY_BYTE_COUNT,
  MAX_FIELD_LENGTH,
  MAX_HEADER_COUNT,
  MAX_LABEL_LENGTH,
  MAX_TIMEOUT_SEC,
  MAX_URL_LENGTH,
  MIN_TIMEOUT_SEC,
} from '../models/ActionButton';
import type { ValidationCode } from '../models/buttonSchema';

export function formatValidationError(t: TFunction, code: ValidationCode): string {
  return t(`validation.${code}`, {
    maxLabelLength: MAX_LABEL_LENGTH,
    maxUrlLength: MAX_URL_LENGTH,
    maxFieldLength: MAX_FIELD_LENGTH,
    maxHeaderCount: MAX_HEADER_COUNT,
    maxBodyKilobytes: MAX_BODY_BYTE_COUNT / 1024,
    minTimeoutSec: MIN_TIMEOUT_SEC,
    maxTimeoutSec: MAX_TIMEOUT_SEC,
  });
}
