import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { colors } from '@/styles/colors';

/** A stopwatch around a puck. */
export function Logo({ size = 36 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40" fill="none">
        <Path d="M17 2.25h6" stroke={colors.home} strokeWidth={3.5} strokeLinecap="round" />
        <Circle cx={20} cy={22.5} r={15} stroke={colors.border} strokeWidth={3.5} />
        <Path d="M20 7.5a15 15 0 1 1-15 15" stroke={colors.away} strokeWidth={3.5} strokeLinecap="round" />
        <Path d="M12 20.5v4a8 3.4 0 0 0 16 0v-4z" fill={colors.textSecondary} />
        <Ellipse cx={20} cy={20.5} rx={8} ry={3.4} fill={colors.text} />
      </Svg>
    </View>
  );
}
