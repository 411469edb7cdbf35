import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { findHeaderValue } from '../../models/httpHeaders';
import type { LastResult } from '../../models/LastResult';
import type { HttpResponse } from './HttpClient';

const CHARSET_PATTERN = /;\s*charset\s*=\s*["']?([\w.:-]+)/i;
const BINARY_TYPE_PATTERN = /^\s*(image|audio|video|multipart)\//i;

/** Decodes with the Content-Type's charset. A character cut at the limit is dropped. */
export function decodeBodyText({ headers, bodyBytes, hasMoreBody }: HttpResponse): string {
  const charset = CHARSET_PATTERN.exec(findHeaderValue(headers, 'Content-Type') ?? '')?.[1];
  const options = { stream: hasMoreBody };
  try {
    return new TextDecoder(charset).decode(bodyBytes, options);
  } catch {
    // The decoder throws for a charset that it does not include, which leaves the default.
    return new TextDecoder().decode(bodyBytes, options);
  }
}

function getBodyByteCount({ headers, bodyBytes, hasMoreBody }: HttpResponse): number | null {
  if (!hasMoreBody) {
    return bodyBytes.length;
  }
  // With a Content-Encoding, Content-Length counts the compressed bytes.
  const isCompressed = findHeaderValue(headers, 'Content-Encoding') !== undefined;
  const contentLength = findHeaderValue(headers, 'Content-Length') ?? '';
  return !isCompressed && /^\d+$/.test(contentLength) ? Number(contentLength) : null;
}

/** Returns undefined for a text body and for an empty one. */
export function describeBinaryBody(response: HttpResponse): LastResult['binaryBody'] {
  const contentType = findHeaderValue(response.headers, 'Content-Type') ?? '';
  const isBinary = response.bodyBytes.includes(0) || BINARY_TYPE_PATTERN.test(contentType);
  const byteCount = getBodyByteCount(response);
  return isBinary && byteCount !== 0 ? { byteCount } : undefined;
}
