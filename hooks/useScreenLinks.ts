import { router, useNavigation } from 'expo-router';
import { CommonActions, type ParamListBase, type StackNavigationState } from 'expo-router/react-navigation';

import type { OpeningPressProps } from './usePressPreparation';
import { useStableCallback } from './useStableCallback';

/** Returns the props of a control that opens `path`. The screen mounts while the finger is down. */
export type ScreenLinkFactory = (path: string) => OpeningPressProps;

export function useScreenLinks(): ScreenLinkFactory {
  const navigation = useNavigation();

  // `router.replace` reuses a prefetched screen together with its old `id`, so none may outlive its press.
  const discardPrefetchedScreens = useStableCallback(() => {
    const state = navigation.getState() as StackNavigationState<ParamListBase>;
    if (state.preloadedRoutes.length === 0) return;
    const nextState: typeof state = { ...state, preloadedRoutes: [] };
    navigation.dispatch(CommonActions.reset(nextState));
  });

  return (path) => ({
    onPress: () => router.navigate(path),
    onPrepare: () => {
      router.prefetch(path);
      return discardPrefetchedScreens;
    },
  });
}
