import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, teamColors } from '@/styles/colors';

const FACE_OFF_SPOTS = [
  { cx: 66, cy: 50 },
  { cx: 66, cy: 140 },
  { cx: 294, cy: 50 },
  { cx: 294, cy: 140 },
];
const BOARDS = { x: 1, y: 1, width: 358, height: 188, rx: 56 };

export function RinkIllustration({ maxWidth }: { maxWidth: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.container, { maxWidth }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 190" fill="none">
        <Rect {...BOARDS} fill={colors.surface} />
        <G stroke={colors.danger} opacity={0.5}>
          <Path d="M24 12v166M336 12v166" />
          <Path d="M180 2v186" strokeWidth={3} />
          {FACE_OFF_SPOTS.map((spot) => (
            <G key={`${spot.cx},${spot.cy}`}>
              <Circle {...spot} r={27} />
              <Circle {...spot} r={2} fill={colors.danger} />
            </G>
          ))}
        </G>
        <G stroke={colors.home} opacity={0.65}>
          <Path d="M131 2v186M229 2v186" strokeWidth={3} />
          <Circle cx={180} cy={95} r={27} />
          <Path d="M24 84a11 11 0 0 1 0 22M336 84a11 11 0 0 0 0 22" fill={teamColors.home.tint} />
        </G>
        <Rect {...BOARDS} stroke={colors.borderStrong} strokeWidth={2} />
        <Circle cx={180} cy={95} r={6} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', aspectRatio: 360 / 190, alignSelf: 'center' },
});
