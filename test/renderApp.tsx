import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../src/App';
import type { FakeKeyValueStorage } from './fakes/FakeKeyValueStorage';
import { seedStorage, type StoredData } from './seedStorage';
import { startStoreOnStorage } from './startStore';

const ANIMATION_TIMEOUT_MS = 1000;

/** Runs sheet and dialog animations to their end. Needs `jest.useFakeTimers()`. */
export async function finishAnimations(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

export async function renderAppOnStorage(storage: FakeKeyValueStorage) {
  const app = await startStoreOnStorage(storage);
  render(<App store={app.store} services={app.services} />);
  await finishAnimations();
  return app;
}

export async function renderApp(data?: StoredData) {
  return renderAppOnStorage(await seedStorage(data));
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' | 'tab' = 'button',
) {
  // A dialog is rendered after the screen below it, which may have a control with the same name.
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await finishAnimations();
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
  await finishAnimations();
}

export async function selectMenuItem(buttonLabel: string, itemName: string): Promise<void> {
  await userEvent.longPress(screen.getByRole('button', { name: new RegExp(`^${buttonLabel},`) }));
  await pressControl(itemName);
}
