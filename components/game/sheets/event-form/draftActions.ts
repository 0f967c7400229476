import type { GameAction } from '@/domain/commands/types';
import { formatClockKeys } from '@/domain/text/parseClockTime';
import type { PeriodTime } from '@/domain/types';

import { getGoalDetails } from '../parts/goalDraft';
import { pickChanges } from '../parts/pickChanges';
import { getPenaltyDetails, type EventDraft } from './eventDraft';

type EventChanges = Omit<Extract<GameAction, { type: 'edit_event' }>, 'type' | 'targetId' | 'time'>;

function isTimeChanged(initial: EventDraft, draft: EventDraft): boolean {
  return (
    initial.period !== draft.period ||
    formatClockKeys(initial.clock.keys) !== formatClockKeys(draft.clock.keys)
  );
}

/** An unchanged field is undefined. */
function getEventChanges(initial: EventDraft, draft: EventDraft): EventChanges {
  return {
    team: draft.team === initial.team ? undefined : draft.team,
    goal: pickChanges(getGoalDetails(initial.goal), getGoalDetails(draft.goal)),
    penalty: pickChanges(getPenaltyDetails(initial.penalty), getPenaltyDetails(draft.penalty)),
    coincidentalChoice:
      draft.coincidentalChoice === initial.coincidentalChoice ? undefined : draft.coincidentalChoice,
  };
}

export function isDraftChanged(initial: EventDraft, draft: EventDraft): boolean {
  return isTimeChanged(initial, draft) || Object.values(getEventChanges(initial, draft)).some(Boolean);
}

/** Carries only the changed fields, so the others keep whatever happened to them while the form was open. */
export function createEditAction(
  targetId: string,
  initial: EventDraft,
  draft: EventDraft,
  time: PeriodTime,
): GameAction {
  return {
    type: 'edit_event',
    targetId,
    time: isTimeChanged(initial, draft) ? time : undefined,
    ...getEventChanges(initial, draft),
  };
}

export function createAddAction({ type, team, goal, penalty }: EventDraft, time: PeriodTime): GameAction {
  switch (type) {
    case 'goal':
      return { type: 'add_goal', team, time, goal: getGoalDetails(goal) };
    case 'shot':
      return { type: 'add_shot', team, time };
    case 'penalty':
      return { type: 'add_penalty', team, time, penalty: getPenaltyDetails(penalty) };
  }
}
