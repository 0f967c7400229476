import { getLinkingURL, parse } from 'expo-linking';

import type { Failures } from './failures';

export interface LaunchOptions {
  seedName: string | null;
  failures: Failures;
}

/** Reads the query parameters of the page URL, or of the deep link that launched the app on a phone. */
export function readLaunchOptions(): LaunchOptions {
  const launchUrl = getLinkingURL();
  const query = (launchUrl ? parse(launchUrl).queryParams : null) ?? {};

  return {
    seedName: typeof query.seed === 'string' ? query.seed : null,
    failures: {
      failOpen: query.failOpen === '1',
      failReads: query.failReads === '1',
      failWrites: query.failWrites === '1',
      failShare: query.failShare === '1',
      failRender: query.failRender === '1',
      stallReads: query.stallReads === '1',
    },
  };
}
