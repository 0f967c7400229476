import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useGameSelector } from '@/contexts/GameContext';
import { getShootout } from '@/domain/shootout';
import type { GameState, Team } from '@/domain/types';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

import type { ScoreboardMetrics } from '../useScoreboardMetrics';
import { useTeamActions } from './useTeamActions';

interface TeamButtonsProps {
  team: Team;
  teamName: string;
  metrics: ScoreboardMetrics;
}

function canShoot(state: GameState, team: Team): boolean {
  if (state.game.status === 'shootout') return (getShootout(state).nextTeam ?? team) === team;
  return state.game.status === 'live';
}

/** In a shootout, Goal and Shot become Goal and Miss for the team whose turn it is. */
export function TeamButtons({ team, teamName, metrics }: TeamButtonsProps): ReactElement {
  const { addGoal, addShot, addAttempt, penaltyPressProps, confirmUndo } = useTeamActions(team);
  const isShootout = useGameSelector(({ state }) => state.game.status === 'shootout');
  const isDisabled = useGameSelector(({ state }) => !canShoot(state, team));
  const { scale, goalButtonHeight } = metrics;
  const shotLabel = isShootout ? 'Miss' : 'Shot';
  const secondaryStyle = [styles.button, styles.secondary, { height: sizes.largeTouchTarget * scale }];

  const renderSecondaryLabel = (label: string): ReactElement => (
    <AppText
      variant="bodyStrong"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={{ fontSize: 17 * scale }}
    >
      {label}
    </AppText>
  );

  return (
    <View style={styles.buttons}>
      <Touchable
        aria-label={`Goal for ${teamName}`}
        disabled={isDisabled}
        hapticCue="goal"
        onPress={isShootout ? () => addAttempt(true) : addGoal}
        onLongPress={isShootout ? undefined : () => confirmUndo('goal')}
        longPressLabel="Undo latest goal"
        style={[styles.button, { height: goalButtonHeight, backgroundColor: colors[team] }]}
      >
        <Icon name="goal-light" size={20 * scale} color="textOnAccent" />
        <AppText variant="number" color="textOnAccent" style={[styles.goalLabel, { fontSize: 23 * scale }]}>
          Goal
        </AppText>
      </Touchable>
      <View style={styles.row}>
        <Touchable
          aria-label={`${shotLabel} for ${teamName}`}
          disabled={isDisabled}
          onPress={isShootout ? () => addAttempt(false) : addShot}
          onLongPress={isShootout ? undefined : () => confirmUndo('shot')}
          longPressLabel="Undo latest shot"
          style={secondaryStyle}
          pressedStyle={styles.pressed}
        >
          {renderSecondaryLabel(shotLabel)}
        </Touchable>
        <Touchable
          aria-label={`Penalty for ${teamName}`}
          {...penaltyPressProps}
          style={secondaryStyle}
          pressedStyle={styles.pressed}
        >
          {renderSecondaryLabel('Penalty')}
        </Touchable>
      </View>
    </View>
  );
}

const BUTTON_GAP = 6;

const styles = StyleSheet.create({
  buttons: { gap: BUTTON_GAP },
  row: { flexDirection: 'row', gap: BUTTON_GAP },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  goalLabel: { textTransform: 'uppercase', letterSpacing: 1 },
  secondary: { flex: 1, backgroundColor: colors.surfaceRaised },
  pressed: { backgroundColor: colors.borderStrong },
});
