import { useGameSelector } from '@/contexts/GameContext';
import { getRemainingMs } from '@/domain/clock';
import { formatClockTime, formatPhase, formatSpokenTime } from '@/domain/text/format';

import { useSubmitAction } from './useSubmitAction';

/** The main clock's digits. Call it in the smallest component possible: it re-renders on every tick. */
export function useClockText(): string {
  return useGameSelector(({ state, nowMs }) => formatClockTime(getRemainingMs(state.game, nowMs)));
}

interface ClockControl {
  isRunning: boolean;
  /** The accessible name of a control that calls `pressClock`. */
  label: string;
  /** Its accessible value: the phase and the time. */
  valueText: string;
  pressClock: () => void;
}

/** `pressClock` submits the command that the rendered state offers, so a late stop never starts a clock. */
export function useClockControl(): ClockControl {
  const submitAction = useSubmitAction();
  const isRunning = useGameSelector(({ state }) => state.game.clockRunning);
  const valueText = useGameSelector(
    ({ state: { game }, nowMs }) =>
      `${formatPhase(game)}, ${formatSpokenTime(getRemainingMs(game, nowMs), game.clockRunning)}`,
  );
  const pressClock = (): void => {
    submitAction({ type: isRunning ? 'stop_clock' : 'start_clock' });
  };
  return { isRunning, label: isRunning ? 'Stop clock' : 'Start clock', valueText, pressClock };
}
