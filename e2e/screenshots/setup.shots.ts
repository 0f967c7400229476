import type { Page } from '@playwright/test';

import { clickButtons, enterTeamNames } from '../controls';
import { expect, test } from '../fixtures';
import { setFailures } from '../setFailures';
import { captureScene, openScene } from './scenes';

async function enterTeamNamesAndBlur(page: Page, homeName: string, awayName: string) {
  await enterTeamNames(page, homeName, awayName);
  await page.getByLabel('Away team name').blur();
}

test('Game Setup for a first game', async ({ page }) => {
  await openScene(page, '/setup');
  await expect(page.getByLabel('Home team name')).toBeVisible();
  await captureScene(page, 'setup-empty');

  await enterTeamNamesAndBlur(page, 'Hawks', 'Wolves');
  await captureScene(page, 'setup');

  await setFailures(page, { failWrites: true });
  await clickButtons(page, 'Start');
  await page.getByText("Couldn't save — try again").hover();
  await captureScene(page, 'setup-save-failed');
});

test('Game Setup with invalid input', async ({ page }) => {
  await openScene(page, '/setup');
  await page.getByLabel('Period length', { exact: true }).fill('45');
  await page.getByLabel('Home team code').fill('H1');
  await enterTeamNamesAndBlur(page, 'Northern Thunder Hawks A', 'Northern Thunder Hawks A');
  await clickButtons(page, 'Start');
  await expect(page.getByText('Team names must differ.')).toBeVisible();
  await captureScene(page, 'setup-errors');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).hover();
  await captureScene(page, 'setup-leave');
});

test('Game Setup after earlier games', async ({ page }) => {
  await openScene(page, '/setup?seed=stopped,history');
  await page.getByRole('button', { name: 'Use Wolves as away team' }).click();
  await page.getByRole('button', { name: 'Use Hawks as home team' }).click();
  await expect(page.getByRole('button', { name: 'Use North Stars as home team' })).toBeAttached();
  await captureScene(page, 'setup-recent-teams');

  await clickButtons(page, 'Start');
  await page.getByRole('button', { name: 'End it' }).hover();
  await captureScene(page, 'setup-unfinished-game');
});

test('League rules', async ({ page }) => {
  await openScene(page, '/setup');
  await page.getByRole('button', { name: /^League rules/ }).click();
  await page.getByRole('radio', { name: 'Pro', exact: true }).click();
  await captureScene(page, 'league-rules');

  await page.getByLabel('Break before OT length', { exact: true }).scrollIntoViewIfNeeded();
  await captureScene(page, 'league-rules-overtime');

  await page.getByRole('radio', { name: 'Youth' }).click();
  await page.getByLabel('Minor length', { exact: true }).fill('4:00');
  await expect(page.getByText('A minor must be shorter than a major (4:00).')).toBeVisible();
  await captureScene(page, 'league-rules-error');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^League rules, Youth/ }).hover();
  await captureScene(page, 'setup-youth');
});
