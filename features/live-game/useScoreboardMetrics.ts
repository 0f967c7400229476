import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getScreenPadding } from '@/components/Screen';
import { sizes, spacing } from '@/styles/layout';

/** Sizes depend on the window alone, so no change in the game moves the clock or a team button. */
export interface ScoreboardMetrics {
  isLandscape: boolean;
  /** 1 on phones, and up to `MAX_SCALE` on tablets. */
  scale: number;
  edgePadding: number;
  clockHeight: number;
  clockFontSize: number;
  adjustButtonWidth: number;
  panelWidth: number;
  scoreFontSize: number;
  goalButtonHeight: number;
}

const MAX_SCALE = 1.5;
/** The content area of a 390×844 phone, for which the sizes below are chosen. */
const REFERENCE_AREA = { portrait: { width: 358, height: 763 }, landscape: { width: 750, height: 361 } };
/** The width of `00:00` in em, with its margins. */
const CLOCK_WIDTH_EM = 2.55;

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function computeMetrics(width: number, height: number, edgePadding: number): ScoreboardMetrics {
  const isLandscape = width > height;
  const reference = REFERENCE_AREA[isLandscape ? 'landscape' : 'portrait'];
  const heightRatio = Math.min(height / reference.height, MAX_SCALE);
  const scale = Math.max(1, Math.min(width / reference.width, heightRatio));
  const adjustButtonWidth = 52 * scale;
  const panelWidth = isLandscape ? Math.max(width * 0.265, 164) : (width - spacing.sm) / 2;
  const clockWidth = width - 2 * (spacing.sm + (isLandscape ? panelWidth : adjustButtonWidth));
  // A short portrait screen shrinks the clock faster than its height, to keep the feed.
  const compression = isLandscape ? 1 : Math.min(heightRatio, 1);
  const clockHeight = Math.round((isLandscape ? 184 : 150) * heightRatio * Math.sqrt(compression));
  const captionHeight = (isLandscape ? 60 : 30) * scale;

  return {
    isLandscape,
    scale,
    edgePadding,
    clockHeight,
    clockFontSize: Math.floor(Math.min(clockWidth / CLOCK_WIDTH_EM, clockHeight - captionHeight)),
    adjustButtonWidth,
    panelWidth,
    scoreFontSize: Math.floor(Math.min(72 * heightRatio, panelWidth * 0.41)),
    goalButtonHeight: clampNumber(54 * heightRatio, sizes.largeTouchTarget, 54 * scale),
  };
}

export function useScoreboardMetrics(): ScoreboardMetrics {
  const windowSize = useWindowDimensions();
  const padding = getScreenPadding(useSafeAreaInsets());
  // A notch's inset is margin enough.
  const edgePadding = Math.min(padding.paddingLeft, padding.paddingRight) > 0 ? 0 : spacing.screenEdge;
  const width = windowSize.width - padding.paddingLeft - padding.paddingRight - 2 * edgePadding;
  const height = windowSize.height - padding.paddingTop - padding.paddingBottom;
  return computeMetrics(width, height, edgePadding);
}
