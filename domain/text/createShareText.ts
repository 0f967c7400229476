import { getGoalTimeline, type TimelineGoal } from '../goalTimeline';
import { getShootout } from '../shootout';
import { getPeriodStatistics, getTeamStatistics } from '../statistics';
import { getScore, getTeamName, TEAMS } from '../teams';
import type { Game, GameState, PerTeam, Team } from '../types';
import { isolateText, markLeftToRight } from './bidi';
import { formatPlayerNumber, joinWords, STRENGTH_NAMES } from './describeEvents';
import { describeAssists, describeFinal, listGoalFlags } from './describeSummary';
import {
  formatPenaltyMinutes,
  formatPeriod,
  formatPeriodTime,
  formatScore,
  formatShootingPercentage,
} from './format';
import { formatFullDateTime } from './formatDates';

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function formatName(game: Game, team: Team): string {
  return isolateText(getTeamName(game, team));
}

function formatMatchup(game: Game, score: PerTeam<number>): string {
  return `${formatName(game, 'home')} ${formatScore(score)} ${formatName(game, 'away')}`;
}

function listHeadlineLines({ game }: GameState): string[] {
  return [
    `🏒 ${formatMatchup(game, getScore(game))}`,
    describeFinal(game) + (game.endedEarly ? ' (ended early)' : ''),
    formatFullDateTime(game.createdAt),
  ];
}

function listPeriodLines(state: GameState): string[] {
  const periods = getPeriodStatistics(state).map(
    ({ period, goals }) => `${formatPeriod(period)} ${formatScore(goals)}`,
  );
  const { lastAttempt, goals } = getShootout(state);
  const shootoutLines = lastAttempt ? [`Shootout: ${formatMatchup(state.game, goals)}`] : [];
  return [`By period: ${periods.join(', ')}`, ...shootoutLines];
}

function describeGoal(game: Game, { goal, score }: TimelineGoal): string {
  const strength = goal.strength === 'pp' || goal.strength === 'sh' ? [STRENGTH_NAMES[goal.strength]] : [];
  return joinWords(
    formatScore(score),
    formatName(game, goal.team),
    formatPlayerNumber(goal.scorer),
    describeAssists(goal),
    `(${[formatPeriodTime(goal), ...strength, ...listGoalFlags(goal)].join(', ')})`,
  );
}

function listGoalLines(state: GameState): string[] {
  const lines = getGoalTimeline(state).map((timelineGoal) => describeGoal(state.game, timelineGoal));
  return lines.length === 0 ? [] : ['Goals', ...lines];
}

function describeTeamStatistics(state: GameState, team: Team): string {
  const { goals, shots, penaltySec, powerPlayGoals } = getTeamStatistics(state)[team];
  const statisticTexts = [
    formatCount(shots, 'shot'),
    shots > 0 ? `${formatShootingPercentage(goals, shots)} shooting` : '',
    `${formatPenaltyMinutes(penaltySec)} penalty min`,
    powerPlayGoals > 0 ? formatCount(powerPlayGoals, 'power-play goal') : '',
  ];
  return `${formatName(state.game, team)}: ${statisticTexts.filter(Boolean).join(', ')}`;
}

/** A final game as plain text. It has no markup and no columns, since chat apps keep neither. */
export function createShareText(state: GameState): string {
  const paragraphs = [
    listHeadlineLines(state),
    listPeriodLines(state),
    listGoalLines(state),
    TEAMS.map((team) => describeTeamStatistics(state, team)),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map(markLeftToRight).join('\n'))
    .join('\n\n');
}
