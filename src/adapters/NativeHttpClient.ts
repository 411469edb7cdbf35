import { fromBase64 } from '@exodus/bytes/base64.js';

import { PREVIEW_BYTE_LIMIT } from '../models/LastResult';
import type { HttpClient, HttpFailure, HttpResponse } from '../services/http/HttpClient';
import type { NativeFailure, NativeResponse, Spec } from '../specs/NativeHttpClientModule';

export function createNativeHttpClient(nativeModule: Spec): HttpClient {
  return {
    supportsCertificateTrust: true,
    async executeRequest(request) {
      const outcome = await nativeModule.executeRequest(request, PREVIEW_BYTE_LIMIT);
      return 'statusCode' in outcome ? convertResponse(outcome) : convertFailure(outcome);
    },
  };
}

function convertResponse({ bodyBase64, ...response }: NativeResponse): HttpResponse {
  return { kind: 'response', ...response, bodyBytes: fromBase64(bodyBase64) };
}

function convertFailure({ certificate, ...failure }: NativeFailure): HttpFailure {
  if (certificate === null) {
    return { kind: 'failure', ...failure };
  }
  const { subject, expiresAtMs, sha256Fingerprint } = certificate;
  const expiresAt = new Date(expiresAtMs).toISOString();
  return { kind: 'failure', ...failure, certificate: { subject, expiresAt, sha256Fingerprint } };
}
