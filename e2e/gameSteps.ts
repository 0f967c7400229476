import type { Page } from '@playwright/test';

import { clickButtons, enterTeamNames, getButton, selectOption } from './controls';
import { expect } from './fixtures';

export const MINUTE_MS = 60_000;
const START_TIME = new Date('2027-01-09T18:15:00-05:00');

/** Stops `Date.now()`, so that only `advanceTime` moves the game clock. Timers and animations still run. */
export function freezeTime(page: Page) {
  return page.clock.setFixedTime(START_TIME);
}

export async function advanceTime(page: Page, durationMs: number) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + durationMs);
}

export async function startGame(page: Page, presetName?: string) {
  await freezeTime(page);
  await page.goto('/');
  await clickButtons(page, 'New game');
  await enterTeamNames(page, 'Hawks', 'Wolves');
  if (presetName) {
    await clickButtons(page, /^League rules/);
    await selectOption(page, presetName);
    await clickButtons(page, 'Done');
  }
  await clickButtons(page, 'Start');
  await expectClock(page, '1st', '20:00');
}

export async function expectClock(page: Page, phase: string, time: string) {
  await expect(page.getByRole('heading', { name: phase, exact: true })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(time);
}

export async function runClock(page: Page, durationMs: number) {
  await clickButtons(page, 'Start clock');
  await expect(getButton(page, 'Stop clock')).toBeVisible();
  await advanceTime(page, durationMs);
}

/** Runs out a 20-minute period from its start, then skips the intermission. */
export async function playPeriod(page: Page, nextPeriodLabel: string) {
  await runClock(page, 20 * MINUTE_MS + 2000);
  await clickButtons(page, `Skip to ${nextPeriodLabel}`);
}

/** Force-closes the app once its writes are saved, and opens it on Home `durationMs` later. */
export async function relaunchApp(page: Page, durationMs: number) {
  await page.evaluate(() => globalThis.stoptimeWaitForWrites());
  const closedAtMs = await page.evaluate(() => Date.now());
  await page.goto('about:blank');
  await page.clock.setFixedTime(closedAtMs + durationMs);
  await page.goto('/');
}
