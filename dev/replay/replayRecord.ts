import { findLatestEvent, findPlayEvent } from '@/domain/events';
import { getEventTime } from '@/domain/gameTime';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import { getTeamStatistics } from '@/domain/statistics';
import { getScore, mapTeams } from '@/domain/teams';
import type { CoincidentalChoice, GameResult, GameState, PerTeam, Strength } from '@/domain/types';

import { ScriptedGame } from '../samples/ScriptedGame';
import type { GameRecord, RecordEvent } from './record';

export interface FaceoffObservation {
  skaters: PerTeam<number>;
  penaltySec: Record<string, number>;
}

export interface Observation {
  id: string;
  faceoffs: FaceoffObservation[];
  goalStrengths: (Strength | null)[];
  score: PerTeam<number>;
  shots: PerTeam<number>;
  penaltyMinutes: PerTeam<number>;
  result: GameResult | null;
}

/** A tied game with repeated overtime never ends, so running the clock out stops after this period. */
const MAX_PERIOD = 12;

export function replayRecord(record: GameRecord): Observation {
  const game = new ScriptedGame(record.format, record.id, 0);
  const faceoffs: FaceoffObservation[] = [];
  const goalStrengths: (Strength | null)[] = [];

  for (const [index, event] of record.events.entries()) {
    if (event.type === 'shootout_attempt') game.runClockTo(MAX_PERIOD, 0);
    else game.runClockTo(event.period, event.clockSec * 1000);
    enterEvent(game, event);

    if (event.type === 'faceoff') faceoffs.push(observeFaceoff(game.state));
    if (event.type === 'goal')
      goalStrengths.push(findPlayEvent(game.state, game.lastEventId)?.strength ?? null);
    if (record.coincidentalChoice && !hasPendingPenalty(event, record.events.slice(index + 1))) {
      answerCoincidentalPrompts(game, record.coincidentalChoice);
    }
  }
  game.runClockTo(MAX_PERIOD, 0);

  const statistics = getTeamStatistics(game.state);
  return {
    id: record.id,
    faceoffs,
    goalStrengths,
    score: getScore(game.state.game),
    shots: mapTeams((team) => statistics[team].shots),
    penaltyMinutes: mapTeams((team) => statistics[team].penaltySec / 60),
    result: game.state.game.result,
  };
}

function enterEvent(game: ScriptedGame, event: RecordEvent): void {
  if (event.type === 'faceoff') return;
  if (event.type === 'shootout_attempt') {
    game.applyAction({ type: 'add_shootout_attempt', team: event.team, scored: event.scored });
    return;
  }

  // With an explicit time, an event at 0:00 or after the final goes in as a missed event.
  const recordedTime = { period: event.period, clockMs: event.clockSec * 1000 };
  const time = getEventTime(game.state, recordedTime);
  switch (event.type) {
    case 'shot':
      game.applyAction({ type: 'add_shot', team: event.team, time });
      break;
    case 'goal': {
      const { team, scorer, assist1, assist2, penaltyShot } = event;
      game.applyAction({ type: 'add_goal', team, time, goal: { scorer, assist1, assist2, penaltyShot } });
      break;
    }
    case 'penalty': {
      const { team, playerNumber, penaltyType } = event;
      game.applyAction({
        type: 'add_penalty',
        team,
        time,
        penalty: { playerNumber, penaltyType, infraction: 'other' },
      });
      break;
    }
    case 'adjust_clock':
      game.applyAction({ type: 'adjust_clock', deltaMs: event.deltaSec * 1000 });
      break;
    case 'undo_goal': {
      const goal = findLatestEvent(game.state, 'goal', event.team);
      if (goal) game.applyAction({ type: 'undo_event', targetId: goal.id });
    }
  }
}

/** True when another penalty follows at the stoppage of `event`. A faceoff ends a stoppage. */
function hasPendingPenalty(event: RecordEvent, laterEvents: readonly RecordEvent[]): boolean {
  if (event.type === 'shootout_attempt') return false;
  const next = laterEvents.find(({ type }) => type === 'penalty' || type === 'faceoff');
  return next?.type === 'penalty' && next.period === event.period && next.clockSec === event.clockSec;
}

function answerCoincidentalPrompts(game: ScriptedGame, preference: CoincidentalChoice): void {
  for (const {
    choice,
    allowsFourOnFour,
    eventIds: [targetId],
  } of getPenaltyBox(game.state).stoppages) {
    if (choice || !targetId) continue;
    game.applyAction({
      type: 'set_coincidental_choice',
      targetId,
      choice: allowsFourOnFour ? preference : 'substitute',
    });
  }
}

function observeFaceoff(state: GameState): FaceoffObservation {
  const penaltySec: Record<string, number> = {};
  for (const { team, playerNumber, remainingMs } of state.penalties) {
    if (remainingMs === 0) continue;
    const key = `${team}:${String(playerNumber)}`;
    penaltySec[key] = (penaltySec[key] ?? 0) + Math.ceil(remainingMs / 1000);
  }
  return { skaters: getPenaltyBox(state).skaters, penaltySec };
}
