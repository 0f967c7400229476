import { parsePeriodTime, ScriptedGame } from '@/dev/samples/ScriptedGame';
import { getRemainingMs } from '@/domain/clock';
import { findPlayEvent } from '@/domain/events';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import { getScore } from '@/domain/teams';
import {
  formatClockTime,
  formatCountdown,
  formatPeriodTime,
  formatPhase,
  formatScore,
  formatSkaters,
} from '@/domain/text/format';
import type { GameSetup, Team } from '@/domain/types';

import { TEST_START_MS } from './fakes/FakeClock';

/** A scripted game with readers that return the values as a scorekeeper sees them. */
class TestGame extends ScriptedGame {
  /** For example `1st 19:55` or `INT 11:00`. */
  getClockLabel() {
    return `${formatPhase(this.state.game)} ${formatClockTime(getRemainingMs(this.state.game, this.nowMs))}`;
  }

  getSkaters() {
    return formatSkaters(getPenaltyBox(this.state).skaters);
  }

  getActivePlayerNumbers(team: Team) {
    return getPenaltyBox(this.state)
      .entries[team].filter((entry) => entry.isRunning)
      .map((entry) => entry.penalty.playerNumber);
  }

  /** For example `['#27 1:20', '#4 2:00 queued']`, as of the latest command or deadline. */
  getBox(team: Team) {
    return getPenaltyBox(this.state).entries[team].map(
      ({ penalty, remainingMs, isRunning }) =>
        `#${penalty.playerNumber ?? '-'} ${formatCountdown(remainingMs)}${isRunning ? '' : ' queued'}`,
    );
  }

  getScore() {
    return formatScore(getScore(this.state.game));
  }

  /** For example `2nd 15:02`, as stored. */
  getEventTime(eventId = this.lastEventId) {
    return formatPeriodTime(this.getEvent(eventId));
  }

  startClock() {
    return this.applyAction({ type: 'start_clock' });
  }

  stopClock() {
    return this.applyAction({ type: 'stop_clock' });
  }

  adjustClock(deltaSec: number) {
    return this.applyAction({ type: 'adjust_clock', deltaMs: deltaSec * 1000 });
  }

  setClock(time: string) {
    return this.applyAction({ type: 'set_clock', clockMs: parsePeriodTime(time).clockMs });
  }

  endPeriod() {
    return this.applyAction({ type: 'end_period', period: this.state.game.currentPeriod });
  }

  undoEvent(targetId = this.lastEventId) {
    return this.applyAction({ type: 'undo_event', targetId });
  }

  getEvent(eventId = this.lastEventId) {
    const event = findPlayEvent(this.state, eventId);
    if (!event) throw new Error(`No goal, shot or penalty has id ${eventId}`);
    return event;
  }
}

export { parsePeriodTime };
export type { TestGame };

export function createTestGame(setup: Partial<GameSetup> = {}, gameId = 'game', nowMs = TEST_START_MS) {
  return new TestGame(setup, gameId, nowMs);
}
