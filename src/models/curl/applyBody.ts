import { allowsRequestBody, type BodyType } from '../ActionButton';
import { CONTENT_TYPE_BY_BODY_TYPE, hasHeaderName } from '../httpHeaders';
import { isValidJson } from '../text';
import type { CurlRequest } from './CurlCommand';
import { CurlParseError } from './CurlParseError';
import type { CurlOption } from './parseArguments';
import { hasHeaderArgument } from './readHeaders';

const JSON_CONTENT_TYPE_PATTERN = /^[^;]*[/+]json\s*(?:;|$)/i;

function selectBodyType(contentType: string, body: string): Exclude<BodyType, 'none'> {
  if (contentType.toLowerCase().startsWith(CONTENT_TYPE_BY_BODY_TYPE.form)) {
    return 'form';
  }
  return JSON_CONTENT_TYPE_PATTERN.test(contentType) && isValidJson(body) ? 'json' : 'text';
}

/** Sets the body and its type, and drops a Content-Type header that the type already sends. */
export function applyBody(request: CurlRequest, body: string, options: CurlOption[]): CurlRequest {
  const { method, headers } = request;
  if (!allowsRequestBody(method)) {
    // Postman writes `--data ''` for a GET request without a body.
    if (body === '') {
      return request;
    }
    throw new CurlParseError({ type: 'body_not_allowed', method });
  }

  const [header, ...others] = headers.filter((row) => hasHeaderName(row, 'Content-Type'));
  if (!header) {
    const isBodyless = body === '' && hasHeaderArgument(options, 'Content-Type');
    return isBodyless ? request : { ...request, bodyType: 'form', body };
  }
  const bodyType = selectBodyType(header.value, body);
  const isRedundant = others.length === 0 && header.value === CONTENT_TYPE_BY_BODY_TYPE[bodyType];
  return {
    ...request,
    bodyType,
    body,
    headers: isRedundant ? headers.filter((row) => row !== header) : headers,
  };
}
