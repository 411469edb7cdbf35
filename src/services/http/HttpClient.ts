import type { HttpHeader, HttpMethod } from '../../models/ActionButton';
import type { CertificateInfo } from '../../models/LastResult';

export interface HttpRequest {
  /** An absolute URL without credentials and fragment. */
  url: string;
  method: HttpMethod;
  headers: HttpHeader[];
  /** Sent as UTF-8. An empty string sends `Content-Length: 0`; null sends no body. */
  body: string | null;
  /** The deadline for the whole exchange, DNS lookup included. */
  timeoutMs: number;
  /** How long to read the body after the response headers, within `timeoutMs`. */
  bodyTimeoutMs: number;
  /** The SHA-256 fingerprint of a leaf certificate to accept in addition to the system's CAs. */
  trustedFingerprint: string | null;
}

export interface HttpResponse {
  kind: 'response';
  statusCode: number;
  headers: HttpHeader[];
  /** At most PREVIEW_BYTE_LIMIT bytes, after gzip decoding. */
  bodyBytes: Uint8Array;
  /** True if the body is longer than `bodyBytes`, or if its end was not reached. */
  hasMoreBody: boolean;
  /** The final URL, if the client cannot be stopped from following redirects and followed one. */
  followedRedirectUrl?: string;
}

export interface HttpFailure {
  kind: 'failure';
  reason: 'dns' | 'connect' | 'tls' | 'timeout' | 'io';
  /** True if request bytes may have been written. */
  wasRequestSent: boolean;
  /** The refused leaf certificate, for a `tls` failure that trusting it would resolve. */
  certificate?: CertificateInfo;
}

export type HttpOutcome = HttpResponse | HttpFailure;

/** Makes exactly one HTTP exchange: no retry, cache, cookies or connection reuse. */
export interface HttpClient {
  readonly supportsCertificateTrust: boolean;
  executeRequest(request: HttpRequest): Promise<HttpOutcome>;
}
