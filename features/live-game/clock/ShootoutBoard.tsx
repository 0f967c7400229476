import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ShootoutMarks } from '@/components/game/ShootoutMarks';
import { useGameState } from '@/contexts/GameContext';
import { getShootout, SHOOTOUT_ROUND_COUNT } from '@/domain/shootout';
import { getTeamCode, getTeamName, TEAMS } from '@/domain/teams';
import { markLeftToRight } from '@/domain/text/bidi';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

import type { ScoreboardMetrics } from '../useScoreboardMetrics';

/** The most rounds that fit in one row on the narrowest phone. Earlier rounds scroll out of view. */
const VISIBLE_ROUND_COUNT = 5;

/** Takes the clock's position during a shootout. */
export function ShootoutBoard({ metrics }: { metrics: ScoreboardMetrics }): ReactElement {
  const scale = metrics.clockHeight < 140 ? 1 : 1.25 * metrics.scale;
  const state = useGameState();
  const { attempts, goals, nextTeam, round } = getShootout(state);
  const hiddenRoundCount = Math.max(0, round - VISIBLE_ROUND_COUNT);
  const isSuddenDeath = round > SHOOTOUT_ROUND_COUNT;

  return (
    <View style={[styles.board, { borderColor: colors[nextTeam ?? 'stopped'] }]}>
      <View style={!metrics.isLandscape && styles.inlineHeading}>
        <AppText
          role="heading"
          variant="numberSmall"
          color={nextTeam ?? 'stopped'}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1}
          style={[styles.turn, { fontSize: 21 * scale }]}
        >
          {nextTeam ? markLeftToRight(`${getTeamName(state.game, nextTeam)} to shoot`) : 'Either team starts'}
        </AppText>
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
          {isSuddenDeath ? `Sudden death · ${round}` : `Round ${round} of ${SHOOTOUT_ROUND_COUNT}`}
        </AppText>
      </View>
      {TEAMS.map((team) => (
        <View key={team} style={styles.row}>
          <AppText
            variant="numberSmall"
            color={team}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={{ width: 50 * scale, fontSize: 19 * scale }}
          >
            {getTeamCode(state.game, team)}
          </AppText>
          <ShootoutMarks
            team={team}
            size={24 * scale}
            attempts={attempts[team].slice(hiddenRoundCount)}
            minimumCount={Math.max(SHOOTOUT_ROUND_COUNT, round - hiddenRoundCount)}
          />
          <AppText
            variant="number"
            align="right"
            maxFontSizeMultiplier={1}
            style={[styles.goals, { fontSize: 24 * scale }]}
          >
            {goals[team]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card + spacing.xs,
    borderWidth: 1.5,
    backgroundColor: colors.surfaceSunken,
  },
  inlineHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  turn: { flexShrink: 1, marginRight: 'auto' },
  row: { flexDirection: 'row', alignItems: 'center' },
  goals: { flexGrow: 1 },
});
