import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { GamesErrorState } from '@/components/game/GamesErrorState';
import { LoadingState } from '@/components/LoadingState';
import { navigateBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFinishedGames } from '@/hooks/useFinishedGames';
import { useScreenLinks } from '@/hooks/useScreenLinks';

import { HistoryList } from './HistoryList';

const PAGE_SIZE = 30;

export function HistoryScreen(): ReactElement {
  const { games, query } = useFinishedGames(PAGE_SIZE);
  const createLink = useScreenLinks();
  const header = <ScreenHeader title="History" onBack={navigateBack} />;

  async function loadNextPage(): Promise<void> {
    // Fetching a page would cancel a refresh that is in progress, so that refresh finishes first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage && !query.isError) await query.fetchNextPage({ cancelRefetch: false });
  }

  function retryLoad(): void {
    void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  }

  function renderStatus(): ReactElement | null {
    if (query.isError) return <GamesErrorState isCompact={games.length > 0} onRetry={retryLoad} />;
    if (query.isPending || query.hasNextPage) return <LoadingState label="Loading games" />;
    if (games.length > 0) return null;
    return (
      <EmptyState
        title="No games yet"
        message="Finished games are saved here."
        action={{ label: 'New game', icon: 'add', ...createLink('/setup') }}
      />
    );
  }

  if (games.length === 0) {
    return (
      <Screen isScrollable header={header}>
        {renderStatus()}
      </Screen>
    );
  }
  return (
    <Screen header={header} contentStyle={styles.listContent}>
      <HistoryList
        games={games}
        createLink={createLink}
        footer={renderStatus()}
        onEndReached={() => void loadNextPage()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: 0 },
});
