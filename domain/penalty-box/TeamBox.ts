import { sortSegments, sumRemainingMs } from './segments';
import type { BoxEntry, Segment } from './types';

/** The number of skater-reducing penalties that one team serves at a time. */
const SLOT_COUNT = 2;

/** One team's unserved segments. Mutable, and private to one run of `computePenaltyBox`. */
export class TeamBox {
  /** Each player's segments in serving order, by player key. */
  private readonly queues = new Map<string, Segment[]>();
  /**
   * The current segments that reduce skaters, by player key. The first `SLOT_COUNT` hold the slots. A Map
   * keeps a key's position when its value changes, so a player keeps a slot across consecutive penalties.
   */
  private readonly reducingHeads = new Map<string, Segment>();
  /** The current segments that need no slot, by player key. */
  private readonly otherHeads = new Map<string, Segment>();
  private runningSegments: Segment[] = [];

  countOccupiedSlots(): number {
    return Math.min(this.reducingHeads.size, SLOT_COUNT);
  }

  getMsUntilExpiry(): number {
    return this.runningSegments.reduce(
      (minimum, segment) => Math.min(minimum, segment.remainingMs),
      Infinity,
    );
  }

  isRunning(segment: Segment): boolean {
    return this.runningSegments.includes(segment);
  }

  addSegment(segment: Segment): void {
    this.setQueue(segment.playerKey, [...this.getQueue(segment), segment]);
  }

  removeSegment(segment: Segment): void {
    this.setQueue(
      segment.playerKey,
      this.getQueue(segment).filter((other) => other !== segment),
    );
  }

  /** `durationMs` must not exceed `getMsUntilExpiry()`. Returns the segments that reached 0. */
  serveTime(durationMs: number): Segment[] {
    for (const segment of this.runningSegments) segment.remainingMs -= durationMs;
    return this.runningSegments.filter((segment) => segment.remainingMs === 0);
  }

  /** The running minor with the least time left. A tie goes to the player with the least time in total. */
  findReleasableMinor(): Segment | undefined {
    const getTotalMs = (head: Segment): number =>
      sumRemainingMs(this.getQueue(head).filter((segment) => segment.reducesSkaters));
    return this.runningSegments
      .filter((segment) => segment.kind === 'minor' && !segment.isCoincidental)
      .sort(
        (first, second) => first.remainingMs - second.remainingMs || getTotalMs(first) - getTotalMs(second),
      )[0];
  }

  /** In the order in which the players entered the box. */
  listEntries(): BoxEntry[] {
    return [...this.queues].flatMap(([key, queue]) => {
      const [head] = queue;
      if (!head) return [];
      const penalties = [...new Set(queue.map((segment) => segment.penalty))];
      return {
        key,
        team: head.penalty.team,
        penalty: head.penalty,
        followingPenalties: penalties.slice(1),
        isRunning: this.isRunning(head),
        isCoincidental: head.isCoincidental,
        remainingMs: sumRemainingMs(queue),
        durationMs: penalties.reduce((total, penalty) => total + penalty.durationSec * 1000, 0),
      };
    });
  }

  private getQueue({ playerKey }: Segment): Segment[] {
    return this.queues.get(playerKey) ?? [];
  }

  private setQueue(playerKey: string, segments: Segment[]): void {
    const queue = sortSegments(segments);
    const [head] = queue;
    setOrDelete(this.queues, playerKey, head && queue);
    setOrDelete(this.reducingHeads, playerKey, head?.reducesSkaters ? head : undefined);
    setOrDelete(this.otherHeads, playerKey, head?.reducesSkaters ? undefined : head);

    this.runningSegments = [];
    for (const reducingHead of this.reducingHeads.values()) {
      if (this.runningSegments.push(reducingHead) === SLOT_COUNT) break;
    }
    this.runningSegments.push(...this.otherHeads.values());
  }
}

function setOrDelete<Value>(map: Map<string, Value>, key: string, value: Value | undefined): void {
  if (value === undefined) map.delete(key);
  else map.set(key, value);
}
