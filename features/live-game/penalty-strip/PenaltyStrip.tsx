import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { useGameSelector } from '@/contexts/GameContext';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import type { GameState, Team } from '@/domain/types';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

import { PenaltyRow } from './PenaltyRow';

const ROW_GAP = spacing.xs;
/** Half a row shows that an overfull box scrolls. */
const VISIBLE_ROW_COUNT = 3.5;
const MAX_STRIP_HEIGHT = VISIBLE_ROW_COUNT * (sizes.touchTarget + ROW_GAP);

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
  const entryKeys = useGameSelector(useShallow(({ state }) => listEntryKeys(state, team)));
  const rowLimit = useDeferredValue(Infinity, Math.ceil(VISIBLE_ROW_COUNT));
  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      style={styles.column}
      contentContainerStyle={styles.rows}
    >
      {entryKeys.slice(0, rowLimit).map((entryKey) => (
        <PenaltyRow key={entryKey} team={team} entryKey={entryKey} />
      ))}
      {entryKeys.length === 0 && (
        <View style={styles.emptyBox}>
          <AppText variant="caption" color="textSecondary">
            Box empty
          </AppText>
        </View>
      )}
    </ScrollView>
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
