import { MAX_LABEL_LENGTH, type ActionButton } from './ActionButton';
import { countCodePoints, truncateText } from './text';

/** Rewrites `position` as 0..n-1. A button whose position is already correct keeps its identity. */
export function assignPositions(buttons: ActionButton[]): ActionButton[] {
  return buttons.map((button, position) =>
    button.position === position ? button : { ...button, position },
  );
}

export function insertAtIndex(
  buttons: ActionButton[],
  index: number,
  insertedButtons: ActionButton[],
): ActionButton[] {
  return assignPositions(buttons.slice(0, index).concat(insertedButtons, buttons.slice(index)));
}

export function moveToIndex(
  buttons: ActionButton[],
  fromIndex: number,
  toIndex: number,
): ActionButton[] {
  const otherButtons = buttons.filter((_, index) => index !== fromIndex);
  return insertAtIndex(otherButtons, toIndex, buttons.slice(fromIndex, fromIndex + 1));
}

/** Shortens `label` as far as needed for `suffix` to fit within MAX_LABEL_LENGTH. */
export function createCopyLabel(label: string, suffix: string): string {
  return truncateText(label, MAX_LABEL_LENGTH - countCodePoints(suffix)).trimEnd() + suffix;
}
