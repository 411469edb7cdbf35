import { allowsRequestBody, type ButtonFields, type HttpHeader } from '../ActionButton';
import { CONTENT_TYPE_BY_BODY_TYPE, findHeaderValue, isClientOwnedHeader } from '../httpHeaders';
import { parseHttpUrl } from '../httpUrl';
import { isSecretName } from '../secrets';

const LINE_CONTINUATION = ' \\\n  ';
/** Matches the name in `name=value` and in `"name": "value"`, unless the value is empty. */
const PARAMETER_NAME_PATTERN = /(?:^|[?&])([\w-]+)=[^&]|"([\w-]+)"\s*:\s*"[^"]/g;

function quoteArgument(text: string): string {
  return `'${text.replaceAll("'", "'\\''")}'`;
}

/** curl removes a header given as `Name:`, and sends it empty if given as `Name;`. */
function formatHeaderOption({ name, value }: HttpHeader): string {
  return `--header ${quoteArgument(value === '' ? `${name};` : `${name}: ${value}`)}`;
}

/** Returns null if the button sends no body, and '' if it sends `Content-Length: 0`. */
function getSentBody({ method, bodyType, body }: ButtonFields): string | null {
  if (!allowsRequestBody(method) || (method === 'DELETE' && bodyType === 'none')) {
    return null;
  }
  return bodyType === 'none' ? '' : (body ?? '');
}

function formatUrlOptions({ url: typedUrl, auth }: ButtonFields): string {
  const url = parseHttpUrl(typedUrl);
  if (url && auth.type !== 'none') {
    // `--user` ends the username at the first colon, so such a username goes into the URL.
    const needsUrlCredentials = auth.type === 'digest' && auth.username.includes(':');
    url.username = needsUrlCredentials ? auth.username.replaceAll('%', '%25') : '';
    url.password = needsUrlCredentials ? auth.password.replaceAll('%', '%25') : '';
  }
  const href = url?.href ?? typedUrl;
  return `${/[[\]{}]/.test(href) ? '--globoff ' : ''}--url ${quoteArgument(href)}`;
}

function formatMethodOptions({ method, followRedirects }: ButtonFields): string[] {
  if (method === 'HEAD') {
    return ['--head'];
  }
  // The data option implies POST. With `--request`, curl would also POST to a 302's target.
  const isImplied = method === 'GET' || (method === 'POST' && followRedirects);
  return isImplied ? [] : [`--request ${method}`];
}

function formatAuthOptions({ auth, headers }: ButtonFields): string[] {
  if (auth.type === 'none' || findHeaderValue(headers, 'Authorization') !== undefined) {
    return [];
  }
  if (auth.type === 'bearer') {
    return [formatHeaderOption({ name: 'Authorization', value: `Bearer ${auth.token}` })];
  }
  const userOption = `--user ${quoteArgument(`${auth.username}:${auth.password}`)}`;
  if (auth.type === 'basic') {
    return [userOption];
  }
  return [auth.username.includes(':') ? '--digest' : `--digest ${userOption}`];
}

function formatBodyOptions({ headers, bodyType }: ButtonFields, body: string): string[] {
  // Unlike `--data`, `--data-raw` does not read a body that starts with `@` as a file name.
  const dataOption = body.includes('\0') ? '--data-binary @-' : `--data-raw ${quoteArgument(body)}`;
  if (findHeaderValue(headers, 'Content-Type') !== undefined) {
    return [dataOption];
  }
  const contentType = bodyType === 'none' ? '' : ` ${CONTENT_TYPE_BY_BODY_TYPE[bodyType]}`;
  return [`--header 'Content-Type:${contentType}'`, dataOption];
}

/** An argument cannot hold a NUL character, so such a body goes through standard input. */
function formatInputPipe(body: string | null): string {
  return body?.includes('\0')
    ? `printf '%b' ${quoteArgument(body.replaceAll('\\', '\\\\').replaceAll('\0', '\\0000'))} | `
    : '';
}

function formatRedirectOptions({ method, followRedirects }: ButtonFields, hasBody: boolean) {
  if (!followRedirects) {
    return [];
  }
  // After a 301 or 302, curl would keep such a method and drop its body.
  return [hasBody && method !== 'POST' ? '--location --post301 --post302' : '--location'];
}

/**
 * Returns a POSIX shell command that sends the button's request. A trusted certificate is left
 * out: curl cannot pin a certificate's fingerprint, and `--insecure` would accept any server.
 */
export function formatCurlCommand(button: ButtonFields): string {
  const body = getSentBody(button);
  const lines = [
    `${formatInputPipe(body)}curl ${formatUrlOptions(button)}`,
    ...formatMethodOptions(button),
    ...button.headers.filter((header) => !isClientOwnedHeader(header)).map(formatHeaderOption),
    ...formatAuthOptions(button),
    ...(body === null ? [] : formatBodyOptions(button, body)),
    ...formatRedirectOptions(button, body !== null),
    `--max-time ${button.timeoutSec}`,
  ];
  return lines.join(LINE_CONTINUATION);
}

function hasSecretParameter(text: string): boolean {
  return Array.from(text.matchAll(PARAMETER_NAME_PATTERN)).some(([, formName, jsonName]) =>
    isSecretName(formName ?? jsonName ?? ''),
  );
}

/** Returns true if the button's command evidently holds a password, token or key. */
export function hasCredentials(button: ButtonFields): boolean {
  const url = parseHttpUrl(button.url);
  return (
    button.auth.type !== 'none' ||
    // Some services take a token as the username, without a password.
    Boolean(url?.username || url?.password) ||
    button.headers.some(({ name, value }) => value !== '' && isSecretName(name)) ||
    hasSecretParameter(url?.search ?? '') ||
    hasSecretParameter(getSentBody(button) ?? '')
  );
}
