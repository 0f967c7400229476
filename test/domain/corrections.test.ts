import type { GameAction } from '@/domain/commands/types';
import { getTeamStatistics } from '@/domain/statistics';
import { createTestGame, parsePeriodTime, type TestGame } from '@/test/createTestGame';

type EventChanges = Omit<Extract<GameAction, { type: 'edit_event' }>, 'type' | 'targetId'>;

/** Away #7 has 1:00 left of a minor from 12:00. */
function createPenaltyGame(playerNumber: number | null = 7) {
  const game = createTestGame().addPenalty('12:00', 'away', playerNumber);
  const targetId = game.lastEventId;
  return { game: game.playUntil('11:00'), targetId };
}

function editEvent(game: TestGame, targetId: string, changes: EventChanges) {
  return game.applyAction({ type: 'edit_event', targetId, ...changes });
}

describe('editing', () => {
  test('adds a number to a running penalty without resetting it', () => {
    const { game, targetId } = createPenaltyGame(null);

    expect(editEvent(game, targetId, { penalty: { playerNumber: 27 } }).getBox('away')).toEqual(['#27 1:00']);
  });

  test("changes a penalty's length and the penalty minutes", () => {
    const { game, targetId } = createPenaltyGame();

    editEvent(game, targetId, { penalty: { penaltyType: 'major' } });

    expect(game.getBox('away')).toEqual(['#7 4:00']);
    expect(getTeamStatistics(game.state).away.penaltySec).toBe(300);
  });

  test("changes a penalty's team", () => {
    const { game, targetId } = createPenaltyGame();

    expect(editEvent(game, targetId, { team: 'home' }).getSkaters()).toBe('4v5');
  });

  test("changes a penalty's time", () => {
    const { game, targetId } = createPenaltyGame();

    expect(editEvent(game, targetId, { time: parsePeriodTime('12:20') }).getBox('away')).toEqual(['#7 0:40']);
  });

  test("changes a goal's team", () => {
    const game = createTestGame().addGoal('12:00', 'home');

    expect(editEvent(game, game.lastEventId, { team: 'away' }).getScore()).toBe('0–1');
  });

  test('moves a goal 5 s earlier, where it becomes a power-play goal and releases the minor', () => {
    const game = createPenaltyGame().game.addGoal('9:58', 'home');
    const goalId = game.lastEventId;

    editEvent(game, goalId, { time: parsePeriodTime('10:03') });

    expect([game.getEvent(goalId).strength, game.state.penalties[0]?.status]).toEqual(['pp', 'released']);
  });

  test('refuses an assist that repeats the stored scorer', () => {
    const game = createTestGame().addGoal('12:00', 'home', { scorer: 9 });

    expect(game.tryAction({ type: 'edit_event', targetId: game.lastEventId, goal: { assist1: 9 } })).toBe(
      '#9 is entered twice. The scorer and assists must differ.',
    );
  });

  test('refuses an unknown event', () => {
    expect(createTestGame().tryAction({ type: 'edit_event', targetId: 'unknown' })).toBe(
      'That entry is no longer in this game.',
    );
  });
});

test('a restored penalty has served the time played since its timestamp', () => {
  const { game, targetId } = createPenaltyGame();

  game.undoEvent(targetId).playUntil('10:30').applyAction({ type: 'restore_event', targetId });

  expect(game.getBox('away')).toEqual(['#7 0:30']);
});

describe('a missed event', () => {
  test('that is a penalty changes the strength of a later goal', () => {
    const game = createTestGame().addGoal('11:00', 'home');
    const goalId = game.lastEventId;
    const penalty = { playerNumber: 7, infraction: 'tripping', penaltyType: 'minor' } as const;

    game.applyAction({ type: 'add_penalty', team: 'away', time: parsePeriodTime('12:00'), penalty });

    expect(game.getEvent(goalId).strength).toBe('pp');
  });

  test('can be entered after the final', () => {
    const game = createTestGame().playUntil('OT 0:00');

    game.applyAction({ type: 'add_shot', team: 'away', time: parsePeriodTime('2nd 4:00') });

    expect(getTeamStatistics(game.state).away.shots).toBe(1);
  });

  test.each([
    ['2nd 9:59', '9:59 is later than the clock. Enter a time from 10:00 to 20:00.'],
    ['1st 4:59', '4:59 is after the 1st ended. Enter a time from 5:00 to 20:00.'],
    ['1st 20:01', '20:01 is beyond the length of the 1st. Enter a time from 5:00 to 20:00.'],
    ['3rd 10:00', 'The game has not reached the 3rd.'],
  ])('at %s is refused with the cause', (time, expectedRejection) => {
    const game = createTestGame().playUntil('5:00').endPeriod().playUntil('2nd 10:00');

    expect(game.tryAction({ type: 'add_shot', team: 'home', time: parsePeriodTime(time) })).toBe(
      expectedRejection,
    );
  });
});

describe('Release now', () => {
  function createReleasedGame() {
    const { game, targetId } = createPenaltyGame();
    return { game: game.applyAction({ type: 'release_penalty', targetId }), targetId };
  }

  test('ends the penalty at the current game time and keeps its minutes', () => {
    const { game } = createReleasedGame();

    expect(game.state.penalties).toMatchObject([{ status: 'released', releasedAtGameTimeMs: 540_000 }]);
    expect(getTeamStatistics(game.state).away.penaltySec).toBe(120);
  });

  test('can be cancelled', () => {
    const { game, targetId } = createReleasedGame();

    game.playUntil('10:40').applyAction({ type: 'cancel_release', targetId });

    expect(game.getBox('away')).toEqual(['#7 0:40']);
  });

  test('is dropped when the penalty is moved to a later time', () => {
    const { game, targetId } = createReleasedGame();

    editEvent(game.playUntil('10:00'), targetId, { time: parsePeriodTime('10:30') });

    expect(game.getBox('away')).toEqual(['#7 1:30']);
  });

  test('is refused for a penalty that has ended', () => {
    const { game, targetId } = createPenaltyGame();

    expect(game.playUntil('10:00').tryAction({ type: 'release_penalty', targetId })).toBe(
      'That penalty has already ended.',
    );
  });
});
