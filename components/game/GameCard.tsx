import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ROW_PRESS_DELAY_MS, Touchable } from '@/components/Touchable';
import { getLeadingTeam, getOpponent, getScore, getTeamName, TEAMS } from '@/domain/teams';
import { formatResult } from '@/domain/text/format';
import { formatShortDateTime } from '@/domain/text/formatDates';
import type { Game } from '@/domain/types';
import type { OpeningPressProps } from '@/hooks/usePressPreparation';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

interface GameCardProps
  extends OpeningPressProps, Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  game: Game;
}

/** A finished game in a list. */
export function GameCard({ game, ...touchableProps }: GameCardProps): ReactElement {
  const score = getScore(game);
  const winner = getLeadingTeam(score);
  const dateTime = formatShortDateTime(game.createdAt);
  const result = formatResult(game);

  return (
    <Touchable
      unstable_pressDelay={ROW_PRESS_DELAY_MS}
      {...touchableProps}
      aria-label={`${game.homeName} ${score.home}, ${game.awayName} ${score.away}, ${result}, ${dateTime}`}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <AppText variant="caption" color="textSecondary" style={styles.flexible}>
            {dateTime}
          </AppText>
          <Badge label={result} />
        </View>
        {TEAMS.map((team) => {
          const color = winner === getOpponent(team) ? 'textSecondary' : 'text';
          return (
            <View key={team} style={styles.row}>
              <View style={[styles.teamMarker, { backgroundColor: colors[team] }]} />
              <AppText variant="bodyStrong" color={color} align="left" style={[styles.flexible, styles.name]}>
                {getTeamName(game, team)}
              </AppText>
              <AppText variant="number" color={color}>
                {score[team]}
              </AppText>
            </View>
          );
        })}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  flexible: { flex: 1 },
  teamMarker: { width: 4, height: 20, borderRadius: radii.pill },
  name: { fontSize: 17 },
});
