import { getInfraction } from '@/domain/infractions';
import { findBoxEntry } from '@/domain/penalty-box/getPenaltyBox';
import type { BoxEntry } from '@/domain/penalty-box/types';
import { getTeamCode, getTeamName } from '@/domain/teams';
import { describePenalty, formatPlayerNumber } from '@/domain/text/describeEvents';
import { formatPenaltyLength, formatPenaltyMinutes } from '@/domain/text/format';
import type { Game, GameState, Team } from '@/domain/types';

/** Primitive values only, so that a row re-renders only when its text changes. */
interface EntryDescription {
  eventId: string;
  player: string;
  tag: string;
  /** `Tripping`, or `2+10 Boarding` for consecutive penalties. */
  detail: string;
  accessibilityLabel: string;
  isCounting: boolean;
  durationMs: number;
}

function getTag(game: Game, { isRunning, isCoincidental, followingPenalties }: BoxEntry): string {
  if (game.status === 'intermission') return 'Carries over';
  if (!isRunning) return 'Queued';
  if (isCoincidental) return 'Coincidental';
  const [next] = followingPenalties;
  return next ? `Then ${formatPenaltyLength(next.durationSec)}` : '';
}

export function describeEntry(state: GameState, team: Team, entryKey: string): EntryDescription | null {
  const entry = findBoxEntry(state, team, entryKey);
  if (!entry) return null;

  const { game } = state;
  const { penalty, followingPenalties } = entry;
  const lengths = [penalty, ...followingPenalties].map(({ durationSec }) =>
    formatPenaltyMinutes(durationSec),
  );
  const infraction = getInfraction(penalty.infraction).label;
  const following = followingPenalties
    .map((next) => `, then ${getInfraction(next.infraction).label}`)
    .join('');
  return {
    eventId: penalty.eventId,
    player: formatPlayerNumber(penalty.playerNumber) || getTeamCode(game, team),
    tag: getTag(game, entry),
    detail: lengths.length > 1 ? `${lengths.join('+')} ${infraction}` : infraction,
    accessibilityLabel: `${getTeamName(game, team)} ${describePenalty(penalty)}${following}, ${entry.isRunning ? 'in the box' : 'queued'}`,
    isCounting: entry.isRunning && game.status === 'live',
    durationMs: entry.durationMs,
  };
}
