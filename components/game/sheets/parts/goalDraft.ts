import { createPlayerNumberInput, type PlayerNumberInput } from '@/domain/text/playerNumberInput';
import type { GoalDetails } from '@/domain/types';

export interface GoalDraft extends Pick<GoalDetails, 'penaltyShot' | 'emptyNet'> {
  /** The scorer and the two assists. */
  players: PlayerNumberInput;
}

export function createGoalDraft(goal: Partial<GoalDetails> = {}): GoalDraft {
  const { scorer = null, assist1 = null, assist2 = null, penaltyShot = false, emptyNet = false } = goal;
  return { players: createPlayerNumberInput([scorer, assist1, assist2]), penaltyShot, emptyNet };
}

export function getGoalDetails({ players, penaltyShot, emptyNet }: GoalDraft): GoalDetails {
  const [scorer = null, assist1 = null, assist2 = null] = players.numbers;
  return { scorer, assist1, assist2, penaltyShot, emptyNet };
}

/** Keeps the first occurrence of each number. */
export function clearRepeatedNumbers(draft: GoalDraft): GoalDraft {
  const numbers = draft.players.numbers.map((value, index, all) =>
    all.indexOf(value) === index ? value : null,
  );
  return { ...draft, players: { ...draft.players, numbers } };
}
