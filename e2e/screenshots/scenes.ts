import { test, type Page } from '@playwright/test';

import { getButton } from '../controls';

/** Longer than a sheet's open animation, its double-tap guard and a key's pressed state. */
export const ANIMATION_DURATION_MS = 500;
const STATUS_BAR_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };
const INSETS_BY_WIDTH: Record<number, typeof STATUS_BAR_INSETS> = {
  390: { top: 47, right: 0, bottom: 34, left: 0 },
  844: { top: 0, right: 47, bottom: 21, left: 47 },
  820: { top: 24, right: 0, bottom: 20, left: 0 },
};

/** Opens `url` with the safe-area insets of a typical device of the viewport's size. */
export async function openScene(page: Page, url: string) {
  const insets = INSETS_BY_WIDTH[page.viewportSize()?.width ?? 0] ?? STATUS_BAR_INSETS;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(url);
}

/** Waits after each click: Playwright scrolls the page when it retries a click on a sheet that is opening. */
export async function clickButtonsAndWait(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await getButton(page, name).click();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }
}

/** Writes screenshots/<width>x<height>/<sceneName>.png. */
export async function captureScene(page: Page, sceneName: string): Promise<void> {
  const sizeName = test.info().project.name.replace('screenshots-', '');
  await page.evaluate(() => document.fonts.ready);
  // Deferred content renders before the page goes idle.
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })));
  await page.screenshot({ path: `screenshots/${sizeName}/${sceneName}.png`, animations: 'disabled' });
}
