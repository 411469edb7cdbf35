import { createSelector } from '@reduxjs/toolkit';

import type { ActionButton } from '../models/ActionButton';
import type { LastResult } from '../models/LastResult';
import type { RootState } from './types';

export function selectButtons(state: RootState): ActionButton[] {
  return state.buttons.items;
}

export function selectButtonCount(state: RootState): number {
  return state.buttons.items.length;
}

// Keeps the lookup on each tap independent of the button count.
const selectButtonsById = createSelector(
  [selectButtons],
  (buttons) => new Map(buttons.map((button) => [button.id, button])),
);

export const selectCarButtons = createSelector([selectButtons], (buttons) =>
  buttons.filter((button) => button.showInCar),
);

export function selectButton(state: RootState, buttonId: string): ActionButton | undefined {
  return selectButtonsById(state).get(buttonId);
}

export function selectResult(state: RootState, buttonId: string): LastResult | undefined {
  return state.results.byButtonId[buttonId];
}

export function selectIsSending(state: RootState, buttonId: string): boolean {
  return state.sending[buttonId] !== undefined;
}

export function selectDefaultTimeoutSec(state: RootState): number {
  return state.settings.defaultTimeoutSec;
}

export function selectLoadStatus(state: RootState) {
  return state.storage.loadStatus;
}

export function selectHasWriteFailed(state: RootState): boolean {
  return Object.values(state.storage.hasWriteFailedByKey).includes(true);
}
