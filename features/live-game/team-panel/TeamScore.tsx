import type { ReactElement } from 'react';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useGameSelector } from '@/contexts/GameContext';
import { getScore } from '@/domain/teams';
import type { Team } from '@/domain/types';
import { colors } from '@/styles/colors';
import { typography } from '@/styles/typography';

import { useNewEvents } from '../useNewEvents';

interface TeamScoreProps {
  team: Team;
  teamName: string;
  fontSize: number;
}

/** Pulses in the team's colour on a goal. Reanimated skips the pulse under Reduce Motion. */
export function TeamScore({ team, teamName, fontSize }: TeamScoreProps): ReactElement {
  const score = useGameSelector(({ state }) => getScore(state.game)[team]);
  const pulse = useSharedValue(0);
  const pulseColors = [colors.text, colors[team]];
  const pulseStyle = useAnimatedStyle(() => ({
    color: interpolateColor(pulse.get(), [0, 1], pulseColors),
    transform: [{ scale: 1 + 0.2 * pulse.get() }],
  }));

  useNewEvents((event) => {
    if (event.type !== 'goal' || event.team !== team) return;
    pulse.set(withSequence(withTiming(1, { duration: 120 }), withTiming(0, { duration: 480 })));
  });

  const size = { fontSize, height: fontSize * 1.2, minWidth: fontSize * 0.7, marginTop: -fontSize * 0.08 };
  return (
    <Animated.Text
      aria-label={`${teamName} score: ${score}`}
      allowFontScaling={false}
      style={[typography.score, { ...size, textAlign: 'center' }, pulseStyle]}
    >
      {score}
    </Animated.Text>
  );
}
