import { findUnansweredStoppage } from '@/domain/penalty-box/getPenaltyBox';
import { getTeamStatistics } from '@/domain/statistics';
import type { CoincidentalChoice, PenaltyType } from '@/domain/types';
import { createTestGame, type TestGame } from '@/test/createTestGame';

type PlayerPenalty = [playerNumber: number, penaltyType?: PenaltyType];

/** Penalties to both teams at 3:00. `lastEventId` is the last away penalty. */
function addStoppage(game: TestGame, home: PlayerPenalty[], away: PlayerPenalty[]) {
  for (const penalty of home) game.addPenalty('3:00', 'home', ...penalty);
  for (const penalty of away) game.addPenalty('3:00', 'away', ...penalty);
  return game;
}

function setChoice(game: TestGame, choice: CoincidentalChoice, targetId = game.lastEventId) {
  return game.applyAction({ type: 'set_coincidental_choice', targetId, choice });
}

const createMinorsGame = (game = createTestGame()) => addStoppage(game, [[3]], [[8]]);

describe('the offer', () => {
  test('needs the same timestamp', () => {
    const game = createTestGame().addPenalty('3:01', 'home', 3).addPenalty('3:00', 'away', 8);

    expect(findUnansweredStoppage(game.state)).toBeUndefined();
  });

  test('when ignored leaves each penalty costing a skater', () => {
    expect(addStoppage(createTestGame(), [[3, 'major']], [[8, 'major']]).getSkaters()).toBe('4v4');
  });

  test('ends with an answer', () => {
    expect(findUnansweredStoppage(setChoice(createMinorsGame(), 'separate').state)).toBeUndefined();
  });

  test.each([
    ['one minor each', true, () => createMinorsGame()],
    [
      'a misconduct running',
      true,
      () => createMinorsGame(createTestGame().addPenalty('4:00', 'home', 9, 'misconduct')),
    ],
    ['another minor running', false, () => createMinorsGame(createTestGame().addPenalty('4:00', 'home', 9))],
    ['3 skaters a side', false, () => createMinorsGame(createTestGame({ skaters: 3 }))],
    [
      '3-on-3 overtime',
      false,
      () => createMinorsGame(createTestGame({ otSkaterCount: 3 }).playUntil('OT 4:00')),
    ],
    ['a double minor', false, () => addStoppage(createTestGame(), [[3]], [[8, 'double_minor']])],
    ['one major each', false, () => addStoppage(createTestGame(), [[3, 'major']], [[8, 'major']])],
  ])('with %s includes 4v4: %s', (_, expectedAllowed, createGame) => {
    expect(findUnansweredStoppage(createGame().state)?.allowsFourOnFour).toBe(expectedAllowed);
  });
});

describe('Substitute', () => {
  test.each<[string, string, PlayerPenalty[], PlayerPenalty[]]>([
    ['a major each', '5v5', [[3, 'major']], [[8, 'major']]],
    ['a minor against a double minor', '5v4', [[3]], [[8, 'double_minor']]],
    ['a double minor against two minors', '5v5', [[3, 'double_minor']], [[8], [9]]],
    ['a major against a major and a minor', '5v4', [[3, 'major']], [[8, 'major'], [8]]],
    ['a minor against a double minor and a minor', '5v4', [[3]], [[8, 'double_minor'], [9]]],
    ['a major and a minor against two minors', '4v4', [[3, 'major'], [4]], [[8], [9]]],
  ])('with %s plays %s', (_, expectedSkaters, home, away) => {
    expect(setChoice(addStoppage(createTestGame(), home, away), 'substitute').getSkaters()).toBe(
      expectedSkaters,
    );
  });

  test('counts the minutes and runs the time of cancelled penalties', () => {
    const game = setChoice(createMinorsGame(), 'substitute').playUntil('2:00');

    expect(game.getBox('away')).toEqual(['#8 1:00']);
    expect(getTeamStatistics(game.state).away.penaltySec).toBe(120);
  });

  test('takes no slot', () => {
    const game = setChoice(createMinorsGame(), 'substitute')
      .addPenalty('2:50', 'away', 1)
      .addPenalty('2:40', 'away', 2);

    expect(game.getActivePlayerNumbers('away')).toEqual([8, 1, 2]);
  });

  test("serves a player's uncancelled minor before the cancelled major", () => {
    const game = setChoice(addStoppage(createTestGame(), [[3, 'major']], [[8, 'major'], [8]]), 'substitute');

    game.playUntil('1:00');

    expect([game.getSkaters(), game.getBox('away')]).toEqual(['5v5', ['#8 5:00']]);
  });

  test('lets a goal release only the uncancelled half of a double minor', () => {
    const game = setChoice(addStoppage(createTestGame(), [[3]], [[8, 'double_minor']]), 'substitute');

    game.addGoal('2:30', 'home');

    expect([game.getSkaters(), game.getBox('away')]).toEqual(['5v5', ['#8 2:00']]);
  });

  test("has no effect with one team's penalty undone", () => {
    const game = createMinorsGame();
    const awayPenaltyId = game.lastEventId;

    expect(setChoice(game, 'substitute').undoEvent(awayPenaltyId).getSkaters()).toBe('4v5');
  });
});

describe('Play 4v4', () => {
  test('costs each team a skater', () => {
    expect(setChoice(createMinorsGame(), 'four_on_four').getSkaters()).toBe('4v4');
  });

  test('is never released by a goal', () => {
    const game = setChoice(createMinorsGame(), 'four_on_four').addPenalty('2:40', 'away', 9, 'major');

    expect(game.addGoal('2:00', 'home').getBox('away')).toEqual(['#8 1:00', '#9 4:20']);
  });

  test('acts as Substitute once it no longer qualifies', () => {
    expect(setChoice(createMinorsGame(), 'four_on_four').addPenalty('3:00', 'away', 9).getSkaters()).toBe(
      '5v4',
    );
  });

  test('is refused when it is not offered', () => {
    const game = addStoppage(createTestGame(), [[3, 'major']], [[8, 'major']]);

    expect(
      game.tryAction({ type: 'set_coincidental_choice', targetId: game.lastEventId, choice: 'four_on_four' }),
    ).toBe('4v4 needs exactly one minor each, with both teams at full strength.');
  });

  test('can be changed to Substitute later', () => {
    const game = createMinorsGame();
    const targetId = game.lastEventId;
    setChoice(game, 'four_on_four').playUntil('2:00');

    expect(setChoice(game, 'substitute', targetId).getSkaters()).toBe('5v5');
  });
});
