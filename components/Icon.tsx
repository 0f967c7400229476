import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import { colors, type ColorName } from '@/styles/colors';

const HOCKEY_GLYPHS = {
  puck: 'hockey-puck',
  sticks: 'hockey-sticks',
  whistle: 'whistle',
  'goal-light': 'alarm-light',
} as const;

type HockeyIconName = keyof typeof HOCKEY_GLYPHS;
export type IconName = HockeyIconName | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isHockeyIcon(name: IconName): name is HockeyIconName {
  return name in HOCKEY_GLYPHS;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const glyphProps = { size, color: colors[color], 'aria-hidden': true };
  return isHockeyIcon(name) ? (
    <MaterialCommunityIcons name={HOCKEY_GLYPHS[name]} {...glyphProps} />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
});
