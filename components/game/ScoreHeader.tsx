import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TeamCrest } from '@/components/game/TeamCrest';
import type { Game, Team } from '@/domain/types';
import type { ColorName } from '@/styles/colors';
import { spacing } from '@/styles/layout';

/** A longer name does not fit beside the score at a width of 360 pt and the default text size. */
const MAX_INLINE_NAME_LENGTH = 9;

interface ScoreHeaderProps {
  game: Pick<Game, `${Team}${'Name' | 'Code' | 'Score'}`>;
  /** Dims the other team's score. */
  winner?: Team | null;
  /** Shown below the score. */
  badge?: ReactNode;
}

export function ScoreHeader({ game, winner = null, badge }: ScoreHeaderProps): ReactElement {
  const { homeName, awayName, homeScore, awayScore } = game;
  const { fontScale } = useWindowDimensions();
  const scoreStyle = Math.max(homeScore, awayScore) > 9 && styles.twoDigitScore;
  const hasLongName = Math.max(homeName.length, awayName.length) * fontScale > MAX_INLINE_NAME_LENGTH;

  function renderTeam(team: Team): ReactElement {
    return (
      <View style={!hasLongName && styles.team}>
        <TeamCrest team={team} code={game[`${team}Code`]} />
        {!hasLongName && (
          <AppText variant="bodyStrong" align="center">
            {game[`${team}Name`]}
          </AppText>
        )}
      </View>
    );
  }

  function getScoreColor(team: Team): ColorName {
    return winner === null || winner === team ? 'text' : 'textSecondary';
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {renderTeam('home')}
        <View style={styles.center}>
          <AppText
            variant="score"
            color={winner === null ? 'text' : 'textSecondary'}
            aria-label={`${homeName} ${homeScore}, ${awayName} ${awayScore}`}
            style={scoreStyle}
          >
            <AppText variant="score" color={getScoreColor('home')} style={scoreStyle}>
              {homeScore}
            </AppText>
            {' – '}
            <AppText variant="score" color={getScoreColor('away')} style={scoreStyle}>
              {awayScore}
            </AppText>
          </AppText>
          {badge}
        </View>
        {renderTeam('away')}
      </View>
      {hasLongName && (
        <View style={styles.row}>
          <AppText variant="bodyStrong" align="left" style={styles.name}>
            {homeName}
          </AppText>
          <AppText variant="bodyStrong" align="right" style={styles.name}>
            {awayName}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  team: { flex: 1, alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  twoDigitScore: { fontSize: 46 },
});
