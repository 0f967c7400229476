import { synchronizeClock } from '@/domain/advanceGame';
import { findReopenablePeriod } from '@/domain/commands/periodCommands';
import { getPenalty, type PlayEvent } from '@/domain/events';
import { getEventTime, getLatestTime } from '@/domain/gameTime';
import { getDefaultPenaltyType, getInfraction, type Infraction } from '@/domain/infractions';
import { findStoppage } from '@/domain/penalty-box/getPenaltyBox';
import { applyClockKey, createClockInput, type ClockInput } from '@/domain/text/clockInput';
import { formatCountdown } from '@/domain/text/format';
import {
  applyPlayerKey,
  createPlayerNumberInput,
  type PlayerNumberInput,
} from '@/domain/text/playerNumberInput';
import type {
  CoincidentalChoice,
  GameState,
  PenaltyDetails,
  PenaltyType,
  PeriodTime,
  Team,
} from '@/domain/types';

import { createGoalDraft, type GoalDraft } from '../parts/goalDraft';
import { resolvePenaltyType } from '../parts/penaltyLengths';

export interface PenaltyDraft {
  player: PlayerNumberInput;
  infraction: Infraction;
  /** null while the length follows the infraction's default. */
  selectedType: PenaltyType | null;
}

/** The form's state. Of `goal` and `penalty`, only the one that `type` names is saved. */
export interface EventDraft {
  type: PlayEvent['type'];
  team: Team;
  period: number;
  clock: ClockInput;
  /** The number pad edits the time instead of a player number. A shot has only the time. */
  isClockSelected: boolean;
  goal: GoalDraft;
  penalty: PenaltyDraft;
  coincidentalChoice: CoincidentalChoice;
}

function createPenaltyDraft({ playerNumber, infraction: code, penaltyType }: PenaltyDetails): PenaltyDraft {
  const infraction = getInfraction(code);
  const selectedType = penaltyType === getDefaultPenaltyType(infraction) ? null : penaltyType;
  return { player: createPlayerNumberInput([playerNumber]), infraction, selectedType };
}

export function getPenaltyDetails({ player, infraction, selectedType }: PenaltyDraft): PenaltyDetails {
  return {
    playerNumber: player.numbers[0] ?? null,
    infraction: infraction.code,
    penaltyType: resolvePenaltyType(infraction, selectedType),
  };
}

function createBlankDraft({ period, clockMs }: PeriodTime): EventDraft {
  return {
    type: 'goal',
    team: 'home',
    period,
    clock: createClockInput(formatCountdown(clockMs)),
    isClockSelected: false,
    goal: createGoalDraft(),
    penalty: createPenaltyDraft({ playerNumber: null, infraction: 'other', penaltyType: 'minor' }),
    coincidentalChoice: 'separate',
  };
}

/** Starts at the latest time played, which is the end of the previous period until the next one starts. */
export function createMissedEventDraft(state: GameState, nowMs: number): EventDraft {
  return createBlankDraft(getLatestTime(synchronizeClock(state, nowMs), findReopenablePeriod(state)?.period));
}

export function createEventDraft(state: GameState, event: PlayEvent): EventDraft {
  const blankDraft = createBlankDraft(getEventTime(state, event));
  return {
    ...blankDraft,
    type: event.type,
    team: event.team,
    goal: createGoalDraft(event),
    penalty: event.type === 'penalty' ? createPenaltyDraft(getPenalty(state, event.id)) : blankDraft.penalty,
    coincidentalChoice: findStoppage(state, event.id)?.choice ?? 'separate',
  };
}

export function isClockActive({ type, isClockSelected }: EventDraft): boolean {
  return isClockSelected || type === 'shot';
}

export function applyDraftKey(draft: EventDraft, key: string): EventDraft {
  const { type, clock, goal, penalty } = draft;
  if (isClockActive(draft)) return { ...draft, clock: applyClockKey(clock, key) };
  return type === 'goal'
    ? { ...draft, goal: { ...goal, players: applyPlayerKey(goal.players, key) } }
    : { ...draft, penalty: { ...penalty, player: applyPlayerKey(penalty.player, key) } };
}
