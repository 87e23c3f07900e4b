import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './app-driver';

// Chromium itself requests the favicon on each navigation, also when it is offline.
const EXPECTED_ERROR_PATTERN = /Simulated render error|favicon\.ico$/;

/** Every test fails on a page error, a console error or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest) => {
    const errors = [];
    const foreignRequests = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
    );
    page.on(
      'request',
      (request) => new URL(request.url()).origin !== baseURL && foreignRequests.push(request.url()),
    );

    await runTest(new AppDriver(page));

    expect(errors.filter((message) => !EXPECTED_ERROR_PATTERN.test(message))).toEqual([]);
    expect(foreignRequests).toEqual([]);
  },
});

export { expect };
