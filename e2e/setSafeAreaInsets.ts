import type { Page } from '@playwright/test';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** Simulates a notch and a home indicator through Chromium's device emulation. Call it before `goto`. */
export async function setSafeAreaInsets(page: Page, insets: EdgeInsets): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
