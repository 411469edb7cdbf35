import type { ActionButton } from '../src/models/ActionButton';
import { createButton } from './builders';
import { pressControl, renderApp, selectMenuItem } from './renderApp';
import type { StoredData } from './seedStorage';

export async function openNewButton(data?: StoredData) {
  const app = await renderApp(data);
  await pressControl('Add button');
  return app;
}

export async function openSavedButton(overrides: Partial<ActionButton> = {}) {
  const app = await renderApp({ buttons: [createButton(overrides)] });
  await selectMenuItem('Lamp on', 'Edit');
  return app;
}
