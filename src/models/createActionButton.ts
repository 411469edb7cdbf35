import { v4 as createUuid } from 'uuid';

import type { ActionButton, ButtonFields } from './ActionButton';

/** The store assigns `position` when it inserts the button. */
export function createActionButton(fields: ButtonFields): ActionButton {
  const now = new Date().toISOString();
  return { ...fields, id: createUuid(), position: 0, createdAt: now, updatedAt: now };
}
