import type { ActionButton } from '../../src/models/ActionButton';
import type { LastResult } from '../../src/models/LastResult';
import type { Sender } from '../../src/services/AppServices';
import { createResult } from '../builders';

/** Records each button and answers with a set result. */
export class FakeSender implements Sender {
  readonly sentButtons: ActionButton[] = [];
  supportsCertificateTrust = true;
  resultFields: Partial<LastResult> = {};
  private responseDelay = Promise.resolve();

  /** Keeps requests in flight until the returned function is called. */
  deferResponses(): () => void {
    let resolveDelay = () => {};
    this.responseDelay = new Promise((resolve) => {
      resolveDelay = resolve;
    });
    return resolveDelay;
  }

  async send(button: ActionButton): Promise<LastResult> {
    this.sentButtons.push(button);
    await this.responseDelay;
    return createResult({
      buttonId: button.id,
      finishedAt: new Date().toISOString(),
      ...this.resultFields,
    });
  }
}
