import { HTTP_METHODS, MAX_TIMEOUT_SEC, type HttpMethod } from '../ActionButton';
import { applyAuthentication } from './applyAuthentication';
import { applyBody } from './applyBody';
import type { CurlRequest } from './CurlCommand';
import { createExcerpt, CurlParseError } from './CurlParseError';
import { findOptionValue, hasOption, type CurlOption } from './parseArguments';
import { readData, readQuery } from './readData';
import { readHeaders } from './readHeaders';
import { readUrl } from './readUrl';

function readMethod(options: CurlOption[], hasBody: boolean): HttpMethod {
  const typedMethod = findOptionValue(options, '--request')?.trim();
  if (typedMethod === undefined) {
    if (hasOption(options, '--head')) {
      return 'HEAD';
    }
    return hasBody ? 'POST' : 'GET';
  }
  const method = HTTP_METHODS.find((name) => name === typedMethod.toUpperCase());
  if (method === undefined) {
    // After a forgotten method, `-X` takes the URL, whose remainder may be a secret.
    const firstWord = typedMethod.replace(/[\s:/][^]*/, '');
    throw new CurlParseError({ type: 'unsupported_method', method: createExcerpt(firstWord) });
  }
  return method;
}

/** Returns `--max-time` in whole seconds, Infinity for no limit, or null if it is not a number. */
export function readMaxTimeSec(options: CurlOption[]): number | null {
  const text = findOptionValue(options, '--max-time') ?? '';
  return /^(?:\d+|\d*\.\d+)$/.test(text) ? Math.ceil(Number(text)) || Infinity : null;
}

export function buildCurlRequest(options: CurlOption[], variables: Set<string>): CurlRequest {
  const data = readData(options, variables);
  const isDataInQuery = hasOption(options, '--get');
  const body = isDataInQuery ? null : data;
  const queryParts = [isDataInQuery ? data : null, readQuery(options, variables)];
  const maxTimeSec = readMaxTimeSec(options);

  const request: CurlRequest = {
    method: readMethod(options, body !== null),
    headers: readHeaders(options),
    url: readUrl(options, queryParts.filter(Boolean).join('&')),
    bodyType: 'none',
    body: null,
    auth: { type: 'none' },
    followRedirects: hasOption(options, '--location', '--location-trusted'),
    timeoutSec: maxTimeSec === null ? null : Math.min(maxTimeSec, MAX_TIMEOUT_SEC),
  };
  return applyAuthentication(body === null ? request : applyBody(request, body, options), options);
}
