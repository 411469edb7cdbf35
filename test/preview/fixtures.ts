import { test as baseTest, expect } from '@playwright/test';

import { startStubServer, type StubServer } from '../../dev/stub/startStubServer';
import { PreviewPage } from './PreviewPage';

export const test = baseTest.extend<{ app: PreviewPage; stub: StubServer }>({
  /** Fails the test if the page logs a warning or an error. */
  async app({ page }, provideFixture) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'warning' || message.type() === 'error') {
        problems.push(message.text());
      }
    });
    await provideFixture(new PreviewPage(page));
    expect(problems).toEqual([]);
  },

  // Playwright requires the destructuring pattern, from which it reads a fixture's dependencies.
  async stub({}, provideFixture) {
    const stub = await startStubServer();
    await provideFixture(stub);
    await stub.close();
  },
});

export { expect };
