import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

/** Makes the Escape key act as Android's back button, which react-native-web does not support. */
export function installBrowserBackButton(): void {
  const listeners = new Set<BackListener>();

  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });

  // As on Android, the newest listener runs first and the first to return true ends the dispatch.
  document.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') [...listeners].reverse().some((listener) => listener());
  });
}
