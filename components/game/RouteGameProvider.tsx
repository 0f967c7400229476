import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { navigateBack, navigateHome } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { GameContext } from '@/contexts/GameContext';
import { useServices } from '@/contexts/ServicesContext';

interface RouteGameProviderProps {
  /** The header's title while there is no game to show. */
  title: string;
  children: ReactNode;
}

/** Provides the game that the route's `id` names, or shows that it is loading, missing or unreadable. */
export function RouteGameProvider({ title, children }: RouteGameProviderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { games } = useServices();
  const query = useQuery({
    queryKey: ['game', id],
    queryFn: () => games.loadGame(id),
    initialData: () => games.findLoadedGame(id),
    // GameManager is the cache; this query only tracks the load.
    gcTime: 0,
  });

  if (query.data) return <GameContext value={query.data}>{children}</GameContext>;
  return (
    <Screen isScrollable header={<ScreenHeader title={title} onBack={navigateBack} />}>
      {query.isPending && <LoadingState />}
      {query.isError && (
        <ErrorState
          title="Couldn't load this game"
          message="It is still saved."
          onRetry={() => void query.refetch()}
        />
      )}
      {query.isSuccess && (
        <EmptyState
          title="Game not found"
          message="This game is no longer on this phone."
          action={{ label: 'Go to Home', onPress: navigateHome }}
        />
      )}
    </Screen>
  );
}
