import type { ButtonFields, HttpMethod } from '../ActionButton';
import type { ValidationCode } from '../buttonSchema';

export const MAX_CURL_BYTE_COUNT = 256 * 1024;

export type CurlRequest = Pick<
  ButtonFields,
  'url' | 'method' | 'headers' | 'bodyType' | 'body' | 'auth' | 'followRedirects'
> & {
  /** Null if the command has no `--max-time`. */
  timeoutSec: number | null;
};

/** Quoted text in an error or a notice is cut to a displayable length and holds no secret. */
export type CurlError =
  | { type: 'empty' }
  /** The text exceeds MAX_CURL_BYTE_COUNT. */
  | { type: 'too_large' }
  /** The text is neither a curl command nor a URL. */
  | { type: 'not_curl' }
  /** `quote` is the opening quote character. */
  | { type: 'unclosed_quote'; quote: string }
  /** `text` is `$(date)`, or `$(echo …)` if the command has arguments. */
  | { type: 'command_substitution'; text: string }
  /** Byte escapes such as `$'\xff'` are not UTF-8 text. */
  | { type: 'binary_data' }
  /** `fileName` is `-` for standard input. */
  | { type: 'file_argument'; option: string; fileName: string }
  | { type: 'multipart_form'; option: string }
  /** Ignoring `option` would send a different request or expose a password, as with `--ntlm`. */
  | { type: 'unsupported_option'; option: string }
  | { type: 'missing_option_value'; option: string }
  | { type: 'missing_url' }
  /** Several URLs or commands. An unquoted value with a space has the same effect. */
  | { type: 'multiple_urls' }
  | { type: 'unsupported_method'; method: string }
  /** `method` is GET or HEAD. */
  | { type: 'body_not_allowed'; method: HttpMethod }
  | { type: 'invalid_field'; field: 'url' | 'headers' | 'body' | 'auth'; reason: ValidationCode };

export type CurlNotice =
  /** Text such as `$TOKEN` or `<YOUR_KEY>` that the user has to replace. */
  | { type: 'placeholders'; placeholders: string[] }
  /** `-u` has no password, so curl would prompt for one. */
  | { type: 'password_missing' }
  /** `-k` was ignored; Test offers to trust the certificate. */
  | { type: 'insecure_ignored' }
  /** `--max-time` was unlimited or above MAX_TIMEOUT_SEC. */
  | { type: 'timeout_capped' }
  /** Option names as typed, without their values. */
  | { type: 'ignored_options'; options: string[] };

export type CurlParseResult =
  | { kind: 'url'; url: string }
  | { kind: 'request'; request: CurlRequest; notices: CurlNotice[] }
  | { kind: 'error'; error: CurlError };
