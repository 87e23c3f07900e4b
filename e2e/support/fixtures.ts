import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Every test fails on a page error, a console error or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest) => {
    const errors = [];
    const foreignRequests = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on(
      'request',
      (request) => new URL(request.url()).origin !== baseURL && foreignRequests.push(request.url()),
    );

    await runTest(new AppDriver(page));

    expect(errors.filter((message) => !message.includes('Simulated render error'))).toEqual([]);
    expect(foreignRequests).toEqual([]);
  },
});

export { expect };
