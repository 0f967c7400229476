import { expect, test } from '../fixtures';
import { setFailures } from '../setFailures';
import { captureScene, openScene } from './scenes';

test('Settings', async ({ page }) => {
  await openScene(page, '/settings');
  await expect(page.getByRole('switch', { name: 'Horn' })).toBeChecked();
  await captureScene(page, 'settings');

  await page.getByLabel('Period length', { exact: true }).fill('45');
  await expect(page.getByText('Enter whole minutes from 1 to 30.')).toBeVisible();
  await captureScene(page, 'settings-error');

  await setFailures(page, { failWrites: true });
  await page.getByRole('switch', { name: 'Horn' }).click();
  await page.getByText("Couldn't save — try again").hover();
  await captureScene(page, 'settings-save-failed');
});
