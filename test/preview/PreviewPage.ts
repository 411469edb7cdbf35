import { readFile } from 'node:fs/promises';

import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

import { seedStorage, type StoredData } from '../seedStorage';

const LONG_PRESS_MS = 700;
const DRAG_STEP_COUNT = 20;
const DRAG_STEP_SEC = 0.01;
const BLANK_PAGE_PATH = '/blank';
const START_TIMEOUT_MS = 100_000;

type ControlRole = 'button' | 'radio' | 'switch' | 'tab';

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drives the preview as a user does. */
export class PreviewPage {
  readonly phone: FrameLocator;
  readonly car: Locator;

  constructor(readonly page: Page) {
    this.phone = page.frameLocator('iframe');
    this.car = page.getByRole('region', { name: 'Car display' });
  }

  /** Writes rows to the database of the preview's storage stand-in. */
  async writeStorageRows(rows: Map<string, string>): Promise<void> {
    await this.page.route(BLANK_PAGE_PATH, (route) => route.fulfill({ contentType: 'text/html' }));
    await this.page.goto(BLANK_PAGE_PATH);
    await this.page.evaluate(
      (entries) =>
        new Promise((resolve) => {
          const request = indexedDB.open('hooktile');
          request.addEventListener('upgradeneeded', () => request.result.createObjectStore('rows'));
          request.addEventListener('success', () => {
            const transaction = request.result.transaction('rows', 'readwrite');
            entries.forEach(([key, text]) => transaction.objectStore('rows').put(text, key));
            transaction.addEventListener('complete', () => resolve(null));
          });
        }),
      [...rows],
    );
  }

  /** Starts the app: on `data` if it is given, and otherwise on whatever is stored. */
  async startApp(data?: StoredData): Promise<void> {
    if (data) {
      await this.writeStorageRows((await seedStorage(data)).rows);
    }
    await this.page.goto('/');
    await this.phone.getByRole('tablist').waitFor({ timeout: START_TIMEOUT_MS });
  }

  getControl(name: string, role: ControlRole = 'button'): Locator {
    // A sheet or dialog follows the screen below it, which may have a control with the same name.
    return this.phone.getByRole(role, { name, exact: true }).last();
  }

  getField(label: string): Locator {
    return this.phone.getByRole('textbox', { name: label, exact: true });
  }

  getTile(label: string): Locator {
    return this.phone.getByRole('button', { name: `${label}, ` });
  }

  getTiles(): Locator {
    return this.phone.getByRole('button', { name: /, (GET|POST|PUT|PATCH|DELETE|HEAD), / });
  }

  getText(text: string | RegExp): Locator {
    return this.phone.getByText(text).filter({ visible: true });
  }

  /** If the control is in a sheet or dialog, this waits until that has closed. */
  async pressControl(name: string, role: ControlRole = 'button'): Promise<void> {
    const control = await this.getControl(name, role).elementHandle();
    const isInOverlay = await control.evaluate(
      (element) => element.closest('[aria-modal]') !== null,
    );
    await control.click();
    if (isInOverlay) {
      await control.waitForElementState('hidden');
    }
  }

  async openMenu(label: string): Promise<void> {
    await this.getTile(label).click({ delay: LONG_PRESS_MS });
  }

  async selectMenuItem(label: string, itemName: string): Promise<void> {
    await this.openMenu(label);
    await this.pressControl(itemName);
  }

  async fillNewButton(label: string, url: string): Promise<void> {
    await this.pressControl('Add button');
    await this.getField('Label').fill(label);
    await this.getField('URL').fill(url);
  }

  /** Lifts a row by its handle and moves the pointer to `targetY`, without releasing it. */
  async startDrag(handleName: string, targetY: number): Promise<void> {
    const handle = this.getControl(handleName);
    await handle.hover();
    const { x, y } = await getCenter(handle);
    await this.page.mouse.down();
    await expect(handle.locator('..')).not.toHaveCSS('box-shadow', 'none');

    // The list reads the direction from the pointer's velocity, which is 0 if a busy machine
    // delays the events. Explicit timestamps make it independent of the load.
    const session = await this.page.context().newCDPSession(this.page);
    const startSec = Date.now() / 1000;
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      await session.send('Input.dispatchMouseEvent', {
        type: 'mouseMoved',
        button: 'left',
        buttons: 1,
        x,
        y: y + ((targetY - y) * step) / DRAG_STEP_COUNT,
        timestamp: startSec + step * DRAG_STEP_SEC,
      });
    }
    await this.page.mouse.move(x, targetY);
  }

  async chooseFile(controlName: string, text: string): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControl(controlName);
    const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await fileChooser).setFiles(file);
  }

  /** Needs the Settings tab. Returns the text of the exported file. */
  async exportBackup(): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.pressControl('Export');
    await this.pressControl('Share');
    return readFile(await (await download).path(), 'utf8');
  }

  async writeClipboard(text: string): Promise<void> {
    await this.page.evaluate((value) => navigator.clipboard.writeText(value), text);
  }

  async enableAirplaneMode(): Promise<void> {
    // A dispatched click also works in a narrow window, which hides the panel.
    await this.page.getByLabel('Airplane mode').dispatchEvent('click');
  }
}
