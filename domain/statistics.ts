import { memoize } from './memoize';
import { countByTeam, listEvents } from './events';
import { getPeriodSpans, isPeriodPlayed } from './gameTime';
import { mapTeams } from './teams';
import type { GameState, PerTeam } from './types';

/** Shootout attempts, and the goal awarded for winning a shootout, count in none of these. */
export interface TeamStatistics {
  goals: number;
  /** Shot events plus goal events. */
  shots: number;
  penaltySec: number;
  powerPlayGoals: number;
}

interface PeriodStatistics {
  period: number;
  goals: PerTeam<number>;
  shots: PerTeam<number>;
}

export const getTeamStatistics = memoize((state: GameState): PerTeam<TeamStatistics> => {
  const goalEvents = listEvents(state, 'goal');
  const goals = countByTeam(goalEvents);
  const plainShots = countByTeam(listEvents(state, 'shot'));
  const powerPlayGoals = countByTeam(goalEvents.filter((goal) => goal.strength === 'pp'));
  const penaltyEventIds = new Set(listEvents(state, 'penalty').map((event) => event.id));

  return mapTeams((team) => ({
    goals: goals[team],
    shots: goals[team] + plainShots[team],
    powerPlayGoals: powerPlayGoals[team],
    penaltySec: state.penalties
      .filter((penalty) => penalty.team === team && penaltyEventIds.has(penalty.eventId))
      .reduce((total, penalty) => total + penalty.durationSec, 0),
  }));
});

/** One item per period, except for a last period that was never played. */
export function getPeriodStatistics(state: GameState): PeriodStatistics[] {
  const goals = listEvents(state, 'goal');
  const shots = [...goals, ...listEvents(state, 'shot')];
  return getPeriodSpans(state)
    .filter(
      ({ period }) => period === 1 || period < state.game.currentPeriod || isPeriodPlayed(state, period),
    )
    .map(({ period }) => ({
      period,
      goals: countByTeam(goals.filter((event) => event.period === period)),
      shots: countByTeam(shots.filter((event) => event.period === period)),
    }));
}
