import { type Page, test } from '@playwright/test';

/** Writes screenshots/<width>x<height>/<sceneName>.png. */
export async function captureScene(page: Page, sceneName: string): Promise<void> {
  const sizeName = test.info().project.name.replace('screenshots-', '');
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `screenshots/${sizeName}/${sceneName}.png`, animations: 'disabled' });
}
