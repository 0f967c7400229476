import { comparePeriodTimes } from '../clock';
import { findPlayEvent, getPenalty, isPlayEvent } from '../events';
import { getPenaltyBox, listGoalsAndPenalties } from '../penalty-box/getPenaltyBox';
import type { BoxEntry } from '../penalty-box/types';
import { getTeamStatistics } from '../statistics';
import { getLeadingTeam, getScore, getTeamName, TEAMS } from '../teams';
import type { GameState, Strength } from '../types';
import { describeEvent, describePenalty, describePlayer, describeResult } from './describeEvents';
import {
  formatClockTime,
  formatCountdown,
  formatPenaltyMinutes,
  formatPeriodName,
  formatScore,
  formatSkaters,
} from './format';

const GOAL_DESCRIPTIONS: Record<Strength, string> = {
  even: 'an even-strength goal',
  pp: 'a power-play goal',
  sh: 'a shorthanded goal',
};

/** A sentence when the game ends, reopens or gets another result; otherwise null. */
export function describeOutcomeChange(
  { game: before }: GameState,
  { game: after }: GameState,
): string | null {
  if (before.status !== 'final') {
    return after.status === 'final' ? `This ends the game: ${describeResult(after)}.` : null;
  }
  if (after.status === 'final') {
    const isSame =
      before.result === after.result && getLeadingTeam(getScore(before)) === getLeadingTeam(getScore(after));
    return isSame ? null : `The result changes: ${describeResult(after)}.`;
  }

  const score = formatScore(getScore(after));
  if (after.status === 'shootout') return `The game reopens at ${score} for the shootout.`;
  if (after.status === 'live' && after.currentPeriod === before.currentPeriod) {
    const time = `${formatClockTime(after.clockRemainingMs)} left in ${formatPeriodName(after.currentPeriod)}`;
    return `The game reopens at ${score}, stopped with ${time}.`;
  }
  return before.endedEarly
    ? `The game reopens at ${score} in the intermission.`
    : `This ties the game ${score} and reopens it for overtime.`;
}

export function describeTotalChanges(before: GameState, after: GameState): string[] {
  const [scoreBefore, scoreAfter] = [formatScore(getScore(before.game)), formatScore(getScore(after.game))];
  if (scoreBefore !== scoreAfter) return [`The score goes from ${scoreBefore} to ${scoreAfter}.`];

  return TEAMS.flatMap((team) => {
    const name = getTeamName(after.game, team);
    const [totalsBefore, totalsAfter] = [getTeamStatistics(before)[team], getTeamStatistics(after)[team]];
    if (totalsBefore.shots !== totalsAfter.shots)
      return `${name} shots go from ${totalsBefore.shots} to ${totalsAfter.shots}.`;
    if (totalsBefore.penaltySec === totalsAfter.penaltySec) return [];
    const [minutesBefore, minutesAfter] = [
      formatPenaltyMinutes(totalsBefore.penaltySec),
      formatPenaltyMinutes(totalsAfter.penaltySec),
    ];
    return `${name} penalty minutes go from ${minutesBefore} to ${minutesAfter}.`;
  });
}

export function describeStrengthChanges(before: GameState, after: GameState): string[] {
  const effectsBefore = getPenaltyBox(before).goals;
  return [...getPenaltyBox(after).goals].flatMap(([eventId, { strength, releasedEventId }]) => {
    if ((effectsBefore.get(eventId)?.strength ?? 'even') === strength) return [];
    const goal = findPlayEvent(after, eventId);
    const release = releasedEventId
      ? ` and releases ${describePenalty(getPenalty(after, releasedEventId))}`
      : '';
    return goal ? `The ${describeEvent(after, goal)} becomes ${GOAL_DESCRIPTIONS[strength]}${release}.` : [];
  });
}

function listBoxEntries(state: GameState): BoxEntry[] {
  return TEAMS.flatMap((team) => getPenaltyBox(state).entries[team]);
}

/** An edit can change the player's number, so entries also match by their current penalty. */
function findMatchingEntry(entries: readonly BoxEntry[], { key, penalty }: BoxEntry): BoxEntry | undefined {
  return (
    entries.find((entry) => entry.key === key) ?? entries.find((entry) => entry.penalty.id === penalty.id)
  );
}

export function describeBoxChanges(before: GameState, after: GameState): string[] {
  if (after.game.status === 'final') return [];
  const entriesBefore = before.game.status === 'final' ? [] : listBoxEntries(before);
  const entriesAfter = listBoxEntries(after);

  const sentences = entriesAfter.flatMap((entry) => {
    const previous = findMatchingEntry(entriesBefore, entry);
    const timeLeft = formatCountdown(entry.remainingMs);
    if (!previous) {
      const verb = findPlayEvent(before, entry.penalty.eventId) ? 'returns' : 'goes';
      return `${describePlayer(after.game, entry.penalty)} ${verb} to the box with ${timeLeft}.`;
    }
    const previousTimeLeft = formatCountdown(previous.remainingMs);
    if (previousTimeLeft === timeLeft) return [];
    return `${describePenalty(entry.penalty)} goes from ${previousTimeLeft} to ${timeLeft}.`;
  });
  for (const entry of entriesBefore) {
    if (findMatchingEntry(entriesAfter, entry)) continue;
    sentences.push(`${describePlayer(before.game, entry.penalty)} leaves the box.`);
  }

  const skaters = formatSkaters(getPenaltyBox(after).skaters);
  if (skaters !== formatSkaters(getPenaltyBox(before).skaters)) sentences.push(`Teams play ${skaters}.`);
  return sentences;
}

/** The goals and penalties that added clock time moves. */
export function describeMovedEvents(before: GameState, after: GameState): string[] {
  const timesBefore = new Map(
    listGoalsAndPenalties(before).map(({ event, time }) => [event.id, { event, time }]),
  );
  return listGoalsAndPenalties(after).flatMap(({ event: { id }, time }) => {
    const previous = timesBefore.get(id);
    if (!previous || !isPlayEvent(previous.event) || comparePeriodTimes(previous.time, time) === 0) return [];
    return `${describeEvent(before, previous.event)} moves to ${formatCountdown(time.clockMs)}.`;
  });
}
