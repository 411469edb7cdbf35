import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen reads this file alone, so its types cannot be imported from src/services.

type Header = { name: string; value: string };

type Request = {
  url: string;
  method: string;
  headers: Header[];
  body: string | null;
  timeoutMs: number;
  bodyTimeoutMs: number;
  trustedFingerprint: string | null;
};

export type NativeResponse = {
  statusCode: number;
  headers: Header[];
  bodyBase64: string;
  hasMoreBody: boolean;
};

export type NativeFailure = {
  reason: 'dns' | 'connect' | 'tls' | 'timeout' | 'io';
  wasRequestSent: boolean;
  certificate: { subject: string; expiresAtMs: number; sha256Fingerprint: string } | null;
};

export interface Spec extends TurboModule {
  executeRequest(request: Request, bodyByteLimit: number): Promise<NativeResponse | NativeFailure>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('HooktileHttpClient');
