import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { swipeToDelete, swipeToReveal } from '../swipe';
import { captureScene, openScene } from './scenes';

const SETTLE_DURATION_MS = 400;

function getRow(page: Page, index: number) {
  return page.getByRole('button', { name: /^Hawks \d/ }).nth(index);
}

test('history', async ({ page }) => {
  await openScene(page, '/history?seed=final-crowded,history');
  await expect(getRow(page, 0)).toBeVisible();
  await captureScene(page, 'history');
});

test('history-swipe-and-undo', async ({ page }) => {
  await openScene(page, '/history?seed=history');
  await swipeToDelete(getRow(page, 0));
  await expect(page.getByText('Game deleted')).toBeVisible();
  await swipeToReveal(getRow(page, 1));
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await captureScene(page, 'history-swipe-and-undo');
});

test('history-save-failed', async ({ page }) => {
  await openScene(page, '/history?seed=history&failWrites=1');
  await swipeToDelete(getRow(page, 0));
  await expect(page.getByText("Couldn't save — try again")).toBeVisible();
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await captureScene(page, 'history-save-failed');
});

test('history-empty', async ({ page }) => {
  await openScene(page, '/history');
  await expect(page.getByText('No games yet')).toBeVisible();
  await captureScene(page, 'history-empty');
});

test('history-load-failed', async ({ page }) => {
  await openScene(page, '/history?seed=history&failReads=1');
  await expect(page.getByRole('heading', { name: "Couldn't load your games" })).toBeVisible();
  await captureScene(page, 'history-load-failed');
});
