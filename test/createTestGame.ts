import { ScriptedGame } from '@/dev/samples/ScriptedGame';
import { getRemainingMs } from '@/domain/clock';
import { findPlayEvent } from '@/domain/events';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import { formatClockTime, formatCountdown, formatPhase, formatSkaters } from '@/domain/text/format';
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

  getEvent(eventId = this.lastEventId) {
    const event = findPlayEvent(this.state, eventId);
    if (!event) throw new Error(`No goal, shot or penalty has id ${eventId}`);
    return event;
  }
}

export type { TestGame };

export function createTestGame(setup: Partial<GameSetup> = {}, gameId = 'game', nowMs = TEST_START_MS) {
  return new TestGame(setup, gameId, nowMs);
}
