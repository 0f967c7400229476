import { getLeadingTeam, getOpponent, mapTeams, TEAMS } from '../teams';
import type { GameFormat, PerTeam } from '../types';
import { assessPenalties } from './coincidental';
import { sumRemainingMs } from './segments';
import { computeSkaterCounts, getFullSkaterCount, MIN_SKATER_COUNT } from './skaters';
import { TeamBox } from './TeamBox';
import type {
  CoincidentalStoppage,
  GoalEffect,
  GoalInput,
  PenaltyBox,
  PenaltyBoxInput,
  PenaltyInput,
  PenaltyProgress,
  ReleaseInput,
  Segment,
} from './types';

/** Both teams' boxes as game time advances. Mutable, and private to one run of `computePenaltyBox`. */
export class PenaltyBoxSimulation {
  private gameTimeMs = 0;
  private readonly boxes = mapTeams(() => new TeamBox());
  private readonly penaltiesByTime = new Map<number, PenaltyInput[]>();
  /** Segments by event id, from the moment that their timestamp is reached. */
  private readonly segments = new Map<string, Segment[]>();
  private readonly lastEndings = new Map<string, { status: 'expired' | 'released'; gameTimeMs: number }>();
  private readonly goals = new Map<string, GoalEffect>();
  private readonly stoppages: CoincidentalStoppage[] = [];

  constructor(
    private readonly format: GameFormat,
    timeline: PenaltyBoxInput['timeline'],
  ) {
    for (const input of timeline) {
      if (input.kind !== 'penalty') continue;
      this.penaltiesByTime.set(input.gameTimeMs, [
        ...(this.penaltiesByTime.get(input.gameTimeMs) ?? []),
        input,
      ]);
    }
  }

  advanceTo(gameTimeMs: number): void {
    while (this.gameTimeMs < gameTimeMs) {
      const stepMs = Math.min(gameTimeMs - this.gameTimeMs, this.getMsUntilExpiry());
      this.gameTimeMs += stepMs;
      for (const team of TEAMS) this.endSegments(this.boxes[team].serveTime(stepMs), 'expired');
    }
  }

  /** Returns the game time of the change, or Infinity when the box empties without one. */
  advanceToStrengthChange(period: number): number {
    const initialCounts = this.countSkaters(period);
    while (this.getMsUntilExpiry() < Infinity) {
      this.advanceTo(this.gameTimeMs + this.getMsUntilExpiry());
      const counts = this.countSkaters(period);
      if (TEAMS.some((team) => counts[team] !== initialCounts[team])) return this.gameTimeMs;
    }
    return Infinity;
  }

  addPenalty({ penalty, period }: PenaltyInput): void {
    if (!this.segments.has(penalty.eventId)) this.assessStoppage(period);
    for (const segment of this.segments.get(penalty.eventId) ?? [])
      this.boxes[penalty.team].addSegment(segment);
  }

  addGoal({ eventId, team, period, penaltyShot }: GoalInput): void {
    const powerPlayTeam = penaltyShot ? null : getLeadingTeam(this.countSkaters(period));
    if (powerPlayTeam !== team) {
      this.goals.set(eventId, { strength: powerPlayTeam ? 'sh' : 'even', releasedEventId: null });
      return;
    }
    const minor = this.boxes[getOpponent(team)].findReleasableMinor();
    if (minor) this.endSegments([minor], 'released');
    this.goals.set(eventId, { strength: 'pp', releasedEventId: minor?.penalty.eventId ?? null });
  }

  releasePenalty({ penalty }: ReleaseInput): void {
    const unserved = this.segments.get(penalty.eventId)?.filter((segment) => segment.remainingMs > 0);
    this.endSegments(unserved ?? [], 'released');
  }

  createSnapshot(period: number): Omit<PenaltyBox, 'msUntilStrengthChange'> {
    return {
      gameTimeMs: this.gameTimeMs,
      skaters: this.countSkaters(period),
      entries: mapTeams((team) => this.boxes[team].listEntries()),
      penalties: new Map([...this.segments].map(([id, segments]) => [id, this.getProgress(id, segments)])),
      goals: this.goals,
      stoppages: this.stoppages,
      msUntilExpiry: this.getMsUntilExpiry(),
    };
  }

  private assessStoppage(period: number): void {
    const inputs = this.penaltiesByTime.get(this.gameTimeMs) ?? [];
    const isFullStrength =
      getFullSkaterCount(this.format, period) > MIN_SKATER_COUNT &&
      TEAMS.every((team) => this.boxes[team].countOccupiedSlots() === 0);
    const { segments, stoppage } = assessPenalties(inputs, isFullStrength);
    for (const { penalty } of inputs) {
      const penaltySegments = segments.filter((segment) => segment.penalty === penalty);
      this.segments.set(penalty.eventId, penaltySegments);
    }
    if (stoppage) this.stoppages.push(stoppage);
  }

  private endSegments(segments: readonly Segment[], status: 'expired' | 'released'): void {
    for (const segment of segments) {
      segment.remainingMs = 0;
      this.boxes[segment.penalty.team].removeSegment(segment);
      this.lastEndings.set(segment.penalty.eventId, { status, gameTimeMs: this.gameTimeMs });
    }
  }

  private getProgress(eventId: string, segments: readonly Segment[]): PenaltyProgress {
    const unserved = segments.filter((segment) => segment.remainingMs > 0);
    const ending = this.lastEndings.get(eventId);
    const isRunning = unserved.some((segment) => this.boxes[segment.penalty.team].isRunning(segment));
    const openStatus = isRunning ? 'active' : 'queued';
    return {
      status: unserved.length > 0 ? openStatus : (ending?.status ?? 'expired'),
      remainingMs: sumRemainingMs(unserved),
      minorSegmentsLeft: unserved.filter((segment) => segment.kind === 'minor').length,
      reducesSkaters: segments.some((segment) => segment.reducesSkaters),
      isCoincidental: segments.some((segment) => segment.isCoincidental),
      endedAtGameTimeMs: unserved.length > 0 ? null : (ending?.gameTimeMs ?? null),
    };
  }

  private getMsUntilExpiry(): number {
    return Math.min(this.boxes.home.getMsUntilExpiry(), this.boxes.away.getMsUntilExpiry());
  }

  private countSkaters(period: number): PerTeam<number> {
    const activePenaltyCounts = mapTeams((team) => this.boxes[team].countOccupiedSlots());
    return computeSkaterCounts(this.format, period, activePenaltyCounts);
  }
}
