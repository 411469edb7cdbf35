import type { ActionButton } from '../../models/ActionButton';
import { isValidHeaderName } from '../../models/httpHeaders';
import { parseHttpUrl } from '../../models/httpUrl';
import { hasControlCharacter } from '../../models/text';
import type { NetworkMonitor, Sender } from '../AppServices';
import { executeRequestChain } from './executeRequestChain';
import type { HttpClient } from './HttpClient';
import { createFailureFields, mapOutcome, type ResultFields } from './mapOutcome';

interface SenderDependencies {
  httpClient: HttpClient;
  networkMonitor: NetworkMonitor;
}

/** Storage does not apply the editor's rules, and a line break would inject another header. */
function hasInvalidHeader({ headers, auth }: ActionButton): boolean {
  return (
    headers.some(({ name, value }) => !isValidHeaderName(name) || hasControlCharacter(value)) ||
    (auth.type === 'bearer' && hasControlCharacter(auth.token)) ||
    (auth.type === 'digest' && hasControlCharacter(auth.username))
  );
}

export function createSender({ httpClient, networkMonitor }: SenderDependencies): Sender {
  async function executeButton(button: ActionButton, deadlineMs: number): Promise<ResultFields> {
    const buttonUrl = parseHttpUrl(button.url);
    if (!buttonUrl) {
      return createFailureFields('invalid_url');
    }
    if (hasInvalidHeader(button)) {
      return createFailureFields('invalid_header');
    }
    // An unknown network state does not block the request.
    if (await networkMonitor.isOffline().catch(() => false)) {
      return createFailureFields('offline');
    }
    const chain = await executeRequestChain(httpClient, button, buttonUrl, deadlineMs);
    return mapOutcome(chain, button, buttonUrl);
  }

  return {
    supportsCertificateTrust: httpClient.supportsCertificateTrust,
    async send(button) {
      const startTimeMs = Date.now();
      // After an unexpected error it is unknown whether the request was written.
      const fields = await executeButton(button, startTimeMs + button.timeoutSec * 1000).catch(() =>
        createFailureFields('io', true),
      );
      const endTimeMs = Date.now();
      return {
        buttonId: button.id,
        durationMs: Math.max(0, endTimeMs - startTimeMs),
        finishedAt: new Date(endTimeMs).toISOString(),
        ...fields,
      };
    },
  };
}
