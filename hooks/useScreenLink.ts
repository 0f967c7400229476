import { router, useNavigation } from 'expo-router';
import { CommonActions, type ParamListBase, type StackNavigationState } from 'expo-router/react-navigation';

import type { OpeningPressProps } from './usePressPreparation';

/** The props of a control that opens `path`. The screen mounts while the finger is down. */
export function useScreenLink(path: string): OpeningPressProps {
  const navigation = useNavigation();

  // `router.replace` reuses a prefetched screen together with its old `id`, so none may outlive its press.
  function discardPrefetchedScreen(): void {
    const state = navigation.getState() as StackNavigationState<ParamListBase>;
    if (state.preloadedRoutes.length === 0) return;
    const nextState: typeof state = { ...state, preloadedRoutes: [] };
    navigation.dispatch(CommonActions.reset(nextState));
  }

  return {
    onPress: () => router.navigate(path),
    onPrepare: () => {
      router.prefetch(path);
      return discardPrefetchedScreen;
    },
  };
}
