import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { HockeyGlyph, isHockeyGlyph, type HockeyGlyphName } from '@/components/HockeyGlyph';
import { colors, type ColorName } from '@/styles/colors';

export type IconName = HockeyGlyphName | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return isHockeyGlyph(name) ? (
    <HockeyGlyph name={name} size={size} color={colors[color]} />
  ) : (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
  );
}
