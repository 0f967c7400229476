import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors, teamColors } from '@/styles/colors';

/** `home` and `away` fade down from the top; `matchup` runs from blue to orange. */
type GradientName = 'home' | 'away' | 'matchup' | 'glow';

function renderDefinition(name: GradientName, id: string): ReactElement {
  switch (name) {
    case 'home':
    case 'away':
      return (
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={teamColors[name].tint} />
          <Stop offset={0.6} stopColor={colors.surface} />
        </LinearGradient>
      );
    case 'matchup':
      return (
        <LinearGradient id={id} x1="0" y1="0.45" x2="1" y2="0.55">
          <Stop offset={0} stopColor={colors.primary} />
          <Stop offset={0.5} stopColor={colors.surface} />
          <Stop offset={1} stopColor={teamColors.away.tint} />
        </LinearGradient>
      );
    case 'glow':
      return (
        <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={50} cy={0} fx={50} fy={0} r={100}>
          <Stop offset={0} stopColor={colors.backgroundGlow} />
          <Stop offset={1} stopColor={colors.background} />
        </RadialGradient>
      );
  }
}

/** Fills its parent. A rounded parent needs `overflow: 'hidden'`. */
export function Gradient({ name }: { name: GradientName }): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>{renderDefinition(name, id)}</Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
