import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Team } from '@/domain/types';
import { teamColors } from '@/styles/colors';
import { radii } from '@/styles/layout';

interface TeamCrestProps {
  team: Team;
  /** A team code or a score: up to five characters. */
  code: string;
  size?: number;
}

export function TeamCrest({ team, code, size = 56 }: TeamCrestProps): ReactElement {
  const { accent, tint } = teamColors[team];
  const fontSize = size * (code.length > 3 ? 0.29 : 0.36);
  return (
    <View style={[styles.crest, { width: size, height: size, borderColor: accent, backgroundColor: tint }]}>
      <AppText variant="number" color={team} allowFontScaling={false} style={{ fontSize }}>
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  crest: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
