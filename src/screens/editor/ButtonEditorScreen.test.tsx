import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openNewButton, openSavedButton } from '../../../test/openEditor';
import { fillField, finishAnimations, pressControl } from '../../../test/renderApp';
import { getLabels } from '../../../test/startStore';
import { selectButtons } from '../../store/selectors';

jest.useFakeTimers();

describe('Save', () => {
  it('gives a new button the default timeout', async () => {
    const { store } = await openNewButton({ settings: { defaultTimeoutSec: 30 } });
    await fillField('Label', 'Lamp');
    await fillField('URL', 'http://lamp.example/');

    await pressControl('Save');

    expect(selectButtons(store.getState())[0]?.timeoutSec).toBe(30);
  });

  it('adds one button for two taps in one frame', async () => {
    const { store } = await openNewButton();
    await fillField('Label', 'Lamp');
    await fillField('URL', 'http://lamp.example/');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await finishAnimations();

    expect(getLabels(store)).toEqual(['Lamp']);
  });

  it('says what to add to a URL without a scheme', async () => {
    await openSavedButton();
    await fillField('URL', 'lamp.example/on');

    await pressControl('Save');

    expect(screen.getByText('Add http:// or https:// at the start.')).toBeVisible();
  });

  it('clears the body error when the body type changes', async () => {
    await openSavedButton({ method: 'POST', bodyType: 'json', body: '{' });
    await pressControl('Save');
    expect(screen.getByText(/isn’t valid JSON/)).toBeVisible();

    await pressControl('Plain', 'radio');

    expect(screen.queryByText(/isn’t valid JSON/)).toBeNull();
  });

  it('keeps an unknown icon key', async () => {
    const { store } = await openSavedButton({ iconKey: 'icon-from-an-older-set' });
    await fillField('Label', 'Renamed');

    await pressControl('Save');

    expect(selectButtons(store.getState())[0]).toMatchObject({
      label: 'Renamed',
      iconKey: 'icon-from-an-older-set',
    });
  });
});

describe('leaving', () => {
  it('does not ask if nothing was changed', async () => {
    await openSavedButton({ headers: [{ name: 'A', value: 'b' }] });
    await pressControl('Advanced');

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: /^Lamp on,/ })).toBeVisible();
  });

  it('asks on Android’s Back after a change', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openNewButton();
    await fillField('Label', 'Lamp');

    act(() => void addListener.mock.lastCall?.[1]());
    await finishAnimations();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('Test', () => {
  it('stores no result', async () => {
    const { store, services } = await openSavedButton();

    await pressControl('Test');

    expect([services.sender.sentButtons.length, store.getState().results.byButtonId]).toEqual([
      1,
      {},
    ]);
  });

  it('sends before a label is entered', async () => {
    await openNewButton();
    await fillField('URL', 'http://lamp.example/');

    await pressControl('Test');

    expect(screen.getByText('OK 200')).toBeVisible();
  });

  it('sends nothing until a confirmBeforeSend button is confirmed', async () => {
    const { services } = await openSavedButton({ confirmBeforeSend: true });

    await pressControl('Test');

    expect(services.sender.sentButtons).toEqual([]);
  });

  it('hides its status when a response check changes', async () => {
    await openSavedButton();
    await pressControl('Advanced');
    await pressControl('Response');
    await pressControl('Test');

    await fillField('Reply must contain', 'done');

    expect(screen.queryByText('OK 200')).toBeNull();
  });

  it('hides its result when the URL changes', async () => {
    await openSavedButton();
    await pressControl('Test');

    await fillField('URL', 'http://other.example/');

    expect(screen.queryByText('OK 200')).toBeNull();
  });
});

describe('Advanced', () => {
  it('does not offer Response for HEAD', async () => {
    await openSavedButton({ method: 'HEAD' });

    await pressControl('Advanced');

    expect(screen.queryByRole('button', { name: 'Response' })).toBeNull();
  });

  it('masks the password until it is revealed', async () => {
    await openSavedButton({ auth: { type: 'basic', username: 'admin', password: 'secret' } });
    await pressControl('Advanced');
    await pressControl('Authentication');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressControl('Show');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('reports a conflict with an Authorization header as soon as a type is chosen', async () => {
    await openSavedButton({ headers: [{ name: 'authorization', value: 'Token abc' }] });
    await pressControl('Advanced');
    await pressControl('Authentication');

    await pressControl('Basic', 'radio');

    expect(screen.getByText(/not both/)).toBeVisible();
  });
});
