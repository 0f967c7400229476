import { getTeamStatistics } from '@/domain/statistics';
import { createTestGame } from '@/test/createTestGame';

const YOUTH_LENGTHS = { minorLengthSec: 90, majorLengthSec: 240, misconductLengthSec: 480 };

describe('penalty lengths', () => {
  test.each([
    ['minor', 2, 90],
    ['double_minor', 4, 180],
    ['major', 5, 240],
    ['misconduct', 10, 480],
    ['game_misconduct', 10, 600],
  ] as const)('a youth %s has minutes %i and durationSec %i', (penaltyType, minutes, durationSec) => {
    const game = createTestGame(YOUTH_LENGTHS).addPenalty('10:00', 'away', 7, penaltyType);

    expect(game.state.penalties).toMatchObject([{ minutes, durationSec }]);
  });

  test('the totals sum the real lengths', () => {
    const game = createTestGame(YOUTH_LENGTHS).addPenalty('10:00', 'away', 7, 'double_minor');

    expect(getTeamStatistics(game.addPenalty('5:00', 'away', 8).state).away.penaltySec).toBe(270);
  });

  test('a goal leaves one youth minor of a double minor', () => {
    const game = createTestGame(YOUTH_LENGTHS).addPenalty('10:00', 'away', 7, 'double_minor');

    expect(game.addGoal('9:30', 'home').getBox('away')).toEqual(['#7 1:30']);
  });
});

describe('tie-breaks', () => {
  test.each([
    ['none', 'final', 3, 'tie'],
    ['ot', 'final', 4, 'tie'],
    ['shootout', 'shootout', 3, null],
    ['ot_then_shootout', 'shootout', 4, null],
    ['repeated_ot', 'intermission', 5, null],
  ] as const)(
    'a scoreless game with %s reaches status %s after period %i',
    (tieBreak, status, currentPeriod, result) => {
      const game = createTestGame({ tieBreak }).playUntil('2OT 0:00');

      expect(game.state.game).toMatchObject({ status, currentPeriod, result });
    },
  );

  test('a goal in 2OT wins the game', () => {
    const game = createTestGame({ tieBreak: 'repeated_ot' }).addGoal('2OT 3:00', 'home');

    expect(game.state.game).toMatchObject({ status: 'final', result: 'ot', currentPeriod: 5 });
  });

  test('an overtime intermission of 0 is skipped while the others stay', () => {
    const game = createTestGame({ otIntermissionSec: 0 }).playUntil('2nd 0:00');

    expect(game.state.game.status).toBe('intermission');
    expect(game.playUntil('3rd 0:00').getClockLabel()).toBe('OT 5:00');
  });
});

describe('overtime with fewer skaters', () => {
  test.each([
    [5, 3, 0, 0, '3v3'],
    [5, 3, 0, 1, '4v3'],
    [5, 3, 0, 2, '5v3'],
    [5, 3, 1, 1, '3v3'],
    [5, 3, 2, 1, '3v4'],
    [5, 4, 0, 1, '4v3'],
    [5, 4, 0, 2, '5v3'],
    [5, 4, 1, 1, '3v3'],
    [4, 3, 0, 2, '4v3'],
  ])(
    '%i skaters, %i in overtime, with %i home and %i away penalties play %s',
    (skaters, otSkaterCount, homeCount, awayCount, expectedSkaters) => {
      const game = createTestGame({ skaters, otSkaterCount }).playUntil('OT 4:00');

      for (let index = 0; index < homeCount; index += 1) game.addPenalty('4:00', 'home', index);
      for (let index = 0; index < awayCount; index += 1) game.addPenalty('3:50', 'away', index);

      expect(game.getSkaters()).toBe(expectedSkaters);
    },
  );

  test('a 5v4 at the end of regulation carries over as 4v3', () => {
    const game = createTestGame({ otSkaterCount: 3 }).addPenalty('3rd 0:30', 'away', 7);

    expect(game.playUntil('OT 5:00').getSkaters()).toBe('4v3');
  });

  test('a goal at 4v3 is a power-play goal', () => {
    const game = createTestGame({ otSkaterCount: 3 })
      .addPenalty('OT 4:00', 'away', 7)
      .addGoal('3:00', 'home');

    expect(game.getEvent().strength).toBe('pp');
  });
});
