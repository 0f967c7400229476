import { PenaltyBoxSimulation } from './PenaltyBoxSimulation';
import type { PenaltyBox, PenaltyBoxInput } from './types';

/** Replays the goals and penalties up to `gameTimeMs`. Every penalty rule is evaluated here. */
export function computePenaltyBox({ format, timeline, gameTimeMs, period }: PenaltyBoxInput): PenaltyBox {
  const simulation = new PenaltyBoxSimulation(format, timeline);
  for (const input of timeline) {
    simulation.advanceTo(input.gameTimeMs);
    if (input.kind === 'penalty') simulation.addPenalty(input);
    else if (input.kind === 'goal') simulation.addGoal(input);
    else simulation.releasePenalty(input);
  }
  simulation.advanceTo(gameTimeMs);

  const snapshot = simulation.createSnapshot(period);
  return { ...snapshot, msUntilStrengthChange: simulation.advanceToStrengthChange(period) - gameTimeMs };
}
