import type { EnteredPenalty, PenaltyType } from '../types';
import type { PenaltyInput, Segment } from './types';

const SEGMENT_KINDS: Record<PenaltyType, readonly Segment['kind'][]> = {
  minor: ['minor'],
  double_minor: ['minor', 'minor'],
  major: ['major'],
  misconduct: ['misconduct'],
  game_misconduct: [],
};

export function createSegments({ penalty, gameTimeMs }: PenaltyInput): Segment[] {
  const kinds = SEGMENT_KINDS[penalty.penaltyType];
  return kinds.map((kind) => ({
    penalty,
    playerKey: getPlayerKey(penalty),
    kind,
    assessedAtMs: gameTimeMs,
    remainingMs: (penalty.durationSec * 1000) / kinds.length,
    reducesSkaters: kind !== 'misconduct',
    isCoincidental: false,
  }));
}

/** A blank number matches no other penalty. */
export function getPlayerKey({ team, playerNumber, eventId }: EnteredPenalty): string {
  return `${team}:${playerNumber ?? eventId}`;
}

export function sumRemainingMs(segments: readonly Segment[]): number {
  return segments.reduce((total, segment) => total + segment.remainingMs, 0);
}

function getServingRank({ kind, reducesSkaters }: Segment): number {
  if (kind === 'misconduct') return 3;
  if (!reducesSkaters) return 2;
  return kind === 'minor' ? 1 : 0;
}

/** One player's segments, in the order in which they are served. */
export function sortSegments(segments: Segment[]): Segment[] {
  if (segments.length < 2) return segments;
  const sorted = [...segments].sort(
    (first, second) =>
      first.assessedAtMs - second.assessedAtMs || getServingRank(first) - getServingRank(second),
  );
  if (!sorted.some((segment) => segment.reducesSkaters)) return sorted;
  // A misconduct never delays a skater-reducing penalty.
  return [
    ...sorted.filter((segment) => segment.kind !== 'misconduct'),
    ...sorted.filter((segment) => segment.kind === 'misconduct'),
  ];
}
