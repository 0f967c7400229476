import type { Locator, Page } from '@playwright/test';

/** Long enough for a button to prepare the sheet or screen that it opens. */
const PRESS_DURATION_MS = 80;
const KEY_NAMES: Record<string, string> = { '.': 'Decimal point' };

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click({ delay: PRESS_DURATION_MS });
}

/** Presses each character of `keys` on the open sheet's number pad. */
export function typeKeys(page: Page, keys: string): Promise<void> {
  return clickButtons(page, ...[...keys].map((key) => KEY_NAMES[key] ?? key));
}

export function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function longPressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click({ delay: 700 });
}

export async function enterTeamNames(page: Page, homeName: string, awayName: string): Promise<void> {
  await page.getByLabel('Home team name').fill(homeName);
  await page.getByLabel('Away team name').fill(awayName);
}
