import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { createUndoConfirmation } from '@/components/game/createUndoConfirmation';
import { ROW_PRESS_DELAY_MS, Touchable } from '@/components/Touchable';
import { useGameController, useGameSelector } from '@/contexts/GameContext';
import { roundUpToSecond } from '@/domain/clock';
import { findPlayEvent } from '@/domain/events';
import { getEntryRemainingMs } from '@/domain/penalty-box/countdowns';
import { formatCountdown, formatSpokenTime } from '@/domain/text/format';
import type { Team } from '@/domain/types';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

import { useLiveOverlays } from '../overlays/LiveOverlayContext';
import { describeEntry } from './describeEntry';

interface PenaltyRowProps {
  team: Team;
  entryKey: string;
}

export function PenaltyRow({ team, entryKey }: PenaltyRowProps): ReactElement | null {
  const controller = useGameController();
  const overlays = useLiveOverlays();
  const entry = useGameSelector(useShallow(({ state }) => describeEntry(state, team, entryKey)));
  const valueText = useGameSelector(({ state, nowMs }) =>
    formatSpokenTime(
      getEntryRemainingMs(state, team, entryKey, nowMs),
      state.game.clockRunning && entry?.isCounting === true,
    ),
  );
  if (!entry) return null;
  const { eventId } = entry;

  function confirmUndo(): void {
    const state = controller.getState();
    const event = findPlayEvent(state, eventId);
    if (event)
      overlays.openOverlay({ kind: 'confirmation', confirmation: createUndoConfirmation(state, event) });
  }

  return (
    <Touchable
      unstable_pressDelay={ROW_PRESS_DELAY_MS}
      aria-label={entry.accessibilityLabel}
      aria-valuetext={valueText}
      {...overlays.createPressProps({ kind: 'event_editor', eventId })}
      onLongPress={confirmUndo}
      longPressLabel="Undo penalty"
      style={styles.row}
    >
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <AppText variant="numberSmall" color={team} maxFontSizeMultiplier={1} style={styles.player}>
            {entry.player}
          </AppText>
          <AppText
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.tag}
          >
            {entry.tag}
          </AppText>
        </View>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.detail}
        >
          {entry.detail}
        </AppText>
      </View>
      <PenaltyCountdown
        team={team}
        entryKey={entryKey}
        durationMs={entry.durationMs}
        isCounting={entry.isCounting}
      />
    </Touchable>
  );
}

interface PenaltyCountdownProps extends PenaltyRowProps {
  durationMs: number;
  isCounting: boolean;
}

function PenaltyCountdown({ team, entryKey, durationMs, isCounting }: PenaltyCountdownProps): ReactElement {
  const remainingMs = useGameSelector(({ state, nowMs }) =>
    roundUpToSecond(getEntryRemainingMs(state, team, entryKey, nowMs)),
  );
  const progressStyle = { backgroundColor: colors[team], transform: [{ scaleX: remainingMs / durationMs }] };
  return (
    <>
      <AppText
        variant="number"
        color={isCounting ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1}
        style={styles.countdown}
      >
        {formatCountdown(remainingMs)}
      </AppText>
      {(isCounting || remainingMs < durationMs) && <View style={[styles.progress, progressStyle]} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingBottom: 2,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  player: { fontSize: 16 },
  tag: { flexShrink: 1, fontSize: 11, letterSpacing: 0.4 },
  detail: { fontSize: 13, marginTop: -2 },
  countdown: { fontSize: 24 },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, transformOrigin: 'left' },
});
