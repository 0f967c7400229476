import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeTone } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScoreHeader } from '@/components/game/ScoreHeader';
import { getLiveGamePath } from '@/components/navigation';
import { getRemainingMs, hasClock } from '@/domain/clock';
import { getShootout } from '@/domain/shootout';
import { formatClockTime, formatPhase, formatScore } from '@/domain/text/format';
import type { Game } from '@/domain/types';
import { useScreenLinks } from '@/hooks/useScreenLinks';
import { colors } from '@/styles/colors';
import { spacing } from '@/styles/layout';

import { useFocusedGameSelector } from './useFocusedGameSelector';

function getStatusBadge({ status, clockRunning }: Game): { label: string; tone: BadgeTone } {
  if (status === 'shootout') return { label: 'Shootout', tone: 'success' };
  if (status === 'intermission') {
    return clockRunning
      ? { label: 'Intermission', tone: 'home' }
      : { label: 'Intermission stopped', tone: 'highlight' };
  }
  return clockRunning ? { label: 'Live', tone: 'success' } : { label: 'Stopped', tone: 'highlight' };
}

/** The only part of Home that a tick re-renders. */
function ClockDigits(): ReactElement {
  const clockText = useFocusedGameSelector(({ state, nowMs }) =>
    formatClockTime(getRemainingMs(state.game, nowMs)),
  );
  return <AppText variant="number">{clockText}</AppText>;
}

export function ResumeCard(): ReactElement {
  const state = useFocusedGameSelector((snapshot) => snapshot.state);
  const { game } = state;
  const createLink = useScreenLinks();

  return (
    <Card tint="matchup" style={styles.card}>
      <View style={styles.statusRow}>
        <Badge {...getStatusBadge(game)} hasDot style={styles.badge} />
        <View style={styles.clock}>
          <AppText variant="numberSmall" color="textSecondary">
            {formatPhase(game)}
          </AppText>
          {hasClock(game) && <ClockDigits />}
          {game.status === 'shootout' && (
            <AppText variant="number">{formatScore(getShootout(state).goals)}</AppText>
          )}
        </View>
      </View>
      <ScoreHeader game={game} />
      <Button label="Resume game" tone="success" icon="play" {...createLink(getLiveGamePath(game.id))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  statusRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  badge: { flexShrink: 1, borderWidth: 1, borderColor: colors.borderStrong },
  clock: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
