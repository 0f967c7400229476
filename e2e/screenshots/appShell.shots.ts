import { test as baseTest } from '@playwright/test';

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

const LOADING_URLS = { home: '/?', history: '/history?', summary: '/summary/sample?seed=final&' };

for (const [screenName, url] of Object.entries(LOADING_URLS)) {
  test(`${screenName} loading`, async ({ page }) => {
    await openScene(page, `${url}stallReads=1`);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await captureScene(page, `${screenName}-loading`);
  });
}

// React logs the error that the boundary catches, which the usual fixture would reject.
baseTest('render-error', async ({ page }) => {
  await openScene(page, '/game/sample?seed=new&failRender=1');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScene(page, 'render-error');
});
