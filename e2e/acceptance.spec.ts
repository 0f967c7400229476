import type { Page } from '@playwright/test';

import { clickButtons, enterTeamNames, getButton, longPressButton } from './controls';
import { expect, test } from './fixtures';
import {
  advanceTime,
  expectClock,
  freezeTime,
  MINUTE_MS,
  relaunchApp,
  runClock,
  startGame,
} from './gameSteps';
import { swipeToDelete } from './swipe';

async function startPowerPlay(page: Page) {
  await startGame(page);
  await clickButtons(page, 'Start clock', 'Penalty for Wolves', /^Tripping/);
}

async function openSample(page: Page, seed: string) {
  await freezeTime(page);
  await page.goto(`/game/sample?seed=${seed}`);
}

test('1. Empty start', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'New game')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(3);

  await clickButtons(page, 'History');

  await expect(page.getByText('No games yet')).toBeVisible();
});

test('2. Setup validation', async ({ page }) => {
  await page.goto('/setup');
  await enterTeamNames(page, 'Hawks', 'Hawks');

  await clickButtons(page, 'Start');

  await expect(page.getByText(/names must differ/i)).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('Ready for puck drop')).toBeVisible();
});

test('3. Clock start and stop', async ({ page }) => {
  await startGame(page);

  await runClock(page, 5000);
  await clickButtons(page, 'Stop clock');

  await expect(getButton(page, 'Start clock')).toContainText('19:55');
});

test('4. Clock adjust clamp', async ({ page }) => {
  await startGame(page);
  await runClock(page, 5000);
  await clickButtons(page, 'Stop clock');
  await expectClock(page, '1st', '19:55');

  await clickButtons(page, 'Add 10 seconds');

  await expectClock(page, '1st', '20:00');
});

test('5. Penalty countdown', async ({ page }) => {
  await startPowerPlay(page);
  await expect(getButton(page, 'Wolves Tripping, in the box')).toContainText('2:00');

  await advanceTime(page, 3000);

  await expect(getButton(page, 'Wolves Tripping, in the box')).toContainText('1:57');
  await expect(page.getByText('5v4')).toHaveCount(2);
  await expect(page.getByRole('group', { name: 'Home team' })).toContainText('Power play 1:57');
  await expect(page.getByLabel('Wolves penalty minutes: 2')).toBeVisible();
});

test('6. Power-play release', async ({ page }) => {
  await startPowerPlay(page);
  await advanceTime(page, 40_000);
  await expect(getButton(page, /in the box/)).toContainText('1:20');

  await clickButtons(page, 'Goal for Hawks', 'Skip');

  await expect(getButton(page, /^Goal 1–0/)).toContainText('PP');
  await expect(page.getByText('Box empty')).toHaveCount(2);
  await expect(page.getByText('5v5')).toHaveCount(2);
});

test('7. Undo', async ({ page }) => {
  await startGame(page);
  await clickButtons(page, 'Shot for Hawks', 'Shot for Hawks', 'Goal for Hawks', 'Skip');

  await longPressButton(page, 'Shot for Hawks');
  await clickButtons(page, 'Undo shot');

  await expect(page.getByLabel('Hawks shots: 2')).toBeVisible();
  await expect(page.getByLabel('Hawks score: 1')).toBeVisible();
  await expect(getButton(page, /^Shot, .*undone$/)).toContainText('Undone');
});

test('8. Tied regulation leads to OT', async ({ page }) => {
  await openSample(page, 'last-minute');

  await runClock(page, 42_700);
  await expectClock(page, 'INT', '15:00');
  await advanceTime(page, 15 * MINUTE_MS);

  await expectClock(page, 'OT', '5:00');
});

test('9. OT goal ends game', async ({ page }) => {
  await openSample(page, 'overtime');

  await clickButtons(page, 'Start clock', 'Goal for Wolves');

  await expect(page.getByText('Final · OT')).toBeVisible();
  await expect(page.getByLabel('Hawks 2, Wolves 3', { exact: true })).toHaveText('2 – 3');
});

test('10. Summary math', async ({ page }) => {
  await startGame(page);
  await clickButtons(page, 'Goal for Hawks', 'Skip', 'Goal for Hawks', 'Skip');
  await getButton(page, 'Shot for Hawks').click({ clickCount: 23 });

  await clickButtons(page, 'Game menu', 'End game');
  await page.getByRole('alertdialog').getByRole('button', { name: 'End game' }).click();

  await expect(page.getByLabel('Shooting: Hawks 8.0%, Wolves —')).toBeVisible();
});

test('11. Resume after kill', async ({ page }) => {
  await startGame(page);
  await runClock(page, 8 * MINUTE_MS);
  await expectClock(page, '1st', '12:00');

  await relaunchApp(page, 30_000);
  await expect(page.getByText('11:30')).toBeVisible();
  await clickButtons(page, 'Resume game');

  await expect(getButton(page, 'Stop clock')).toContainText('11:30');
});

test('12. Offline and delete', async ({ page, context }) => {
  await page.goto('/history?seed=final');
  const row = getButton(page, /^Hawks 2, Wolves 1/);
  await row.waitFor();
  // A browser fetches the fonts and the horn late, whereas a phone has them in the bundle.
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await row.click();
  await clickButtons(page, 'Share');
  await expect(page.getByRole('dialog')).toContainText('Hawks');
  await page.getByRole('dialog').getByRole('button').click();

  await clickButtons(page, 'Back');
  await swipeToDelete(row);
  await expect(page.getByText('No games yet')).toBeVisible();
  await clickButtons(page, 'Undo');
  await expect(row).toBeVisible();
});
