import { clickButtons, getButton, typeKeys } from './controls';
import { expect, test } from './fixtures';
import {
  advanceTime,
  expectClock,
  MINUTE_MS,
  playPeriod,
  relaunchApp,
  runClock,
  startGame,
} from './gameSteps';

test('a game goes into overtime through a force-close in play and another in an intermission', async ({
  page,
}) => {
  await startGame(page);
  await runClock(page, 5 * MINUTE_MS);
  await clickButtons(page, 'Shot for Wolves', 'Penalty for Wolves');
  await typeKeys(page, '27');
  await clickButtons(page, /^Hooking/);

  await relaunchApp(page, MINUTE_MS);
  await clickButtons(page, 'Resume game');
  await expectClock(page, '1st', '14:00');
  await expect(getButton(page, 'Wolves #27 Hooking, in the box')).toContainText('1:00');
  await clickButtons(page, 'Goal for Hawks');
  await typeKeys(page, '19');
  await clickButtons(page, 'Done');
  await advanceTime(page, 15 * MINUTE_MS);
  await expectClock(page, 'INT', '14:00');

  await relaunchApp(page, 4 * MINUTE_MS);
  await clickButtons(page, 'Resume game');
  await expectClock(page, 'INT', '10:00');
  await advanceTime(page, 10 * MINUTE_MS);
  await expectClock(page, '2nd', '20:00');
  await clickButtons(page, 'Goal for Wolves', 'Skip');
  await playPeriod(page, '3rd');
  await playPeriod(page, 'OT');
  await runClock(page, MINUTE_MS);
  await clickButtons(page, 'Goal for Wolves');

  await expect(page.getByText('Final · OT')).toBeVisible();
  await expect(page.getByLabel('Goals: Hawks 1, Wolves 2', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Power-play goals: Hawks 1, Wolves 0')).toBeVisible();
  await clickButtons(page, 'Back');
  await expect(getButton(page, /^Hawks 1, Wolves 2, OT/)).toBeVisible();
});

test('a fight stays 5v5', async ({ page }) => {
  await startGame(page);

  await clickButtons(
    page,
    'Penalty for Hawks',
    /^Fighting, 5/,
    'Penalty for Wolves',
    /^Fighting, 5/,
    'Substitute · 5v5',
  );

  await expect(page.getByText('5v5')).toHaveCount(2);
  await expect(getButton(page, 'Wolves Fighting, in the box')).toContainText('5:00');
});

test('a youth minor of 1:30 carries over into the 2nd', async ({ page }) => {
  await startGame(page, 'Youth');
  await runClock(page, 19.5 * MINUTE_MS);

  await clickButtons(page, 'Penalty for Wolves', /^Tripping/);
  await advanceTime(page, 20 * MINUTE_MS);

  await expectClock(page, '2nd', '20:00');
  await expect(getButton(page, /in the box/)).toContainText('1:00');
});

test('a shootout survives a force-close and is decided in sudden death', async ({ page }) => {
  await startGame(page, 'Pro');
  for (const label of ['2nd', '3rd', 'OT']) await playPeriod(page, label);
  await runClock(page, 5 * MINUTE_MS);
  await expect(page.getByText('Either team starts')).toBeVisible();
  await clickButtons(page, 'Goal for Wolves', 'Goal for Hawks', 'Miss for Wolves');

  await relaunchApp(page, MINUTE_MS);
  await clickButtons(page, 'Resume game', 'Miss for Hawks', 'Miss for Wolves', 'Miss for Hawks');
  await expect(page.getByText(/^Sudden death/)).toBeVisible();
  await clickButtons(page, 'Miss for Wolves', 'Goal for Hawks');

  await expect(page.getByText('Final · Shootout')).toBeVisible();
  await expect(page.getByLabel('Hawks 1, Wolves 0', { exact: true })).toBeVisible();
});

test('a goal in 2OT ends a playoff game', async ({ page }) => {
  await startGame(page, 'Playoff');
  for (const label of ['2nd', '3rd', 'OT', '2OT']) await playPeriod(page, label);

  await runClock(page, MINUTE_MS);
  await clickButtons(page, 'Goal for Hawks');

  await expect(page.getByText('Final · 2OT')).toBeVisible();
});

test('a burst of 50 taps over the clock, ±10 and both Shot buttons loses none', async ({ page }) => {
  await startGame(page);
  const names = [
    /^(Start|Stop) clock$/,
    'Shot for Hawks',
    'Subtract 10 seconds',
    'Shot for Wolves',
    'Shot for Hawks',
  ];
  const boxes = await Promise.all(names.map((name) => getButton(page, name).boundingBox()));

  for (let round = 0; round < 10; round += 1) {
    for (const box of boxes) await page.touchscreen.tap(box!.x + box!.width / 2, box!.y + box!.height / 2);
  }
  await relaunchApp(page, 0);
  await clickButtons(page, 'Resume game');

  await expect(getButton(page, 'Start clock')).toContainText('18:20');
  await expect(page.getByLabel('Hawks shots: 20')).toBeVisible();
  await expect(page.getByLabel('Wolves shots: 10')).toBeVisible();
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 844, height: 390 },
]) {
  test(`penalties and the banner move no control at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await startGame(page);
    const names = ['Start clock', 'Add 10 seconds', 'Goal for Hawks', 'Penalty for Wolves'];
    const measureControls = () => Promise.all(names.map((name) => getButton(page, name).boundingBox()));
    const expectedBoxes = await measureControls();

    for (const team of ['Wolves', 'Wolves', 'Wolves', 'Hawks'])
      await clickButtons(page, `Penalty for ${team}`, /^Tripping, 2/);
    await expect(getButton(page, /^Substitute/)).toBeInViewport({ ratio: 1 });

    expect(await measureControls()).toEqual(expectedBoxes);
  });
}
