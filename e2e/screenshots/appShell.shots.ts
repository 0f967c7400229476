import { expect, test } from '../fixtures';
import { captureScene, openScene } from './scenes';

/** The URL, and the heading that shows that the scene has loaded. */
const SCENES: Record<string, [url: string, expectedHeading: string]> = {
  'unknown-route': ['/nowhere', 'Page not found'],
  'missing-game': ['/summary/missing', 'Game not found'],
  'game-load-failed': ['/summary/sample?seed=final&failReads=1', "Couldn't load this game"],
  'database-failed': ['/?failOpen=1', "Couldn't open your games"],
};

for (const [sceneName, [url, expectedHeading]] of Object.entries(SCENES)) {
  test(sceneName, async ({ page }) => {
    await openScene(page, url);
    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
    await captureScene(page, sceneName);
  });
}
