import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useGameSelector } from '@/contexts/GameContext';
import { findUnansweredStoppage } from '@/domain/penalty-box/getPenaltyBox';
import { spacing } from '@/styles/layout';

import { CoincidentalBanner } from './CoincidentalBanner';
import { usePhaseActions } from './usePhaseActions';

/** The space above the feed: the coincidental banner, or else the buttons of an intermission or shootout. */
export function PromptArea(): ReactElement | null {
  const status = useGameSelector(({ state }) => state.game.status);
  const targetId = useGameSelector(({ state }) => findUnansweredStoppage(state)?.eventIds[0]);

  if (status === 'final') return null;
  if (targetId && status !== 'shootout') return <CoincidentalBanner targetId={targetId} />;
  return status === 'live' ? null : <PhaseButtons />;
}

function PhaseButtons(): ReactElement {
  return (
    <View style={styles.row}>
      {usePhaseActions().map((action) => (
        <Button key={action.label} {...action} tone="secondary" size="compact" style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
