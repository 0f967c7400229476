import { isOvertime } from './clock';
import { appendEvent, applyChanges, countByTeam, listEvents } from './events';
import { convertToPeriodTime, getPeriodSpans } from './gameTime';
import { cachePenaltyBox, getPenaltyBox } from './penalty-box/getPenaltyBox';
import type { PenaltyBox } from './penalty-box/types';
import { getShootout } from './shootout';
import type { Game, GameEvent, GameState, Penalty } from './types';

/** Writes every stored value that follows from the events. No other function writes these values. */
export function deriveState(state: GameState, nowMs: number): GameState {
  const box = getPenaltyBox(state);
  const isFinal = state.game.status === 'final';
  const penaltyEnds = listPenaltyEnds(state, box);

  let derived: GameState = {
    game: applyChanges(state.game, deriveScore(state)),
    events: updateDerivedEvents(state, box, penaltyEnds),
    penalties: state.penalties.map((penalty) => applyChanges(penalty, deriveProgress(penalty, box, isFinal))),
  };
  const storedEndIds = new Set(listEvents(state, 'penalty_end').map(({ id }) => id));
  for (const [id, penaltyEnd] of penaltyEnds) {
    if (!storedEndIds.has(id))
      derived = appendEvent(derived, nowMs, { id, type: 'penalty_end', ...penaltyEnd });
  }
  cachePenaltyBox(derived, box);
  return derived;
}

/** Updates goal strengths and stored `penalty_end` events. Returns `state.events` itself if none changes. */
function updateDerivedEvents(
  state: GameState,
  box: PenaltyBox,
  penaltyEnds: ReadonlyMap<string, PenaltyEnd>,
): readonly GameEvent[] {
  /** null for a `penalty_end` whose penalty no longer ends. */
  const deriveEvent = (event: GameEvent): GameEvent | null => {
    if (event.type === 'penalty_end') {
      const penaltyEnd = penaltyEnds.get(event.id);
      return penaltyEnd ? applyChanges(event, penaltyEnd) : null;
    }
    const goal = event.type === 'goal' && box.goals.get(event.id);
    return goal ? applyChanges(event, { strength: goal.strength }) : event;
  };

  const candidates = [...listEvents(state, 'goal'), ...listEvents(state, 'penalty_end')];
  if (candidates.every((event) => deriveEvent(event) === event)) return state.events;
  return state.events.map(deriveEvent).filter((event) => event !== null);
}

function deriveScore(state: GameState): Pick<Game, 'homeScore' | 'awayScore' | 'result'> {
  const goals = listEvents(state, 'goal');
  const score = countByTeam(goals);
  const shootoutWinner = getShootout(state).winner;
  if (shootoutWinner) score[shootoutWinner] += 1;
  const scores = { homeScore: score.home, awayScore: score.away };

  if (state.game.status !== 'final') return { ...scores, result: null };
  if (shootoutWinner) return { ...scores, result: 'shootout' };
  if (score.home === score.away) return { ...scores, result: 'tie' };
  return { ...scores, result: goals.some((goal) => isOvertime(goal.period)) ? 'ot' : 'regulation' };
}

function deriveProgress(penalty: Penalty, box: PenaltyBox, isFinal: boolean): Partial<Penalty> {
  const progress = box.penalties.get(penalty.eventId);
  if (!progress) return { status: 'released', remainingMs: 0, minorSegmentsLeft: 0, reducesSkaters: false };

  const { status, remainingMs, minorSegmentsLeft, reducesSkaters } = progress;
  if (isFinal && remainingMs > 0)
    return { status: 'expired', remainingMs: 0, minorSegmentsLeft: 0, reducesSkaters };
  return { status, remainingMs, minorSegmentsLeft, reducesSkaters };
}

type PenaltyEnd = Pick<GameEvent, 'team' | 'period' | 'clockMs'>;

/** The `penalty_end` events that should exist, by id, in order of game time. */
function listPenaltyEnds(state: GameState, box: PenaltyBox): Map<string, PenaltyEnd> {
  const spans = getPeriodSpans(state);
  const endings = state.penalties.flatMap((penalty) => {
    const gameTimeMs = box.penalties.get(penalty.eventId)?.endedAtGameTimeMs ?? null;
    return gameTimeMs === null ? [] : { penalty, gameTimeMs };
  });
  return new Map(
    endings
      .sort((left, right) => left.gameTimeMs - right.gameTimeMs)
      .map(({ penalty, gameTimeMs }) => [
        `${penalty.id}:end`,
        { team: penalty.team, ...convertToPeriodTime(spans, gameTimeMs) },
      ]),
  );
}
