import { expect, test } from '../fixtures';
import { captureScene, clickButtonsAndWait, openScene } from './scenes';

const SEEDS = [
  'new',
  'power-play',
  'last-minute',
  'intermission',
  'coincidental',
  'consecutive',
  'overtime',
  'shootout',
  'crowded',
];

for (const seed of SEEDS) {
  test(`live game: ${seed}`, async ({ page }) => {
    await openScene(page, `/game/sample?seed=${seed}`);
    await expect(page.getByRole('button', { name: 'Game menu' })).toBeVisible();
    await captureScene(page, `live-${seed}`);
  });
}

test('live game: clock adjustment', async ({ page }) => {
  await openScene(page, '/game/sample?seed=stopped');
  await page.getByRole('button', { name: 'Add 10 seconds' }).click();
  await expect(page.getByText('+10 s', { exact: true })).toBeVisible();
  await captureScene(page, 'live-adjustment');
});

test('live game: failed write', async ({ page }) => {
  await openScene(page, '/game/sample?seed=stopped&failWrites=1');
  await page.getByRole('button', { name: 'Shot for Hawks' }).click();
  await page.getByRole('button', { name: 'Retry' }).click({ trial: true });
  await captureScene(page, 'live-save-failed');
});

test('live game: undo confirmation', async ({ page }) => {
  await openScene(page, '/game/sample?seed=stopped');
  await page.getByRole('button', { name: 'Goal for Hawks' }).click({ delay: 700 });
  await page.getByRole('button', { name: 'Undo goal' }).click({ trial: true });
  await captureScene(page, 'live-undo-goal');
});

test('live game: menu and its confirmations', async ({ page }) => {
  await openScene(page, '/game/sample?seed=stopped');
  for (const [name, sceneName] of [
    ['End period', 'live-end-period'],
    ['End game', 'live-end-game'],
  ] as const) {
    await clickButtonsAndWait(page, 'Game menu');
    await captureScene(page, 'live-menu');
    await page.getByRole('button', { name }).click();
    await page.getByRole('button', { name: 'Cancel' }).click({ trial: true });
    await captureScene(page, sceneName);
    await page.getByRole('button', { name: 'Cancel' }).click();
  }
});
