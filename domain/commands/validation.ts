import { getPeriodLengthMs, roundUpToSecond } from '../clock';
import { CommandRejection } from '../CommandRejection';
import { getLatestTime } from '../gameTime';
import { formatCountdown, formatPeriodName } from '../text/format';
import type { GameState, GoalDetails, PeriodTime } from '../types';

const MAX_PLAYER_NUMBER = 99;

/** Returns `time` rounded up to a whole second. */
export function validateEventTime(state: GameState, time: PeriodTime): PeriodTime {
  const { period } = time;
  const { status, currentPeriod } = state.game;
  const periodName = formatPeriodName(period);
  if (period < 1 || period > currentPeriod)
    throw new CommandRejection(`The game has not reached ${periodName}.`);

  const clockMs = roundUpToSecond(time.clockMs);
  const lengthMs = getPeriodLengthMs(state.game, period);
  const latestClockMs = getLatestTime(state, period).clockMs;
  if (clockMs <= lengthMs && clockMs >= latestClockMs) return { period, clockMs };

  const isLive = status === 'live' && period === currentPeriod;
  const lateCause = isLive ? 'is later than the clock' : `is after ${periodName} ended`;
  const cause = clockMs > lengthMs ? `is beyond the length of ${periodName}` : lateCause;
  const range = `${formatCountdown(latestClockMs)} to ${formatCountdown(lengthMs)}`;
  throw new CommandRejection(`${formatCountdown(clockMs)} ${cause}. Enter a time from ${range}.`);
}

export function validatePlayerNumber(playerNumber: number | null): void {
  if (playerNumber === null) return;
  if (!Number.isInteger(playerNumber) || playerNumber < 0 || playerNumber > MAX_PLAYER_NUMBER) {
    throw new CommandRejection(`Player numbers go from 0 to ${MAX_PLAYER_NUMBER}.`);
  }
}

export function validateGoalDetails({ scorer, assist1, assist2 }: Partial<GoalDetails>): void {
  const playerNumbers = [scorer, assist1, assist2].filter((value) => typeof value === 'number');
  playerNumbers.forEach(validatePlayerNumber);
  const repeatedNumber = playerNumbers.find((value, index) => playerNumbers.indexOf(value) !== index);
  if (repeatedNumber !== undefined) {
    throw new CommandRejection(`#${repeatedNumber} is entered twice. The scorer and assists must differ.`);
  }
}
