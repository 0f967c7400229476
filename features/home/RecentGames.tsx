import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { GameCard } from '@/components/game/GameCard';
import { getSummaryPath } from '@/components/navigation';
import { SectionLabel } from '@/components/SectionLabel';
import type { Game } from '@/domain/types';
import { useScreenLink } from '@/hooks/useScreenLink';
import { spacing } from '@/styles/layout';

function RecentGame({ game }: { game: Game }): ReactElement {
  return <GameCard game={game} {...useScreenLink(getSummaryPath(game.id))} />;
}

export function RecentGames({ games }: { games: readonly Game[] }): ReactElement {
  const historyLink = useScreenLink('/history');
  return (
    <View>
      <View style={styles.header}>
        <SectionLabel>Recent games</SectionLabel>
        <Button label="All games" tone="link" size="compact" {...historyLink} style={styles.link} />
      </View>
      <View style={styles.list}>
        {games.map((game) => (
          <RecentGame key={game.id} game={game} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  link: { paddingRight: 0 },
  list: { gap: spacing.md },
});
