import { expect, test } from '../fixtures';
import { captureScene, openScene } from './scenes';

/** The URL query, and the text that shows that the scene has loaded. */
const SCENES: Record<string, [query: string, expectedText: string]> = {
  'home-first-launch': ['', 'Ready for puck drop'],
  'home-resume': ['seed=power-play,history', 'Recent games'],
  'home-recent-games': ['seed=history', 'Recent games'],
  'home-stopped': ['seed=last-minute', 'Stopped'],
  'home-intermission': ['seed=intermission', 'Intermission'],
  'home-shootout': ['seed=shootout', 'Shootout'],
  'home-crowded': ['seed=crowded,history', 'Recent games'],
  'home-load-failed': ['seed=stopped&failReads=1', "Couldn't load your games"],
};

for (const [sceneName, [query, expectedText]] of Object.entries(SCENES)) {
  test(sceneName, async ({ page }) => {
    await openScene(page, `/?${query}`);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScene(page, sceneName);
  });
}
