import { getButton } from './controls';
import { expect, test } from './fixtures';
import { setFailures } from './setFailures';
import { swipeElement, swipeToDelete, swipeToReveal } from './swipe';

const NEWEST_GAME = /^Hawks 5, North Stars 1/;
const SECOND_GAME = /^Hawks 1, Ice Bears 2/;

test('a full swipe deletes a game for good', async ({ page }) => {
  await page.goto('/history?seed=history');

  await swipeToDelete(getButton(page, NEWEST_GAME));
  await expect(page.getByText('Game deleted')).toBeVisible();
  await expect(page).toHaveURL(/\/history/);
  await page.reload();

  await expect(getButton(page, SECOND_GAME)).toBeVisible();
  await expect(getButton(page, NEWEST_GAME)).toBeHidden();
});

test('Undo restores two games that were swiped away in a row', async ({ page }) => {
  await page.goto('/history?seed=history');
  await swipeToDelete(getButton(page, NEWEST_GAME));
  await expect(page.getByText('Game deleted')).toBeVisible();
  await swipeToDelete(getButton(page, SECOND_GAME));
  await expect(page.getByText('2 games deleted')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(getButton(page, NEWEST_GAME)).toBeVisible();
  await expect(getButton(page, SECOND_GAME)).toBeVisible();
});

test('a partial swipe shows a Delete button that deletes', async ({ page }) => {
  await page.goto('/history?seed=history');
  await swipeToReveal(getButton(page, NEWEST_GAME));

  await getButton(page, 'Delete').tap();

  await expect(page.getByText('Game deleted')).toBeVisible();
  await expect(getButton(page, NEWEST_GAME)).toBeHidden();
});

test('a tap on a swiped row closes it without opening the game', async ({ page }) => {
  await page.goto('/history?seed=history');
  await swipeToReveal(getButton(page, NEWEST_GAME));
  await expect(getButton(page, 'Delete')).toBeVisible();

  await getButton(page, NEWEST_GAME).tap();

  await expect(getButton(page, 'Delete')).toBeHidden();
  await expect(page).toHaveURL(/\/history/);
});

test('the release of a mouse swipe does not open the game', async ({ page }) => {
  await page.goto('/history?seed=history');
  const row = getButton(page, NEWEST_GAME);

  await row.dragTo(row, { sourcePosition: { x: 300, y: 50 }, targetPosition: { x: 180, y: 50 }, steps: 10 });

  await expect(getButton(page, 'Delete')).toBeVisible();
  await expect(page).toHaveURL(/\/history/);
});

test('a vertical swipe on a row scrolls the list', async ({ page }) => {
  await page.goto('/history?seed=history');

  await swipeElement(page.getByRole('button', { name: /^Hawks \d/ }).nth(4), 0, -400);

  await expect(getButton(page, NEWEST_GAME)).not.toBeInViewport();
});

test('a swiped row returns when the write fails, and Retry deletes it', async ({ page }) => {
  await page.goto('/history?seed=history&failWrites=1');
  await swipeToDelete(getButton(page, NEWEST_GAME));
  await expect(page.getByText("Couldn't save — try again")).toBeVisible();
  await expect(getButton(page, NEWEST_GAME)).toBeInViewport({ ratio: 1 });
  await setFailures(page, { failWrites: false });

  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByText('Game deleted')).toBeVisible();
  await expect(getButton(page, NEWEST_GAME)).toBeHidden();
});

test('a long history pages to its oldest game without rendering every row', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-09T18:00:00Z');
  await page.goto('/history?seed=long-history');
  await getButton(page, NEWEST_GAME).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Wed 25 Dec · 1:00 PM')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });

  expect(await page.getByRole('button', { name: /^Hawks \d/ }).count()).toBeLessThan(120);
});
