import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { getTeamStatistics, type TeamStatistics } from '@/domain/statistics';
import { mapTeams, TEAMS } from '@/domain/teams';
import { formatPenaltyMinutes, formatShootingPercentage } from '@/domain/text/format';
import type { PerTeam } from '@/domain/types';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

import type { SectionProps } from './types';

interface Metric {
  label: string;
  /** Sets the length of the team's bar. */
  getValue: (statistics: TeamStatistics) => number;
  /** Defaults to the value itself. */
  formatValue?: (statistics: TeamStatistics) => string;
}

const METRICS: readonly Metric[] = [
  { label: 'Goals', getValue: ({ goals }) => goals },
  { label: 'Shots', getValue: ({ shots }) => shots },
  {
    label: 'Shooting',
    getValue: ({ goals, shots }) => (shots === 0 ? 0 : goals / shots),
    formatValue: ({ goals, shots }) => formatShootingPercentage(goals, shots),
  },
  {
    label: 'Penalty minutes',
    getValue: ({ penaltySec }) => penaltySec,
    formatValue: ({ penaltySec }) => formatPenaltyMinutes(penaltySec),
  },
  { label: 'Power-play goals', getValue: ({ powerPlayGoals }) => powerPlayGoals },
];

function ComparisonBar({ values }: { values: PerTeam<number> }): ReactElement {
  const total = values.home + values.away;
  return (
    <View style={[styles.bar, total === 0 && styles.emptyBar]}>
      {TEAMS.filter((team) => values[team] > 0).map((team) => (
        <View
          key={team}
          style={[styles.segment, { flexGrow: values[team] / total, backgroundColor: colors[team] }]}
        />
      ))}
    </View>
  );
}

export function TeamComparison({ state }: SectionProps): ReactElement {
  const statistics = getTeamStatistics(state);
  const { homeName, awayName } = state.game;

  return (
    <Card style={styles.card}>
      {METRICS.map(({ label, getValue, formatValue = getValue }) => {
        const texts = mapTeams((team) => formatValue(statistics[team]));
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${homeName} ${texts.home}, ${awayName} ${texts.away}`}
          >
            <View style={styles.values}>
              <AppText variant="numberSmall" style={styles.value}>
                {texts.home}
              </AppText>
              <AppText variant="label" color="textSecondary">
                {label}
              </AppText>
              <AppText variant="numberSmall" align="right" style={styles.value}>
                {texts.away}
              </AppText>
            </View>
            <ComparisonBar values={mapTeams((team) => getValue(statistics[team]))} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  values: { flexDirection: 'row', alignItems: 'baseline', paddingBottom: 2 },
  value: { flex: 1 },
  bar: { height: 4, flexDirection: 'row', gap: 3, borderRadius: radii.pill },
  emptyBar: { backgroundColor: colors.border },
  segment: { borderRadius: radii.pill },
});
