import type { IconName } from '@/components/Icon';
import { getPenalty, isPlayEvent } from '@/domain/events';
import { sumAdjustmentsMs, type FeedItem } from '@/domain/feed';
import { getInfraction } from '@/domain/infractions';
import { getTeamCode } from '@/domain/teams';
import { isolateText, markLeftToRight } from '@/domain/text/bidi';
import { formatPlayerNumber, joinWords } from '@/domain/text/describeEvents';
import { listGoalFlags } from '@/domain/text/describeSummary';
import {
  formatClockDelta,
  formatClockTime,
  formatPenaltyLength,
  formatPeriod,
  formatPeriodTime,
  formatScore,
} from '@/domain/text/format';
import type { GameState, Strength, Team } from '@/domain/types';

/** Primitive values only, so that a row re-renders only when its text changes. */
export interface FeedRowContent {
  icon: IconName;
  title: string;
  detail: string;
  timeLabel: string;
  team: Team | null;
  strength: Strength | null;
  isUndone: boolean;
  /** null for a row that cannot be edited. */
  editableEventId: string | null;
}

type RowText = Pick<FeedRowContent, 'icon' | 'title' | 'detail'> & { timeLabel?: string };

export function describeFeedItem(state: GameState, item: FeedItem): FeedRowContent {
  const { event } = item;
  return {
    timeLabel: formatPeriodTime(item.time),
    ...getRowText(state, item),
    team: event.team,
    strength: event.strength,
    isUndone: event.undone,
    editableEventId: isPlayEvent(event) ? event.id : null,
  };
}

function getRowText(state: GameState, { event, score, shots, adjustments }: FeedItem): RowText {
  const code = event.team ? markLeftToRight(isolateText(getTeamCode(state.game, event.team))) : '';
  switch (event.type) {
    case 'goal': {
      const detail = [joinWords(code, formatPlayerNumber(event.scorer)), ...listGoalFlags(event)].join(' · ');
      return { icon: 'goal-light', title: event.undone ? 'Goal' : `Goal ${formatScore(score)}`, detail };
    }
    case 'penalty': {
      const { infraction, playerNumber, durationSec } = getPenalty(state, event.id);
      const detail = `${joinWords(code, formatPlayerNumber(playerNumber))} · ${formatPenaltyLength(durationSec)}`;
      return { icon: 'whistle', title: getInfraction(infraction).label, detail };
    }
    case 'period_end': {
      const detail = `${formatScore(score)} · shots ${formatScore(shots)}`;
      return { icon: 'flag', title: `End of ${formatPeriod(event.period)}`, detail, timeLabel: '' };
    }
    case 'clock_adjust':
      return {
        icon: 'timer-outline',
        title: `Clock ${formatClockDelta(sumAdjustmentsMs(adjustments))}`,
        detail: `${formatClockTime(adjustments[0]?.clockBeforeMs ?? 0)} to ${formatClockTime(event.clockAfterMs ?? 0)}`,
        timeLabel: event.gameStatus === 'intermission' ? 'INT' : formatPeriod(event.period),
      };
    case 'shootout_attempt':
      return event.scored
        ? { icon: 'goal-light', title: 'Shootout goal', detail: code, timeLabel: 'SO' }
        : { icon: 'close', title: 'Shootout miss', detail: code, timeLabel: 'SO' };
    default:
      return { icon: 'puck', title: 'Shot', detail: code };
  }
}
