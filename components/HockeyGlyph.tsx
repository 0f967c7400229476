import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

/** On a 24×24 grid. Three paths replace an icon font of 1.3 MB. */
const GLYPH_PATHS = {
  puck: 'M2 9a10 4 0 1 0 20 0a10 4 0 1 0-20 0ZM2 12.2V15a10 4 0 0 0 20 0v-2.8c-2.2 1.7-6 2.5-10 2.5s-7.8-.8-10-2.5Z',
  whistle:
    'M8.5 9H22v3.6l-7.1 1.7A6.5 6.5 0 1 1 8.5 9Zm0 4.4a2.1 2.1 0 1 0 0 4.2a2.1 2.1 0 0 0 0-4.2ZM11 2.5h2V7h-2ZM5.2 4.4l1.4-1.4L9.5 5.9L8.1 7.3ZM17.4 3l1.4 1.4L15.9 7.3L14.5 5.9Z',
  'goal-light':
    'M6 18v-5a6 6 0 0 1 12 0v5ZM4 19.5h16V22H4ZM11 1.5h2V5h-2ZM3.6 5.4L5 4l2.4 2.4L6 7.8ZM19 4l1.4 1.4L18 7.8l-1.4-1.4ZM1 11h3.2v2H1ZM19.8 11H23v2h-3.2Z',
};

export type HockeyGlyphName = keyof typeof GLYPH_PATHS;

export function isHockeyGlyph(name: string): name is HockeyGlyphName {
  return name in GLYPH_PATHS;
}

interface HockeyGlyphProps {
  name: HockeyGlyphName;
  size: number;
  color: string;
}

export function HockeyGlyph({ name, size, color }: HockeyGlyphProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={GLYPH_PATHS[name]} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
