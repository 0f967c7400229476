import { getTeamName } from '../teams';
import type { Game, GoalDetails, Team } from '../types';
import { isolateText, markLeftToRight } from './bidi';
import { formatPlayerNumber, joinWords } from './describeEvents';
import { formatResult } from './format';

/** `Final · OT`, `Final · Tie`. */
export function describeFinal(game: Game): string {
  return `Final · ${formatResult(game)}`;
}

/** `Wolves #91`, or `Wolves` for a blank number. */
export function describeTeamPlayer(game: Game, team: Team, playerNumber: number | null): string {
  return markLeftToRight(joinWords(isolateText(getTeamName(game, team)), formatPlayerNumber(playerNumber)));
}

/** `from #4 and #27`, or an empty string without assists. */
export function describeAssists({ assist1, assist2 }: GoalDetails): string {
  const assists = [assist1, assist2].map(formatPlayerNumber).filter(Boolean);
  return assists.length === 0 ? '' : `from ${assists.join(' and ')}`;
}

/** `penalty shot` and `empty net`, where they apply. */
export function listGoalFlags({ penaltyShot, emptyNet }: GoalDetails): string[] {
  return [penaltyShot ? 'penalty shot' : '', emptyNet ? 'empty net' : ''].filter(Boolean);
}
