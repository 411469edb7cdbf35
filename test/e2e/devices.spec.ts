import type { StubServer } from '../../dev/stub/startStubServer';
import { TEST_LOGIN, TEST_TOKEN } from '../../dev/stub/testLogins';
import type { ActionButton } from '../../src/models/ActionButton';
import { createButton } from '../builders';
import { expect, test } from '../preview/fixtures';
import type { PreviewPage } from '../preview/PreviewPage';

async function openAdvanced(app: PreviewPage, overrides: Partial<ActionButton>) {
  await app.startApp({ buttons: [createButton(overrides)] });
  await app.selectMenuItem('Lamp on', 'Edit');
  await app.pressControl('Advanced');
}

async function openDetailsAfterTap(app: PreviewPage, overrides: Partial<ActionButton>) {
  await app.startApp({ buttons: [createButton(overrides)] });
  await app.getTile('Lamp on').click();
  await app.selectMenuItem('Lamp on', 'Details');
}

/** Saves the draft and sends the button from the car. Returns its car row. */
async function saveAndSendFromCar(app: PreviewPage) {
  await app.pressControl('Save');
  await expect(app.getTile('Lamp on')).toBeVisible();
  const row = app.car.getByRole('button', { name: 'Lamp on' });
  await row.click();
  return row;
}

async function createTrustingFields(stub: StubServer): Promise<Partial<ActionButton>> {
  const sha256Fingerprint = await stub.replaceCertificate();
  return {
    url: `${stub.secureUrl}/status/200`,
    trustedCertificate: { origin: stub.secureUrl, sha256Fingerprint },
  };
}

test.describe('authentication', () => {
  for (const type of ['Basic', 'Digest']) {
    test(`${type} is accepted from the car`, async ({ app, stub }) => {
      await openAdvanced(app, { url: `${stub.url}/auth/${type.toLowerCase()}` });
      await app.pressControl('Authentication');
      await app.pressControl(type, 'radio');
      await app.getField('Username').fill(TEST_LOGIN.username);
      await app.getField('Password').fill(TEST_LOGIN.password);
      await app.pressControl('Done');

      await expect(await saveAndSendFromCar(app)).toContainText('OK 200');
    });
  }

  test('a token pasted with its Bearer prefix is accepted from the car', async ({ app, stub }) => {
    await openAdvanced(app, { url: `${stub.url}/auth/bearer` });
    await app.pressControl('Authentication');
    await app.pressControl('Bearer', 'radio');
    await app.getField('Token').fill(`Bearer ${TEST_TOKEN}`);
    await app.pressControl('Done');

    await expect(await saveAndSendFromCar(app)).toContainText('OK 200');
  });

  test('Details names the kind that a 401 asks for', async ({ app, stub }) => {
    await openDetailsAfterTap(app, { url: `${stub.url}/auth/digest` });

    await expect(app.getText('The server asks for Digest authentication.')).toBeVisible();
  });
});

test.describe('certificate trust', () => {
  test('Trust in Details sends nothing', async ({ app, stub }) => {
    await openDetailsAfterTap(app, { url: `${stub.secureUrl}/status/200` });
    await app.pressControl('Review certificate');

    await app.pressControl('Trust');

    await expect(app.getText('The certificate is trusted now.')).toBeVisible();
    expect(stub.requests).toEqual([]);
  });

  test('a certificate trusted after a Test is accepted from the car', async ({ app, stub }) => {
    await openAdvanced(app, { url: `${stub.secureUrl}/status/200` });
    await app.pressControl('Test');
    await app.pressControl('Review certificate');
    await app.pressControl('Trust');

    await expect(await saveAndSendFromCar(app)).toContainText('OK 200');
  });

  test('Test of a new button uses the inherited trust', async ({ app, stub }) => {
    await app.startApp({ buttons: [createButton(await createTrustingFields(stub))] });
    await app.fillNewButton('Other', `${stub.secureUrl}/status/204`);

    await app.pressControl('Test');

    await expect(app.getText('OK 204')).toBeVisible();
  });

  test('a changed certificate is blocked', async ({ app, stub }) => {
    const fields = await createTrustingFields(stub);
    await stub.replaceCertificate();

    await openDetailsAfterTap(app, fields);

    await expect(app.getText('certificate changed')).toBeVisible();
    expect(stub.requests).toEqual([]);
  });

  test('a removed certificate is refused again', async ({ app, stub }) => {
    await openAdvanced(app, await createTrustingFields(stub));
    await app.pressControl('Trusted certificate');
    await app.pressControl('Remove');

    await expect(await saveAndSendFromCar(app)).toContainText('Failed');
  });
});

test.describe('response', () => {
  test('a field picked after a Test shows on the car row and the tile', async ({ app, stub }) => {
    await openAdvanced(app, { url: `${stub.url}/json` });
    await app.pressControl('Response');
    await app.pressControl('Test');
    await app.pressControl('Choose from the response');
    await app.pressControl('door', 'radio');
    await app.pressControl('Done');

    await expect(await saveAndSendFromCar(app)).toContainText('OK 200 · Opening');
    await expect(app.getTile('Lamp on')).toContainText('Opening');
  });

  test('a failure removes the previous value', async ({ app, stub }) => {
    await app.startApp({
      buttons: [createButton({ url: `${stub.url}/json`, responseValuePath: 'door' })],
    });
    await app.getTile('Lamp on').click();
    await expect(app.getTile('Lamp on')).toContainText('Opening');
    await app.enableAirplaneMode();

    await app.getTile('Lamp on').click();

    await expect(app.getTile('Lamp on')).toHaveAccessibleName('Lamp on, GET, No Connection');
  });

  test('a 200 without the expected text is Failed in the car', async ({ app, stub }) => {
    await openAdvanced(app, { url: `${stub.url}/json` });
    await app.pressControl('Response');
    await app.getField('Reply must contain').fill('Closing');
    await app.pressControl('Done');

    await expect(await saveAndSendFromCar(app)).toContainText('Failed');
  });
});

test.describe('redirects', () => {
  test('Details names the target of a redirect that was not followed', async ({ app, stub }) => {
    await openDetailsAfterTap(app, { url: `${stub.url}/redirect?to=/json` });

    await expect(app.getText(`${stub.url}/json`)).toBeVisible();
    expect(stub.requests).toHaveLength(1);
  });

  test('Follow redirects reaches the target from the car', async ({ app, stub }) => {
    await openAdvanced(app, { url: `${stub.url}/redirect?to=/status/204` });
    await app.pressControl('Follow redirects', 'switch');

    await expect(await saveAndSendFromCar(app)).toContainText('OK 204');
  });
});
