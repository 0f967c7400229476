import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useGameSelector } from '@/contexts/GameContext';
import { hasClock } from '@/domain/clock';
import { findUnansweredStoppage } from '@/domain/penalty-box/getPenaltyBox';
import { spacing } from '@/styles/layout';

import { CoincidentalBanner } from './CoincidentalBanner';
import { usePhaseActions } from './usePhaseActions';

/** A penalty of the stoppage that the coincidental banner asks about. */
export function useBannerTargetId(): string | undefined {
  return useGameSelector(({ state }) =>
    hasClock(state.game) ? findUnansweredStoppage(state)?.eventIds[0] : undefined,
  );
}

/** The space above the feed: the coincidental banner, or else the buttons of an intermission or shootout. */
export function PromptArea(): ReactElement | null {
  const status = useGameSelector(({ state }) => state.game.status);
  const targetId = useBannerTargetId();
  if (targetId) return <CoincidentalBanner targetId={targetId} />;
  return status === 'intermission' || status === 'shootout' ? <PhaseButtons /> : null;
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
