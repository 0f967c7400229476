import { getPlayerKey, sortSegments, sumRemainingMs } from './segments';
import type { BoxEntry, Segment } from './types';

/** The number of skater-reducing penalties that one team serves at a time. */
const SLOT_COUNT = 2;

/** One team's unserved segments. Mutable, and private to one run of `computePenaltyBox`. */
export class TeamBox {
  /** In order of assessment. */
  private segments: Segment[] = [];
  /** Each player's segments in serving order, by player key. */
  private queues = new Map<string, Segment[]>();
  private slotKeys = new Set<string>();
  private runningSegments: Segment[] = [];

  countOccupiedSlots(): number {
    return this.slotKeys.size;
  }

  getMsUntilExpiry(): number {
    return Math.min(...this.runningSegments.map((segment) => segment.remainingMs));
  }

  isRunning(segment: Segment): boolean {
    return this.runningSegments.includes(segment);
  }

  addSegments(segments: readonly Segment[]): void {
    this.segments.push(...segments);
    this.assignSlots();
  }

  /** Returns the segments that it removed. */
  removeSegments(shouldRemove: (segment: Segment) => boolean): Segment[] {
    const removed = this.segments.filter(shouldRemove);
    if (removed.length === 0) return removed;
    this.segments = this.segments.filter((segment) => !removed.includes(segment));
    this.assignSlots();
    return removed;
  }

  /** `durationMs` must not exceed `getMsUntilExpiry()`. Returns the segments that expired. */
  serveTime(durationMs: number): Segment[] {
    for (const segment of this.runningSegments) segment.remainingMs -= durationMs;
    return this.removeSegments((segment) => segment.remainingMs === 0);
  }

  /** The running minor with the least time left. A tie goes to the player with the least time in total. */
  findReleasableMinor(): Segment | undefined {
    const getTotalMs = ({ penalty }: Segment): number =>
      sumRemainingMs(
        this.queues.get(getPlayerKey(penalty))?.filter((segment) => segment.reducesSkaters) ?? [],
      );
    return this.runningSegments
      .filter((segment) => segment.kind === 'minor' && !segment.isCoincidental)
      .sort(
        (first, second) => first.remainingMs - second.remainingMs || getTotalMs(first) - getTotalMs(second),
      )[0];
  }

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

  private assignSlots(): void {
    const queues = new Map<string, Segment[]>();
    for (const segment of this.segments) {
      const key = getPlayerKey(segment.penalty);
      queues.set(key, sortSegments([...(queues.get(key) ?? []), segment]));
    }
    const heads = this.segments.filter(
      (segment) => queues.get(getPlayerKey(segment.penalty))?.[0] === segment,
    );
    const keysNeedingSlot = heads
      .filter((head) => head.reducesSkaters)
      .map((head) => getPlayerKey(head.penalty));

    // A player keeps a slot across consecutive penalties; free slots go out in order of assessment.
    const holders = keysNeedingSlot.filter((key) => this.slotKeys.has(key));
    const waiting = keysNeedingSlot.filter((key) => !this.slotKeys.has(key));
    this.slotKeys = new Set([...holders, ...waiting].slice(0, SLOT_COUNT));
    this.queues = queues;
    this.runningSegments = heads.filter(
      (head) => !head.reducesSkaters || this.slotKeys.has(getPlayerKey(head.penalty)),
    );
  }
}
