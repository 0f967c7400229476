import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TeamCrest } from '@/components/game/TeamCrest';
import type { Game, Team } from '@/domain/types';
import type { ColorName } from '@/styles/colors';
import { spacing } from '@/styles/layout';

interface ScoreHeaderProps {
  game: Pick<Game, `${Team}${'Name' | 'Code' | 'Score'}`>;
  /** Dims the other team's score. */
  winner?: Team | null;
  /** Shown below the score. */
  badge?: ReactNode;
}

function TeamColumn({ game, team }: { game: ScoreHeaderProps['game']; team: Team }): ReactElement {
  return (
    <View style={styles.team}>
      <TeamCrest team={team} code={game[`${team}Code`]} />
      <AppText variant="bodyStrong" align="center" numberOfLines={3} style={styles.name}>
        {game[`${team}Name`]}
      </AppText>
    </View>
  );
}

export function ScoreHeader({ game, winner = null, badge }: ScoreHeaderProps): ReactElement {
  const { homeName, awayName, homeScore, awayScore } = game;
  const scoreStyle = Math.max(homeScore, awayScore) > 9 && styles.twoDigitScore;

  function getScoreColor(team: Team): ColorName {
    return winner === null || winner === team ? 'text' : 'textSecondary';
  }

  return (
    <View style={styles.header}>
      <TeamColumn game={game} team="home" />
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
      <TeamColumn game={game} team="away" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  team: { flex: 1, alignItems: 'center', gap: spacing.xs },
  name: { alignSelf: 'stretch' },
  center: { minHeight: 64, alignItems: 'center', justifyContent: 'center' },
  twoDigitScore: { fontSize: 46 },
});
