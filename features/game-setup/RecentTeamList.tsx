import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { RecentTeam } from '@/domain/setup/recentTeams';
import { isSameName } from '@/domain/setup/teamNames';
import type { Team } from '@/domain/types';
import { colors, teamColors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

interface RecentTeamListProps {
  team: Team;
  recentTeams: readonly RecentTeam[];
  currentName: string;
  opponentName: string;
  onSelect: (recentTeam: RecentTeam) => void;
}

export function RecentTeamList({
  team,
  recentTeams,
  currentName,
  opponentName,
  onSelect,
}: RecentTeamListProps): ReactElement {
  const selectedStyle = { borderColor: teamColors[team].accent, backgroundColor: teamColors[team].tint };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      <AppText variant="label" color="textSecondary">
        Recent
      </AppText>
      {recentTeams.map((recentTeam) => {
        const isSelected = isSameName(recentTeam.name, currentName);
        return (
          <Touchable
            key={recentTeam.name}
            aria-label={`Use ${recentTeam.name} as ${team} team`}
            disabled={isSameName(recentTeam.name, opponentName)}
            onPress={() => onSelect(recentTeam)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && selectedStyle]}>
              {isSelected && <Icon name="checkmark" size={14} color={team} />}
              <AppText variant="captionStrong">{recentTeam.name}</AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the card's padding, so the chips scroll to its edges.
  list: { marginHorizontal: -spacing.md, marginTop: -spacing.xs, marginBottom: -spacing.sm },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
});
