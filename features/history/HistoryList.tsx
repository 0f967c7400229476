import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SectionLabel } from '@/components/SectionLabel';
import { formatMonth } from '@/domain/text/formatDates';
import type { Game } from '@/domain/types';
import type { ScreenLinkFactory } from '@/hooks/useScreenLinks';
import { spacing } from '@/styles/layout';

import { SwipeableGameCard } from './SwipeableGameCard';

type HistoryItem = { kind: 'month'; key: string; month: string } | { kind: 'game'; key: string; game: Game };

interface HistoryListProps {
  /** Newest first. */
  games: readonly Game[];
  footer: ReactElement | null;
  onEndReached: () => void;
  createLink: ScreenLinkFactory;
}

function insertMonthHeadings(games: readonly Game[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousMonth: string | null = null;
  for (const game of games) {
    const month = formatMonth(game.createdAt);
    if (month !== previousMonth) items.push({ kind: 'month', key: month, month });
    items.push({ kind: 'game', key: game.id, game });
    previousMonth = month;
  }
  return items;
}

export function HistoryList({ games, footer, onEndReached, createLink }: HistoryListProps): ReactElement {
  const items = insertMonthHeadings(games);
  const [revealedGameId, setRevealedGameId] = useState<string | null>(null);

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.kind === 'month') return <SectionLabel style={styles.month}>{item.month}</SectionLabel>;
    return (
      <SwipeableGameCard
        game={item.game}
        isRevealed={item.game.id === revealedGameId}
        onRevealedGameChange={setRevealedGameId}
        createLink={createLink}
      />
    );
  }

  return (
    <FlatList
      aria-label="Finished games"
      data={items}
      extraData={revealedGameId}
      renderItem={renderItem}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onScrollBeginDrag={() => setRevealedGameId(null)}
      initialNumToRender={7}
      windowSize={7}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}

/** Lets the last row scroll clear of the undo toast. */
const TOAST_CLEARANCE = 64;

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenEdge, paddingBottom: TOAST_CLEARANCE },
  month: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
