import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
/** A release in motion starts a fling in Chromium, which then discards the next tap. */
const PAUSE_BEFORE_RELEASE_MS = 120;

/** Drags one finger from near the right edge of `target`. A negative `deltaX` moves left. */
export async function swipeElement(target: Locator, deltaX: number, deltaY = 0): Promise<void> {
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) throw new Error('target has no bounding box');

  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const start = { x: box.x + box.width - 24, y: box.y + box.height / 2 };
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const point = { x: start.x + (deltaX * step) / STEP_COUNT, y: start.y + (deltaY * step) / STEP_COUNT };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await page.waitForTimeout(PAUSE_BEFORE_RELEASE_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Swipes left across most of a History row, which deletes its game. */
export async function swipeToDelete(row: Locator): Promise<void> {
  const rowWidth = await row.evaluate((element) => element.clientWidth);
  await swipeElement(row, -0.8 * rowWidth);
}

/** Swipes left far enough to show a History row's Delete button. */
export function swipeToReveal(row: Locator): Promise<void> {
  return swipeElement(row, -100);
}
