export const PREVIEW_BYTE_LIMIT = 2048;

export const RESULT_STATES = [
  'ok',
  'http_error',
  'no_connection',
  'timeout',
  'invalid',
  'failed',
] as const;

export type ResultState = (typeof RESULT_STATES)[number];

export type FailureReason =
  | 'offline'
  | 'dns'
  | 'connect'
  | 'timeout'
  | 'invalid_url'
  | 'invalid_header'
  | 'tls'
  | 'io'
  | 'unexpected_response'
  | 'redirected';

export interface CertificateInfo {
  subject: string;
  expiresAt: string;
  sha256Fingerprint: string;
}

/** A certificate that the button's own origin presented and that the client refused. */
export interface UntrustedCertificate extends CertificateInfo {
  origin: string;
  /** True if the button trusts a different certificate on this origin. */
  hasChanged: boolean;
}

export type RedirectError = 'disabled' | 'too_many' | 'insecure' | 'invalid_location';
type ResponseValueError = 'not_json' | 'incomplete' | 'missing';
export type RequestedAuthType = 'basic' | 'bearer' | 'digest' | 'other';

export interface LastResult {
  buttonId: string;
  state: ResultState;
  httpCode: number | null;
  durationMs: number;
  /** The decoded start of a text body. Empty for a binary body. */
  bodyPreview: string;
  finishedAt: string;
  failureReason: FailureReason | null;
  /** True if any request of this tap may have reached the device. */
  wasRequestSent: boolean;
  /** The target of the last redirect, followed or not, without credentials and query. */
  redirectUrl: string | null;
  responseValue: string | null;

  // The remaining fields are absent when they do not apply, which keeps the stored map small.
  isPreviewTruncated?: true;
  /** `byteCount` is null if the length is unknown. */
  binaryBody?: { byteCount: number | null };
  /** Why a redirect was not followed. */
  redirectError?: RedirectError;
  responseValueError?: ResponseValueError;
  /** The scheme that a 401 response asks for. */
  requestedAuthType?: RequestedAuthType;
  untrustedCertificate?: UntrustedCertificate;
}
