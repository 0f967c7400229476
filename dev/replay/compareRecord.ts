import { isDeepStrictEqual } from 'node:util';

import { formatPeriodTime } from '@/domain/text/format';

import type { GameRecord } from './record';
import type { Observation } from './replayRecord';

export interface Comparison {
  field: string;
  location: string;
  expected: unknown;
  observed: unknown;
  isMatch: boolean;
}

/** One comparison for each `expected…` value that `record` has. */
export function compareRecord(record: GameRecord, observation: Observation): Comparison[] {
  const comparisons: Comparison[] = [];
  const compareValues = (field: string, location: string, expected: unknown, observed: unknown): void => {
    if (expected === undefined || expected === null) return;
    comparisons.push({ field, location, expected, observed, isMatch: isDeepStrictEqual(expected, observed) });
  };
  const formatLocation = ({ period, clockSec }: { period: number; clockSec: number }): string =>
    `${record.id} ${formatPeriodTime({ period, clockMs: clockSec * 1000 })}`;

  for (const [index, faceoff] of record.events.filter((event) => event.type === 'faceoff').entries()) {
    const observed = observation.faceoffs[index];
    compareValues('skaters', formatLocation(faceoff), faceoff.expectedSkaterCounts, observed?.skaters);
    compareValues('penaltySec', formatLocation(faceoff), faceoff.expectedPenaltySec, observed?.penaltySec);
  }
  for (const [index, goal] of record.events.filter((event) => event.type === 'goal').entries()) {
    compareValues('strength', formatLocation(goal), goal.expectedStrength, observation.goalStrengths[index]);
  }
  for (const field of ['score', 'shots', 'penaltyMinutes', 'result'] as const) {
    compareValues(field, record.id, record.expected?.[field], observation[field]);
  }
  return comparisons;
}
