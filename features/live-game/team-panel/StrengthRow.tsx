import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { useGameSelector } from '@/contexts/GameContext';
import { hasClock } from '@/domain/clock';
import { getMsUntilStrengthChange } from '@/domain/penalty-box/countdowns';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import { getShootout } from '@/domain/shootout';
import { getLeadingTeam } from '@/domain/teams';
import { formatCountdown } from '@/domain/text/format';
import type { Team } from '@/domain/types';
import { spacing } from '@/styles/layout';
import { MAX_FONT_SCALES } from '@/styles/typography';

import type { ScoreboardMetrics } from '../useScoreboardMetrics';

/** The panel width below which "Power play 1:20" is abbreviated, at the default text size. */
const FULL_BADGE_PANEL_WIDTH = 160;

export function StrengthRow({ team, metrics }: { team: Team; metrics: ScoreboardMetrics }): ReactElement {
  const { scale, panelWidth } = metrics;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.badge);
  const skaters = useGameSelector(
    useShallow(({ state }) => (hasClock(state.game) ? getPenaltyBox(state).skaters : null)),
  );
  const isShooting = useGameSelector(
    ({ state }) => state.game.status === 'shootout' && getShootout(state).nextTeam === team,
  );
  const powerPlayTeam = skaters && getLeadingTeam(skaters);

  const renderCount = (side: Team, count: number): ReactElement => (
    <AppText
      variant="numberSmall"
      allowFontScaling={false}
      color={side === team ? team : 'textSecondary'}
      style={{ fontSize: (side === team ? 22 : 17) * scale }}
    >
      {count}
    </AppText>
  );

  return (
    <View style={[styles.row, { height: 27 * scale }]}>
      {skaters && (
        <AppText
          variant="numberSmall"
          color="textSecondary"
          allowFontScaling={false}
          style={{ fontSize: 17 * scale }}
        >
          {renderCount('home', skaters.home)}v{renderCount('away', skaters.away)}
        </AppText>
      )}
      {powerPlayTeam === team && (
        <PowerPlayBadge isAbbreviated={panelWidth < FULL_BADGE_PANEL_WIDTH * fontScale} />
      )}
      {powerPlayTeam && powerPlayTeam !== team && (
        <Badge tone="danger" label="Shorthanded" style={styles.badge} />
      )}
      {isShooting && <Badge tone="highlight" label="Shooting now" />}
    </View>
  );
}

function PowerPlayBadge({ isAbbreviated }: { isAbbreviated: boolean }): ReactElement {
  const countdown = useGameSelector(({ state, nowMs }) =>
    formatCountdown(getMsUntilStrengthChange(state, nowMs)),
  );
  const label = `Power play ${countdown}`;
  return (
    <Badge
      tone="highlight"
      label={isAbbreviated ? `PP ${countdown}` : label}
      accessibilityLabel={label}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: 2,
  },
  badge: { flexShrink: 1, paddingHorizontal: 7 },
});
