import { getPenalty, type PlayEvent } from '../events';
import { getEventTime } from '../gameTime';
import { getInfraction } from '../infractions';
import { getLeadingTeam, getScore, getTeamName } from '../teams';
import type { Game, GameState, EnteredPenalty, Strength } from '../types';
import { formatPeriod, formatPeriodTime, formatScore } from './format';

export const STRENGTH_NAMES: Record<Strength, string> = {
  even: 'even strength',
  pp: 'power play',
  sh: 'shorthanded',
};

/** `#27`, or an empty string for a blank number. */
export function formatPlayerNumber(playerNumber: number | null): string {
  return playerNumber === null ? '' : `#${playerNumber}`;
}

export function joinWords(...words: string[]): string {
  return words.filter(Boolean).join(' ');
}

/** `#27`, or `The Wolves player`. Starts a sentence. */
export function describePlayer(game: Game, { team, playerNumber }: EnteredPenalty): string {
  return formatPlayerNumber(playerNumber) || `The ${getTeamName(game, team)} player`;
}

/** `#27 Tripping`, or `Tripping`. */
export function describePenalty({ playerNumber, infraction }: EnteredPenalty): string {
  return joinWords(formatPlayerNumber(playerNumber), getInfraction(infraction).label);
}

/** `Hawks goal by #19 at 2nd 15:02`, `Wolves #27 Tripping at 1st 4:10`. */
export function describeEvent(state: GameState, event: PlayEvent): string {
  const subject =
    event.type === 'penalty'
      ? describePenalty(getPenalty(state, event.id))
      : joinWords(event.type, event.scorer === null ? '' : `by #${event.scorer}`);
  const time = formatPeriodTime(getEventTime(state, event));
  return `${getTeamName(state.game, event.team)} ${subject} at ${time}`;
}

/** `Wolves win 3–2 in OT`, `a 2–2 tie`. The winner's goals come first, as the sentence names the winner. */
export function describeResult(game: Game): string {
  const score = getScore(game);
  const winner = getLeadingTeam(score);
  if (!winner) return `a ${formatScore(score)} tie`;
  const winnerFirstScore = `${Math.max(score.home, score.away)}–${Math.min(score.home, score.away)}`;
  const overtime = game.result === 'ot' ? `in ${formatPeriod(game.currentPeriod)}` : '';
  const shootout = game.result === 'shootout' ? 'in a shootout' : '';
  return joinWords(getTeamName(game, winner), 'win', winnerFirstScore, overtime, shootout);
}
