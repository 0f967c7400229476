import { test as base, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on a console error, a page error or a request to another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    const appOrigin = new URL(String(baseURL)).origin;

    page.on('console', (message) => {
      if (message.type() === 'error')
        violations.push(`Console error: ${message.text()} (${message.location().url})`);
    });
    page.on('pageerror', (error) => violations.push(`Page error: ${error.message}`));
    page.context().on('request', (request) => {
      if (new URL(request.url()).origin !== appOrigin) violations.push(`External request: ${request.url()}`);
    });

    await runTest(page);

    expect(violations).toEqual([]);
  },
});
