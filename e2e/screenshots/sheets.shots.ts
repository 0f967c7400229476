import type { Page } from '@playwright/test';

import { selectOption, typeKeys } from '../controls';
import { test } from '../fixtures';
import { ANIMATION_DURATION_MS, captureScene, clickButtonsAndWait, openScene } from './scenes';

async function openGame(page: Page, seed: string) {
  await openScene(page, `/${seed.startsWith('final') ? 'summary' : 'game'}/sample?seed=${seed}`);
}

async function captureSheet(page: Page, sceneName: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await captureScene(page, `sheet-${sceneName}`);
}

test('penalty picker', async ({ page }) => {
  await openGame(page, 'stopped');
  await clickButtonsAndWait(page, 'Penalty for Wolves');
  await typeKeys(page, '27');
  await captureSheet(page, 'penalty');
  await selectOption(page, 'Major 5');
  await clickButtonsAndWait(page, 'More infractions');
  await captureSheet(page, 'penalty-more');
});

test('goal entry', async ({ page }) => {
  await openGame(page, 'stopped');
  await clickButtonsAndWait(page, 'Goal for Hawks');
  await typeKeys(page, '198');
  await captureSheet(page, 'goal');
  await clickButtonsAndWait(page, /^Second assist/, '8');
  await captureSheet(page, 'goal-error');
});

test('edit clock', async ({ page }) => {
  await openGame(page, 'stopped');
  await clickButtonsAndWait(page, 'Game menu', 'Edit clock');
  await typeKeys(page, '1241');
  await captureSheet(page, 'clock');
  await typeKeys(page, '1530');
  await captureSheet(page, 'clock-moves');
  await typeKeys(page, '2500');
  await captureSheet(page, 'clock-error');
});

test('restore clock', async ({ page }) => {
  await openGame(page, 'intermission');
  await clickButtonsAndWait(page, 'Back to 1st');
  await captureSheet(page, 'restore');
});

test('penalty editor', async ({ page }) => {
  await openGame(page, 'consecutive');
  await clickButtonsAndWait(page, /^Wolves #8 .*in the box/);
  await captureSheet(page, 'editor-penalty');
  await clickButtonsAndWait(page, /^Infraction/);
  await captureSheet(page, 'editor-infraction');
  await clickButtonsAndWait(page, /^Fighting/);
  await clickButtonsAndWait(page, 'Cancel');
  await captureSheet(page, 'editor-discard');
});

test('coincidental penalty editor', async ({ page }) => {
  await openGame(page, 'coincidental');
  await clickButtonsAndWait(page, /^Wolves #8 .*in the box/);
  await selectOption(page, 'Substitute');
  await captureSheet(page, 'editor-coincidental');
});

test('goal editor', async ({ page }) => {
  await openGame(page, 'stopped');
  await clickButtonsAndWait(page, /^Goal 2–1/, '5 s later', '5 s later', '5 s later');
  await captureSheet(page, 'editor-goal');
  await typeKeys(page, '1000');
  await captureSheet(page, 'editor-error');
});

test('undone shot editor', async ({ page }) => {
  await openGame(page, 'stopped');
  await clickButtonsAndWait(page, /^Shot, WOL.*undone/);
  await captureSheet(page, 'editor-undone');
});

test('missed event', async ({ page }) => {
  await openGame(page, 'final');
  await clickButtonsAndWait(page, 'Add missed event');
  await selectOption(page, 'Wolves');
  await captureSheet(page, 'missed-goal');
  await clickButtonsAndWait(page, 'Add goal');
  await captureSheet(page, 'missed-outcome');
});

test('missed penalty with youth lengths', async ({ page }) => {
  await openGame(page, 'final-youth');
  await clickButtonsAndWait(page, 'Add missed event');
  await selectOption(page, 'Penalty');
  await captureSheet(page, 'missed-youth');
  await clickButtonsAndWait(page, /^Infraction/);
  await captureSheet(page, 'infraction-youth');
});

test('24-character names', async ({ page }) => {
  await openGame(page, 'crowded');
  await clickButtonsAndWait(page, /^Penalty for Saint/);
  await captureSheet(page, 'crowded-penalty');
  await clickButtonsAndWait(page, 'Close', /^Goal for Northern/);
  await captureSheet(page, 'crowded-goal');
  await clickButtonsAndWait(page, 'Skip', /^Northern .*#44/);
  await captureSheet(page, 'crowded-editor');
});
