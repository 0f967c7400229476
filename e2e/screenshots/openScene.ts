import type { Page } from '@playwright/test';

import { setSafeAreaInsets } from '../setSafeAreaInsets';

const STATUS_BAR_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };
const INSETS_BY_WIDTH: Record<number, typeof STATUS_BAR_INSETS> = {
  390: { top: 47, right: 0, bottom: 34, left: 0 },
  844: { top: 0, right: 47, bottom: 21, left: 47 },
  820: { top: 24, right: 0, bottom: 20, left: 0 },
};

/** Opens `url` with the safe-area insets of a typical device of the viewport's size. */
export async function openScene(page: Page, url: string) {
  await setSafeAreaInsets(page, INSETS_BY_WIDTH[page.viewportSize()?.width ?? 0] ?? STATUS_BAR_INSETS);
  await page.goto(url);
}
