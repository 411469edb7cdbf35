import { createDefaultFields, MAX_TIMEOUT_SEC } from '../ActionButton';
import { buttonFieldsSchema, type ValidationCode } from '../buttonSchema';
import type { CurlError, CurlRequest } from './CurlCommand';
import { CurlParseError } from './CurlParseError';
import { findPlaceholders } from './placeholders';

type InvalidField = Extract<CurlError, { type: 'invalid_field' }>['field'];

type PartialRequest = Partial<CurlRequest> & { url: string };

/** Returns the text that may break the rule `reason` only until its placeholder is replaced. */
function getReplaceableText(request: PartialRequest, path: PropertyKey[], reason: ValidationCode) {
  if (reason === 'url_invalid' || reason === 'url_missing_scheme') {
    return request.url;
  }
  return reason === 'header_name_invalid' ? (request.headers?.[Number(path[1])]?.name ?? '') : '';
}

/** Throws for the first of the editor's field rules that `request` breaks. */
export function validateRequest(request: PartialRequest, variables: Set<string>): void {
  const defaults = createDefaultFields(MAX_TIMEOUT_SEC);
  // The label and a missing timeout come from the form, so valid values stand in for them.
  const fields = { ...defaults, ...request, label: 'curl', timeoutSec: defaults.timeoutSec };

  for (const { path, message } of buttonFieldsSchema.safeParse(fields).error?.issues ?? []) {
    const reason = message as ValidationCode;
    if (findPlaceholders(getReplaceableText(request, path, reason), variables).length === 0) {
      throw new CurlParseError({ type: 'invalid_field', field: path[0] as InvalidField, reason });
    }
  }
}
