import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useGameSelector } from '@/contexts/GameContext';
import { getTeamStatistics } from '@/domain/statistics';
import { getTeamName } from '@/domain/teams';
import { formatPenaltyMinutes } from '@/domain/text/format';
import type { GameState, Team } from '@/domain/types';
import { spacing } from '@/styles/layout';

import type { ScoreboardMetrics } from '../useScoreboardMetrics';
import { StrengthRow } from './StrengthRow';
import { TeamButtons } from './TeamButtons';
import { TeamScore } from './TeamScore';

/** The panel width that each character needs at full size. A longer name is set smaller, on two lines. */
const NAME_WIDTH_PER_CHARACTER = 14.5;

interface TeamPanelProps {
  team: Team;
  metrics: ScoreboardMetrics;
}

export function TeamPanel({ team, metrics }: TeamPanelProps): ReactElement {
  const name = useGameSelector(({ state }) => getTeamName(state.game, team));
  const { scale, panelWidth, scoreFontSize } = metrics;
  const isLongName = name.length * NAME_WIDTH_PER_CHARACTER * scale > panelWidth;
  const nameSize = isLongName ? { fontSize: 14 * scale, lineHeight: 14.5 * scale } : { fontSize: 20 * scale };

  return (
    <Card
      tint={team}
      role="group"
      aria-label={team === 'home' ? 'Home team' : 'Away team'}
      style={[styles.panel, { width: panelWidth, padding: (panelWidth < 170 ? 8 : 10) * scale }]}
    >
      <View style={[styles.row, { height: 29 * scale }]}>
        <AppText
          variant="numberSmall"
          numberOfLines={isLongName ? 2 : 1}
          maxFontSizeMultiplier={1}
          style={[styles.name, nameSize]}
        >
          {name}
        </AppText>
        <AppText variant="label" color={team} maxFontSizeMultiplier={1} style={{ fontSize: 13 * scale }}>
          {team === 'home' ? 'Home' : 'Away'}
        </AppText>
      </View>
      <View style={[styles.row, { height: Math.max(scoreFontSize * 0.95, 48 * scale) }]}>
        <TeamScore team={team} teamName={name} fontSize={scoreFontSize} />
        <View>
          <Statistic
            label="Shots"
            accessibilityLabel={`${name} shots`}
            scale={scale}
            getValue={(state) => String(getTeamStatistics(state)[team].shots)}
          />
          <Statistic
            label="PIM"
            accessibilityLabel={`${name} penalty minutes`}
            scale={scale}
            getValue={(state) => formatPenaltyMinutes(getTeamStatistics(state)[team].penaltySec)}
          />
        </View>
      </View>
      <StrengthRow team={team} metrics={metrics} />
      <TeamButtons team={team} teamName={name} metrics={metrics} />
    </Card>
  );
}

interface StatisticProps {
  label: string;
  accessibilityLabel: string;
  scale: number;
  getValue: (state: GameState) => string;
}

function Statistic({ label, accessibilityLabel, scale, getValue }: StatisticProps): ReactElement {
  const value = useGameSelector(({ state }) => getValue(state));
  return (
    <View accessible aria-label={`${accessibilityLabel}: ${value}`} style={styles.row}>
      <AppText
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={{ fontSize: 12 * scale }}
      >
        {label}
      </AppText>
      <AppText
        variant="numberSmall"
        align="right"
        maxFontSizeMultiplier={1}
        style={{ fontSize: 20 * scale, minWidth: 28 * scale }}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs },
  name: { flex: 1, textTransform: 'uppercase', textAlign: 'left' },
});
