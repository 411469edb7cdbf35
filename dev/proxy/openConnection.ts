import { createHash } from 'node:crypto';
import { once } from 'node:events';
import net, { type Socket } from 'node:net';
import { addAbortSignal } from 'node:stream';
import tls, { type TLSSocket } from 'node:tls';

import type { CertificateInfo } from '../../src/models/LastResult';
import type { HttpFailure } from '../../src/services/http/HttpClient';

type ConnectionOutcome = { kind: 'connected'; socket: Socket } | HttpFailure;

function createFailure(reason: HttpFailure['reason'], signal: AbortSignal): HttpFailure {
  return { kind: 'failure', reason: signal.aborted ? 'timeout' : reason, wasRequestSent: false };
}

function readCertificateInfo(socket: TLSSocket): CertificateInfo | undefined {
  const certificate = socket.getPeerX509Certificate();
  return (
    certificate && {
      // Node lists the attributes in the reverse of RFC 2253 order, and none for an empty subject.
      subject: certificate.subject?.split('\n').reverse().join(',') ?? '',
      expiresAt: new Date(certificate.validTo).toISOString(),
      sha256Fingerprint: createHash('sha256').update(certificate.raw).digest('hex'),
    }
  );
}

async function startTls(
  tcpSocket: Socket,
  host: string,
  trustedFingerprint: string | null,
  signal: AbortSignal,
): Promise<ConnectionOutcome> {
  // The certificate is checked below, before the socket is handed out for the request.
  const socket = tls.connect({
    socket: tcpSocket,
    host,
    servername: net.isIP(host) ? undefined : host,
    rejectUnauthorized: false,
  });
  try {
    await once(addAbortSignal(signal, socket), 'secureConnect');
  } catch {
    return createFailure('tls', signal);
  }
  const certificate = readCertificateInfo(socket);
  if (socket.authorized || certificate?.sha256Fingerprint === trustedFingerprint) {
    return { kind: 'connected', socket };
  }
  socket.destroy();
  return { ...createFailure('tls', signal), certificate };
}

/** Opens a verified connection without writing any request byte. `signal` destroys the socket. */
export async function openConnection(
  url: URL,
  trustedFingerprint: string | null,
  signal: AbortSignal,
): Promise<ConnectionOutcome> {
  const isSecure = url.protocol === 'https:';
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const defaultPort = isSecure ? 443 : 80;
  const socket = net.connect({ host, port: url.port ? Number(url.port) : defaultPort });
  try {
    await once(addAbortSignal(signal, socket), 'connect');
  } catch (error) {
    const isDnsError = (error as NodeJS.ErrnoException).syscall === 'getaddrinfo';
    return createFailure(isDnsError ? 'dns' : 'connect', signal);
  }
  return isSecure
    ? startTls(socket, host, trustedFingerprint, signal)
    : { kind: 'connected', socket };
}
