import type { Page } from '@playwright/test';

import { clickButtons, getButton, selectOption, typeKeys } from './controls';
import { expect, test } from './fixtures';
import { swipeElement } from './swipe';

const DRAG_DISTANCE = 300;

async function setClock(page: Page, keys: string) {
  await clickButtons(page, 'Game menu', 'Edit clock');
  await typeKeys(page, keys);
  await clickButtons(page, 'Set clock');
}

function dragSheetDown(page: Page) {
  return swipeElement(page.getByRole('dialog').getByRole('heading'), 0, DRAG_DISTANCE);
}

test('a number added to a running penalty does not reset it', async ({ page }) => {
  await page.goto('/game/sample?seed=new');
  await clickButtons(page, 'Penalty for Wolves', /^Hooking/);
  await setClock(page, '1930');

  await clickButtons(page, 'Start clock', 'Wolves Hooking, in the box');
  await typeKeys(page, '15');
  await clickButtons(page, 'Save');

  await expect(getButton(page, 'Wolves #15 Hooking, in the box')).toContainText(/1:[012]\d/);
});

test('a goal moved 5 s earlier becomes a power-play goal and releases the minor', async ({ page }) => {
  await page.goto('/game/sample?seed=stopped');
  await setClock(page, '1112');
  await clickButtons(page, 'Goal for Hawks', 'Skip');

  await clickButtons(page, /^Goal 3–1/, '5 s earlier');
  await expect(page.getByText(/becomes a power-play goal and releases #27 Tripping/)).toBeVisible();
  await clickButtons(page, 'Save');

  await expect(getButton(page, /^Goal 3–1.*2nd 11:17/)).toContainText('PP');
});

test('a tying goal at the final horn leads to overtime', async ({ page }) => {
  await page.goto('/summary/sample?seed=final');
  await clickButtons(page, 'Add missed event');
  await selectOption(page, 'Wolves');
  await clickButtons(page, 'Add goal');

  await expect(page.getByRole('alertdialog')).toContainText('ties the game 2–2 and reopens it for overtime');
  await clickButtons(page, 'Add goal', 'Skip to OT');

  await expect(page.getByRole('timer')).toHaveText('5:00');
});

test('a time later than the clock is refused and changes nothing', async ({ page }) => {
  await page.goto('/game/sample?seed=stopped');
  await clickButtons(page, /^Goal 2–1/, /^Time/);
  await typeKeys(page, '1000');
  await clickButtons(page, 'Save');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('10:00 is later than the clock');
  await clickButtons(page, 'Cancel', 'Discard');
  await expect(getButton(page, /^Goal 2–1.*2nd 15:02/)).toBeVisible();
});

test('the clock can be stopped from the editor', async ({ page }) => {
  await page.goto('/game/sample?seed=power-play');
  await clickButtons(page, /^Wolves #27 Tripping/, 'Stop clock', 'Cancel');

  await expect(page.getByText('Stopped · tap to start')).toBeVisible();
});

test('a double tap on an infraction adds one penalty', async ({ page }) => {
  await page.goto('/game/sample?seed=new');
  await clickButtons(page, 'Penalty for Wolves');

  await getButton(page, /^Hooking/).dblclick();

  await expect(page.getByLabel('Wolves penalty minutes: 2')).toBeVisible();
});

/** Opens the picker with timers paused. Returns the centre of the Shot button that an infraction now covers. */
async function openPickerOverShot(page: Page) {
  await page.clock.install();
  await page.goto('/game/sample?seed=new');
  const box = (await getButton(page, 'Shot for Wolves').boundingBox())!;
  await clickButtons(page, 'Penalty for Wolves', '4');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test('the second tap of a double tap on an infraction does not reach the button behind it', async ({
  page,
}) => {
  const { x, y } = await openPickerOverShot(page);

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();

  await expect(page.getByLabel('Wolves penalty minutes: 2')).toBeVisible();
  await expect(page.getByLabel('Wolves shots: 0')).toBeVisible();
});

test('a tap on the clock works right after the picker closes', async ({ page }) => {
  const { x, y } = await openPickerOverShot(page);

  await page.touchscreen.tap(x, y);
  await getButton(page, 'Start clock').tap({ force: true });
  await page.clock.resume();

  await expect(getButton(page, 'Stop clock')).toBeVisible();
});

test('dragging Goal entry away keeps the typed scorer', async ({ page }) => {
  await page.goto('/game/sample?seed=new');
  await clickButtons(page, 'Goal for Hawks');
  await typeKeys(page, '19');

  await dragSheetDown(page);

  await expect(getButton(page, /^Goal 1–0, HAW #19/)).toBeVisible();
});

test('dragging the editor away asks first and keeps the draft in view', async ({ page }) => {
  await page.goto('/game/sample?seed=stopped');
  await clickButtons(page, /^Wolves #27 Tripping/);
  await typeKeys(page, '72');

  await dragSheetDown(page);
  await clickButtons(page, 'Keep editing');

  await expect(getButton(page, 'Player, 72')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('the number pad stays in position while a clock time is typed', async ({ page }) => {
  await page.goto('/game/sample?seed=stopped');
  await clickButtons(page, 'Game menu', 'Edit clock', '1');
  const expectedBox = await page.getByRole('dialog').boundingBox();

  await typeKeys(page, '959');

  expect(await page.getByRole('dialog').boundingBox()).toEqual(expectedBox);
});

test('a press that slides off Penalty opens nothing and blocks no later tap', async ({ page }) => {
  await page.goto('/game/sample?seed=new');
  await getButton(page, 'Penalty for Wolves').hover();
  await page.mouse.down();
  await expect(page.getByText('Tripping')).toBeAttached();

  await page.mouse.move(195, 20);
  await page.mouse.up();
  await clickButtons(page, 'Shot for Hawks');

  await expect(page.getByLabel('Hawks shots: 1')).toBeVisible();
  await expect(page.getByText('Tripping')).not.toBeAttached();
});
