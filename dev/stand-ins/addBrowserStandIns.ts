import type { Services } from '@/services/types';

import { installBrowserBackButton } from './installBrowserBackButton';
import { showShareDialog } from './showShareDialog';

/** Replaces the device features that a desktop browser lacks or refuses. */
export function addBrowserStandIns(services: Services): Services {
  installBrowserBackButton();
  return {
    ...services,
    shareSheet: { shareText: showShareDialog },
    haptics: { playCue: () => undefined },
    keepAwake: { setActive: () => undefined },
    orientation: { setRotationAllowed: () => undefined },
    horn: {
      ...services.horn,
      play() {
        // A browser rejects audio playback until the user has interacted with the page.
        if (navigator.userActivation.hasBeenActive) services.horn.play();
      },
    },
  };
}
