import { useDeferredValue, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useGameState } from '@/contexts/GameContext';
import { getFeed } from '@/domain/feed';
import type { GameState } from '@/domain/types';
import { spacing } from '@/styles/layout';

import { describeFeedItem } from './describeFeedItem';
import { FEED_ROW_HEIGHT, FeedRow } from './FeedRow';

export function Feed(): ReactElement {
  // The score and the clock answer a tap first; the list follows in an interruptible render.
  const state = useDeferredValue<GameState | null>(useGameState(), null);
  return <Card style={styles.card}>{state && <FeedList state={state} />}</Card>;
}

function FeedList({ state }: { state: GameState }): ReactElement {
  return (
    <FlatList
      aria-label="Game feed"
      data={getFeed(state)}
      keyExtractor={({ event }) => event.id}
      renderItem={({ item }) => <FeedRow {...describeFeedItem(state, item)} />}
      getItemLayout={(_, index) => ({ index, length: FEED_ROW_HEIGHT, offset: index * FEED_ROW_HEIGHT })}
      initialNumToRender={7}
      windowSize={3}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      ListEmptyComponent={EmptyFeed}
    />
  );
}

function EmptyFeed(): ReactElement {
  return (
    <View style={styles.empty}>
      <AppText variant="bodyStrong" align="center">
        Tap the clock at puck drop
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        Entries appear here. Tap one to correct it, or hold Goal or Shot to undo.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: FEED_ROW_HEIGHT, padding: 0 },
  content: { flexGrow: 1 },
  empty: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
});
