import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ShootoutMarks } from '@/components/game/ShootoutMarks';
import { getShootout } from '@/domain/shootout';
import { getTeamCode, TEAMS } from '@/domain/teams';
import { spacing } from '@/styles/layout';

import { SummarySection } from './SummarySection';
import type { SectionProps } from './types';

export function ShootoutAttempts({ state }: SectionProps): ReactElement | null {
  const { attempts, goals, lastAttempt } = getShootout(state);
  if (!lastAttempt) return null;

  return (
    <SummarySection title="Shootout">
      {TEAMS.map((team) => (
        <View key={team} style={styles.row}>
          <AppText variant="numberSmall" color={team} align="left" style={styles.code}>
            {getTeamCode(state.game, team)}
          </AppText>
          <ShootoutMarks attempts={attempts[team]} team={team} minimumCount={0} />
          <AppText color="textSecondary" align="right" style={styles.count}>
            {`${goals[team]} of ${attempts[team].length}`}
          </AppText>
        </View>
      ))}
    </SummarySection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  code: { minWidth: 56 },
  count: { flexGrow: 1, flexShrink: 0 },
});
