import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { createButton, createButtons, createResult } from '../../../test/builders';
import {
  fillField,
  finishAnimations,
  pressControl,
  renderApp,
  selectMenuItem,
} from '../../../test/renderApp';
import { getLabels } from '../../../test/startStore';
import type { LastResult } from '../../models/LastResult';

jest.useFakeTimers();

describe('a tile', () => {
  it.each<{ fields: Partial<LastResult>; expectedStatus: string }>([
    { fields: { state: 'ok', httpCode: 204 }, expectedStatus: 'OK 204' },
    { fields: { state: 'http_error', httpCode: 404 }, expectedStatus: 'Error 404' },
    { fields: { state: 'no_connection' }, expectedStatus: 'No Connection' },
    { fields: { state: 'timeout' }, expectedStatus: 'Timeout' },
    { fields: { state: 'invalid' }, expectedStatus: 'Invalid URL' },
    { fields: { state: 'failed' }, expectedStatus: 'Failed' },
  ])('has $expectedStatus in its name', async ({ fields, expectedStatus }) => {
    await renderApp({ buttons: [createButton()], results: [createResult(fields)] });

    expect(screen.getByRole('button', { name: `Lamp on, GET, ${expectedStatus}` })).toBeVisible();
  });

  it('updates the age of its result', async () => {
    await renderApp({ buttons: [createButton()] });
    await pressControl(/^Lamp on/);

    await act(() => jest.advanceTimersByTimeAsync(150_000));

    expect(screen.getByText('2m')).toBeVisible();
  });

  it('triggers haptic feedback when its request finishes', async () => {
    const { services } = await renderApp({ buttons: [createButton()] });

    await pressControl(/^Lamp on/);

    expect(services.hapticsService.triggerFeedback).toHaveBeenCalledWith('success');
  });

  it('announces its result to the screen reader', async () => {
    await renderApp({ buttons: [createButton()] });

    await pressControl(/^Lamp on/);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Lamp on, OK 200');
  });

  it('sends once for two taps on Send in the confirm dialog', async () => {
    const { services } = await renderApp({ buttons: [createButton({ confirmBeforeSend: true })] });
    await pressControl(/^Lamp on/);
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await act(async () => fireEvent.press(sendButton));
    await act(async () => fireEvent.press(sendButton));
    await finishAnimations();

    expect(services.sender.sentButtons).toHaveLength(1);
  });

  it('opens its menu through an accessibility action', async () => {
    await renderApp({ buttons: [createButton()] });

    fireEvent(screen.getByRole('button', { name: /^Lamp on/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    await finishAnimations();

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });
});

describe('the tile menu', () => {
  it('keeps the button if the deletion is cancelled', async () => {
    const { store } = await renderApp({ buttons: createButtons('A') });
    await selectMenuItem('A', 'Delete');

    await pressControl('Cancel');

    expect(getLabels(store)).toEqual(['A']);
  });

  it('warns that a copied cURL command holds a token', async () => {
    await renderApp({ buttons: [createButton({ auth: { type: 'bearer', token: 'abc' } })] });

    await selectMenuItem('Lamp on', 'Copy as cURL');

    expect(screen.getByText(/holds a password or token/)).toBeOnTheScreen();
  });

  it('removes the hint once it has been opened', async () => {
    await renderApp({ buttons: createButtons('A') });
    expect(screen.getByText(/^Touch and hold/)).toBeVisible();

    await selectMenuItem('A', 'Duplicate');

    expect(screen.queryByText(/^Touch and hold/)).toBeNull();
  });
});

it('shows a banner when the phone goes offline', async () => {
  const { services } = await renderApp();

  act(() => services.networkMonitor.setAirplaneMode(true));

  expect(screen.getByText('You’re offline')).toBeVisible();
});

it('shows the no-match state for a search without matches', async () => {
  await renderApp({ buttons: createButtons('A') });
  await pressControl('Search');

  await fillField('Search by label or host', 'garage');

  expect(screen.getByText('No matching buttons')).toBeVisible();
});

describe('Reorder', () => {
  it('moves a button through an accessibility action', async () => {
    const { store } = await renderApp({ buttons: createButtons('A', 'B') });
    await pressControl('Reorder');

    fireEvent(screen.getByRole('button', { name: 'B' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await finishAnimations();

    expect(getLabels(store)).toEqual(['B', 'A']);
  });

  it('ends on Android’s Back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ buttons: createButtons('A', 'B') });
    await pressControl('Reorder');

    act(() => void addListener.mock.lastCall?.[1]());
    await finishAnimations();

    expect(screen.getByRole('button', { name: 'Reorder' })).toBeVisible();
  });
});
