import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { captureScene, openScene } from './scenes';

const SEEDS = {
  'summary-regulation': 'final',
  'summary-overtime': 'final-overtime',
  'summary-shootout': 'final-shootout',
  'summary-playoff': 'final-playoff',
  'summary-youth': 'final-youth',
  'summary-crowded': 'final-crowded',
};

async function openSummary(page: Page, query: string) {
  await openScene(page, `/summary/sample?seed=${query}`);
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
}

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

for (const [sceneName, seed] of Object.entries(SEEDS)) {
  test(sceneName, async ({ page }) => {
    await openSummary(page, seed);
    await captureScene(page, sceneName);
    await scrollToHeading(page, 'Goals');
    await captureScene(page, `${sceneName}-goals`);
  });
}

test('summary-other-entries', async ({ page }) => {
  await openSummary(page, 'final-crowded');
  await page.getByRole('button', { name: /^Shots without a goal/ }).tap();
  await scrollToHeading(page, 'Penalties');
  await captureScene(page, 'summary-penalties');
  await scrollToHeading(page, 'Other entries');
  await captureScene(page, 'summary-other-entries');
});

test('summary-undo-winning-goal', async ({ page }) => {
  await openSummary(page, 'final-overtime');
  await page.getByRole('button', { name: 'Undo winning goal' }).tap();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScene(page, 'summary-undo-winning-goal');
});

test('summary-ended-early', async ({ page }) => {
  await openScene(page, '/game/sample?seed=new');
  await page.getByRole('button', { name: 'Game menu' }).tap();
  await page.getByRole('button', { name: /^End game/ }).tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'End game' }).tap();
  await expect(page.getByText(/Ended early/)).toBeVisible();
  await captureScene(page, 'summary-ended-early');
});

test('summary-share-failed', async ({ page }) => {
  await openSummary(page, 'final&failShare=1');
  await page.getByRole('button', { name: 'Share' }).tap();
  await expect(page.getByText("Couldn't share — try again")).toBeVisible();
  await captureScene(page, 'summary-share-failed');
});
