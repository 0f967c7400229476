import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { GameCard } from '@/components/game/GameCard';
import { getSummaryPath } from '@/components/navigation';
import { SectionLabel } from '@/components/SectionLabel';
import type { Game } from '@/domain/types';
import { useScreenLinks } from '@/hooks/useScreenLinks';
import { spacing } from '@/styles/layout';

export function RecentGames({ games }: { games: readonly Game[] }): ReactElement {
  const createLink = useScreenLinks();
  return (
    <View>
      <View style={styles.header}>
        <SectionLabel>Recent games</SectionLabel>
        <Button
          label="All games"
          tone="link"
          size="compact"
          {...createLink('/history')}
          style={styles.link}
        />
      </View>
      <View style={styles.list}>
        {games.map((game) => (
          <GameCard key={game.id} game={game} {...createLink(getSummaryPath(game.id))} />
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
