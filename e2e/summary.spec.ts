import { clickButtons, getButton, selectOption, typeKeys } from './controls';
import { expect, test } from './fixtures';

test('Share opens the text, and closing it leaves Summary as it was', async ({ page }) => {
  await page.goto('/summary/sample?seed=final-overtime');

  await clickButtons(page, 'Share');
  await expect(page.getByRole('dialog', { name: 'Share' })).toContainText('Hawks 2–3 Wolves');
  await clickButtons(page, 'Close');

  await expect(page.getByText('Final · OT')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a failed share is reported', async ({ page }) => {
  await page.goto('/summary/sample?seed=final&failShare=1');

  await clickButtons(page, 'Share');

  await expect(page.getByText("Couldn't share — try again")).toBeVisible();
});

test('a game deleted from Summary returns to Home with Undo', async ({ page }) => {
  await page.goto('/?seed=final');
  await clickButtons(page, /^Hawks 2, Wolves 1/, 'Delete game');
  await expect(page.getByText('Ready for puck drop')).toBeVisible();

  await clickButtons(page, 'Undo', /^Hawks 2, Wolves 1/);

  await expect(page.getByText('Hawks #19')).toBeVisible();
});

test('the scorer of the overtime winner is added and saved', async ({ page }) => {
  await page.goto('/summary/sample?seed=final-overtime');
  await clickButtons(page, 'Add scorer');
  await typeKeys(page, '17');
  await clickButtons(page, 'Done');
  await expect(getButton(page, 'Add scorer')).toBeHidden();

  await clickButtons(page, 'Back', /^Hawks 2, Wolves 3/);
  await page.reload();

  await expect(page.getByText('Wolves #17')).toBeVisible();
});

test('a reopened game ends again, and Back then leads to History', async ({ page }) => {
  await page.goto('/history?seed=final-overtime');
  await clickButtons(page, /^Hawks 2, Wolves 3/, 'Undo winning goal');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Undo winning goal' }).click();

  await clickButtons(page, 'Goal for Hawks');
  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
  await clickButtons(page, 'Back');

  await expect(page).toHaveURL(/\/history/);
  await expect(getButton(page, /^Hawks 3, Wolves 2, OT/)).toBeVisible();
});

test('a game whose clock ran out reopens with the time put back', async ({ page }) => {
  await page.goto('/summary/sample?seed=final');

  await clickButtons(page, 'Reopen game', 'Put time back');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Reopen game' }).click();

  await expect(page).toHaveURL(/\/game\/sample/);
  await expect(getButton(page, 'Start clock')).toContainText('10.0');
});

test('a missed shot is added after the final', async ({ page }) => {
  await page.goto('/summary/sample?seed=final');

  await clickButtons(page, 'Add missed event');
  await selectOption(page, 'Shot');
  await selectOption(page, 'Wolves');
  await clickButtons(page, 'Add shot');

  await expect(page.getByLabel('Shots: Hawks 18, Wolves 15')).toBeVisible();
});

test('a penalty opens its editor', async ({ page }) => {
  await page.goto('/summary/sample?seed=final');

  await clickButtons(page, /^Wolves #12, Holding/);

  await expect(page.getByRole('heading', { name: 'Wolves penalty' })).toBeVisible();
});
