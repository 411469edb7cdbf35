import { X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';

import { generate } from 'selfsigned';

const SUBJECT_ALT_NAME_TYPE = { dns: 2, ip: 7 } as const;

interface StubCertificate {
  key: string;
  cert: string;
  sha256Fingerprint: string;
}

/** Generates a self-signed certificate for `hostname`, with a new key on each call. */
export async function generateCertificate(hostname: string): Promise<StubCertificate> {
  const altName = isIP(hostname)
    ? { type: SUBJECT_ALT_NAME_TYPE.ip, ip: hostname }
    : { type: SUBJECT_ALT_NAME_TYPE.dns, value: hostname };
  const { private: key, cert } = await generate([{ name: 'commonName', value: hostname }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [altName] }],
  });
  const { fingerprint256 } = new X509Certificate(cert);
  return { key, cert, sha256Fingerprint: fingerprint256.replaceAll(':', '').toLowerCase() };
}
