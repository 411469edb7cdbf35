import type { LastResult, ResultState } from './LastResult';

/** What a tile, a car row or the Test bar shows. A LastResult is one too. */
export interface ButtonStatus {
  state: ResultState | 'idle' | 'sending';
  httpCode: number | null;
}

export function getButtonStatus(result: LastResult | undefined, isSending: boolean): ButtonStatus {
  if (isSending) {
    return { state: 'sending', httpCode: null };
  }
  return result ?? { state: 'idle', httpCode: null };
}
