import type { Page } from '@playwright/test';

import type { Failures } from '@/dev/failures';

/** Switches simulated failures on or off until the next page load. */
export async function setFailures(page: Page, failures: Partial<Failures>): Promise<void> {
  await page.evaluate((changes) => Object.assign(globalThis.stoptimeFailures, changes), failures);
}
