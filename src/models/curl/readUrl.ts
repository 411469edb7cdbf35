import { findUrlError } from '../httpUrl';
import { CurlParseError } from './CurlParseError';
import { filterOptions, hasOption, type CurlOption } from './parseArguments';

/** curl sends one request for each member of `{on,off}` or `[1-3]`. */
const GLOB_PATTERN = /(?<!\\)(?:\{[\w.-]*,[\w.,-]*\}|\[(?:\d+-\d+|[a-z]-[a-z])(?::\d+)?\])/i;
const ESCAPED_GLOB_CHARACTER_PATTERN = /\\([[\]{}])/g;
/** A placeholder such as `$BASE_URL` stands for the scheme too. */
const URL_PLACEHOLDER_PATTERN = /^(?:[$<{[%][^/.:]*(?:URL|Url|url)|[A-Z_]+_URL\b)/;
/** Chat programs and Markdown put a link in angle brackets. */
const BRACKETED_LINK_PATTERN = /^<(https?:\/\/[^<>]+)>$/;
/** A scheme, an IPv4 address, or a host name before a port or a path. */
const PLAIN_URL_START_PATTERN =
  /^(?:[a-z]+:\/\/|\d+(?:\.\d+){3}$|[\w-]+\.[\w.-]+[/?]|[\w.-]+:\d+(?:$|[/?]))/i;

export function addDefaultScheme(url: string): string {
  const needsScheme = findUrlError(url) === 'url_missing_scheme';
  return needsScheme && !URL_PLACEHOLDER_PATTERN.test(url) ? `http://${url}` : url;
}

/** Returns true for one line that looks like a URL. Manuals leave spaces in a query unencoded. */
export function isPlainUrl(text: string): boolean {
  return PLAIN_URL_START_PATTERN.test(text) && /^[^\s?]+(?:\?.*)?$/.test(text);
}

function resolveGlobbing(url: string): string {
  if (GLOB_PATTERN.test(url)) {
    throw new CurlParseError({ type: 'multiple_urls' });
  }
  return url.replace(ESCAPED_GLOB_CHARACTER_PATTERN, '$1');
}

function appendQuery(url: string, query: string): string {
  const [base = ''] = url.split('#', 1);
  if (!base.includes('?')) {
    return `${base}?${query}`;
  }
  return /[?&]$/.test(base) ? base + query : `${base}&${query}`;
}

/** Returns the command's only URL, with `query` appended. */
export function readUrl(options: CurlOption[], query: string): string {
  const urlOptions = filterOptions(options, '--url');
  if (urlOptions.length > 1) {
    throw new CurlParseError({ type: 'multiple_urls' });
  }
  const typedUrl = urlOptions[0]?.value.trim().replace(BRACKETED_LINK_PATTERN, '$1');
  if (!typedUrl) {
    throw new CurlParseError({ type: 'missing_url' });
  }
  const url = addDefaultScheme(
    hasOption(options, '--globoff') ? typedUrl : resolveGlobbing(typedUrl),
  );
  return query === '' ? url : appendQuery(url, query);
}
