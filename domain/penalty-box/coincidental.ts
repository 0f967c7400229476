import { mapTeams, TEAMS } from '../teams';
import type { Team } from '../types';
import { createSegments, sumRemainingMs } from './segments';
import type { CoincidentalStoppage, PenaltyInput, Segment } from './types';

const CANCELLABLE_KINDS = ['major', 'minor'] as const;

interface Assessment {
  segments: Segment[];
  stoppage: CoincidentalStoppage | null;
}

/**
 * Splits the penalties of one timestamp into segments and applies their coincidental choice.
 * `isFullStrength`: no skater-reducing penalty is running and each side has more than 3 skaters.
 */
export function assessPenalties(inputs: readonly PenaltyInput[], isFullStrength: boolean): Assessment {
  const segments = inputs.flatMap(createSegments);
  if (inputs.length === 1 || CANCELLABLE_KINDS.every((kind) => countPairs(segments, kind) === 0))
    return { segments, stoppage: null };

  const reducingSegments = segments.filter((segment) => segment.reducesSkaters);
  const allowsFourOnFour =
    isFullStrength && reducingSegments.length === 2 && countPairs(segments, 'minor') === 1;
  const storedChoice = inputs.map(({ penalty }) => penalty.coincidentalChoice).find(Boolean) ?? null;
  const choice = storedChoice === 'four_on_four' && !allowsFourOnFour ? 'substitute' : storedChoice;

  if (choice === 'substitute') cancelPairs(segments);
  if (choice === 'four_on_four') {
    for (const segment of reducingSegments) segment.isCoincidental = true;
  }
  const eventIds = inputs.map(({ penalty }) => penalty.eventId);
  return { segments, stoppage: { eventIds, choice, allowsFourOnFour } };
}

function listCandidates(segments: readonly Segment[], team: Team, kind: Segment['kind']): Segment[] {
  return segments.filter((segment) => segment.penalty.team === team && segment.kind === kind);
}

function countPairs(segments: readonly Segment[], kind: Segment['kind']): number {
  const counts = mapTeams((team) => listCandidates(segments, team, kind).length);
  return Math.min(counts.home, counts.away);
}

function cancelPairs(segments: readonly Segment[]): void {
  for (const kind of CANCELLABLE_KINDS) {
    const pairCount = countPairs(segments, kind);
    for (const team of TEAMS) {
      for (let index = 0; index < pairCount; index += 1) cancelSegment(segments, team, kind);
    }
  }
}

/** Cancels from the player with the fewest uncancelled segments, then with the least time. */
function cancelSegment(segments: readonly Segment[], team: Team, kind: Segment['kind']): void {
  const uncancelled = segments.filter((segment) => segment.reducesSkaters);
  const [first] = listCandidates(uncancelled, team, kind)
    .map((segment) => {
      const playerSegments = uncancelled.filter(({ playerKey }) => playerKey === segment.playerKey);
      return { segment, segmentCount: playerSegments.length, totalMs: sumRemainingMs(playerSegments) };
    })
    .sort((left, right) => left.segmentCount - right.segmentCount || left.totalMs - right.totalMs);
  if (!first) return;
  first.segment.reducesSkaters = false;
  first.segment.isCoincidental = true;
}
