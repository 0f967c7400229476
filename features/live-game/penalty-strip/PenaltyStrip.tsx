import { useDeferredValue, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { useGameSelector } from '@/contexts/GameContext';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import type { GameState, Team } from '@/domain/types';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

import { PenaltyRow } from './PenaltyRow';

const ROW_GAP = spacing.xs;
const ROW_INTERVAL = sizes.touchTarget + ROW_GAP;
/** Half a row shows that an overfull box scrolls. */
const VISIBLE_ROW_COUNT = 3.5;
const MAX_STRIP_HEIGHT = VISIBLE_ROW_COUNT * ROW_INTERVAL;

/** Running penalties first, so that they stay in view when the box is overfull. */
function listEntryKeys(state: GameState, team: Team): string[] {
  if (state.game.status === 'final') return [];
  return [...getPenaltyBox(state).entries[team]]
    .sort((first, second) => Number(second.isRunning) - Number(first.isRunning))
    .map(({ key }) => key);
}

export function PenaltyStrip(): ReactElement {
  return (
    <View style={styles.strip}>
      <PenaltyColumn team="home" />
      <PenaltyColumn team="away" />
    </View>
  );
}

export function PenaltyColumn({ team }: { team: Team }): ReactElement {
  // The strength and the penalty minutes answer a tap first; a new row follows with the feed's.
  const entryKeys = useDeferredValue(useGameSelector(useShallow(({ state }) => listEntryKeys(state, team))));
  return (
    <FlatList
      data={entryKeys}
      keyExtractor={(entryKey) => entryKey}
      renderItem={({ item }) => <PenaltyRow team={team} entryKey={item} />}
      getItemLayout={(_, index) => ({ index, length: ROW_INTERVAL, offset: index * ROW_INTERVAL })}
      windowSize={3}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      style={styles.column}
      contentContainerStyle={styles.rows}
      ListEmptyComponent={EmptyBox}
    />
  );
}

function EmptyBox(): ReactElement {
  return (
    <View style={styles.emptyBox}>
      <AppText variant="caption" color="textSecondary">
        Box empty
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_STRIP_HEIGHT,
  },
  column: { flex: 1 },
  rows: { gap: ROW_GAP },
  emptyBox: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});
