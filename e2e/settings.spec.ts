import { expect, test } from './fixtures';
import { setFailures } from './setFailures';

test('the next Setup uses the changed defaults', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^League rules/ }).click();
  await page.getByRole('radio', { name: 'Playoff' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByLabel('Period length', { exact: true }).fill('25');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'New game' }).click();

  await expect(page.getByRole('textbox', { name: 'Overtime length' })).toHaveValue('25');
});

test('an invalid value typed digit by digit leaves the default unchanged', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('textbox', { name: 'Period length' }).selectText();
  await page.keyboard.type('45');
  await expect(page.getByText('Enter whole minutes from 1 to 30.')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(page.getByRole('textbox', { name: 'Period length' })).toHaveValue('20');
});

test('Retry saves a change that was rolled back', async ({ page }) => {
  await page.goto('/settings');
  const hornSwitch = page.getByRole('switch', { name: 'Horn' });
  await expect(hornSwitch).toBeChecked();
  await setFailures(page, { failWrites: true });
  await hornSwitch.click();
  await expect(page.getByText("Couldn't save — try again")).toBeVisible();
  await expect(hornSwitch).toBeChecked();

  await setFailures(page, { failWrites: false });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(hornSwitch).not.toBeChecked();
});
