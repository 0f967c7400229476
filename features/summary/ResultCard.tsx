import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ScoreHeader } from '@/components/game/ScoreHeader';
import { getLeadingTeam, getScore } from '@/domain/teams';
import { describeFinal } from '@/domain/text/describeSummary';
import { formatFullDateTime } from '@/domain/text/formatDates';
import type { Game } from '@/domain/types';
import { spacing } from '@/styles/layout';

export function ResultCard({ game }: { game: Game }): ReactElement {
  return (
    <Card tint="matchup" style={styles.card}>
      <AppText variant="caption" color="textSecondary" align="center">
        {formatFullDateTime(game.createdAt) + (game.endedEarly ? ' · Ended early' : '')}
      </AppText>
      <ScoreHeader
        game={game}
        winner={getLeadingTeam(getScore(game))}
        badge={<Badge label={describeFinal(game)} tone="highlight" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
