import { isPlayEvent, type PlayEvent } from './events';
import { listGoalsAndPenalties } from './penalty-box/getPenaltyBox';
import type { GameState, PerTeam } from './types';

export interface TimelineGoal {
  goal: PlayEvent;
  /** The score after this goal. */
  score: PerTeam<number>;
}

/** The goals that are not undone, in order of game time. */
export function getGoalTimeline(state: GameState): TimelineGoal[] {
  const score = { home: 0, away: 0 };
  return listGoalsAndPenalties(state).flatMap(({ event }) => {
    if (!isPlayEvent(event) || event.type !== 'goal') return [];
    score[event.team] += 1;
    return { goal: event, score: { ...score } };
  });
}
