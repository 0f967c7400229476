import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GamesErrorState } from '@/components/game/GamesErrorState';
import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/LoadingState';
import { Logo } from '@/components/Logo';
import { MainButton } from '@/components/MainButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { GameContext } from '@/contexts/GameContext';
import { useFinishedGames } from '@/hooks/useFinishedGames';
import { useScreenLinks } from '@/hooks/useScreenLinks';
import { useUnfinishedGame } from '@/hooks/useUnfinishedGame';
import { spacing } from '@/styles/layout';

import { RecentGames } from './RecentGames';
import { ResumeCard } from './ResumeCard';
import { Welcome } from './Welcome';

const RECENT_GAME_COUNT = 4;

function HomeHeader(): ReactElement {
  const createLink = useScreenLinks();
  return (
    <ScreenHeader
      title="Stoptime"
      left={<Logo />}
      right={
        <>
          <IconButton icon="time-outline" accessibilityLabel="History" {...createLink('/history')} />
          <IconButton icon="settings-outline" accessibilityLabel="Settings" {...createLink('/settings')} />
        </>
      }
    />
  );
}

export function HomeScreen(): ReactElement {
  const unfinishedGame = useUnfinishedGame();
  const createLink = useScreenLinks();
  const { games, query } = useFinishedGames(RECENT_GAME_COUNT);

  function renderFinishedGames(): ReactElement | null {
    if (query.isError) {
      return <GamesErrorState isCompact={unfinishedGame !== null} onRetry={() => void query.refetch()} />;
    }
    if (games.length > 0) return <RecentGames games={games} />;
    if (unfinishedGame) return null;
    return query.isFetching ? <LoadingState label="Loading games" /> : <Welcome />;
  }

  return (
    <Screen
      isScrollable
      header={<HomeHeader />}
      mainButton={<MainButton label="New game" icon="add" {...createLink('/setup')} />}
      contentStyle={styles.content}
    >
      {unfinishedGame && (
        <GameContext value={unfinishedGame}>
          <ResumeCard />
        </GameContext>
      )}
      {renderFinishedGames()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
});
