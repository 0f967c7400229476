import { createShareText } from '@/domain/text/createShareText';

import { createTestGame, type TestGame } from '../createTestGame';

/** In local time, so that the expected date holds in every time zone. */
const START_MS = new Date(2027, 0, 9, 18, 15).getTime();

function getLines(game: TestGame) {
  return createShareText(game.state).split('\n');
}

test('the text gives the result, the periods, the goals and both teams’ figures', () => {
  const game = createTestGame({}, 'game', START_MS)
    .addShot('18:00', 'home')
    .addGoal('9:03', 'away', { scorer: 91, assist1: 4, assist2: 27 })
    .addPenalty('2nd 16:00', 'away', 4)
    .addGoal('15:02', 'home', { scorer: 19 })
    .addGoal('OT 2:31', 'away');

  expect(getLines(game)).toEqual([
    '🏒 Hawks 1–2 Wolves',
    'Final · OT',
    'Sat 9 Jan 2027 · 6:15 PM',
    '',
    'By period: 1st 0–1, 2nd 1–0, 3rd 0–0, OT 0–1',
    '',
    'Goals',
    '0–1 Wolves #91 from #4 and #27 (1st 9:03)',
    '1–1 Hawks #19 (2nd 15:02, power play)',
    '1–2 Wolves (OT 2:31)',
    '',
    'Hawks: 2 shots, 50.0% shooting, 0 penalty min, 1 power-play goal',
    'Wolves: 2 shots, 100.0% shooting, 2 penalty min',
  ]);
});

test('a scoreless game that ended early has no goal list and no shooting figure', () => {
  const game = createTestGame({}, 'game', START_MS).playUntil('12:00').applyAction({ type: 'end_game' });

  expect(getLines(game)).toEqual([
    '🏒 Hawks 0–0 Wolves',
    'Final · Tie (ended early)',
    'Sat 9 Jan 2027 · 6:15 PM',
    '',
    'By period: 1st 0–0',
    '',
    'Hawks: 0 shots, 0 penalty min',
    'Wolves: 0 shots, 0 penalty min',
  ]);
});

test('a shootout has its own score', () => {
  const game = createTestGame({ tieBreak: 'shootout' }).playUntil('3rd 0:00');
  for (const team of ['home', 'away', 'home', 'away'] as const) {
    game.applyAction({ type: 'add_shootout_attempt', team, scored: team === 'home' });
  }

  expect(getLines(game)).toEqual(
    expect.arrayContaining(['🏒 Hawks 1–0 Wolves', 'Final · Shootout', 'Shootout: Hawks 2–0 Wolves']),
  );
});

test('a goal names its flags, and #0 is a number', () => {
  const game = createTestGame().addGoal('5:00', 'home', { scorer: 0, penaltyShot: true, emptyNet: true });

  expect(getLines(game.playUntil('3rd 0:00'))).toContain('1–0 Hawks #0 (1st 5:00, penalty shot, empty net)');
});

test('a goal that was entered late is listed by its game time', () => {
  const game = createTestGame()
    .addGoal('5:00', 'home')
    .applyAction({ type: 'add_goal', team: 'away', time: { period: 1, clockMs: 600_000 } })
    .applyAction({ type: 'end_game' });

  expect(createShareText(game.state)).toContain('0–1 Wolves (1st 10:00)\n1–1 Hawks (1st 5:00)');
});

test('an undone goal is left out', () => {
  const game = createTestGame().addGoal('5:00', 'home');
  game.applyAction({ type: 'undo_event', targetId: game.lastEventId }).applyAction({ type: 'end_game' });

  expect(getLines(game)).not.toContain('Goals');
});

test('youth penalty minutes keep their seconds', () => {
  const game = createTestGame({ minorLengthSec: 90 }).addPenalty('5:00', 'home', 4);

  expect(getLines(game.applyAction({ type: 'end_game' }))).toContain('Hawks: 0 shots, 1:30 penalty min');
});

test.each([`O'Neil "B" <b>$&</b>`, "'); DROP TABLE games;--", '🦅 Hawks 👨‍👩‍👧'])(
  'the name %s stays as typed',
  (homeName) => {
    const game = createTestGame({ homeName }).applyAction({ type: 'end_game' });

    expect(getLines(game)[0]).toBe(`🏒 ${homeName} 0–0 Wolves`);
  },
);

test('right-to-left names are isolated from the score, in a left-to-right line', () => {
  const game = createTestGame({ homeName: 'נשרים', awayName: 'الذئاب' }).addGoal('5:00', 'home');

  expect(getLines(game.playUntil('3rd 0:00'))[0]).toBe('\u200e🏒 \u2068נשרים\u2069 1–0 \u2068الذئاب\u2069');
});

test('direction controls in a name cannot end its isolation', () => {
  const game = createTestGame({ homeName: 'A\u2069\u202eB' }).applyAction({ type: 'end_game' });

  expect(getLines(game)[0]).toBe('\u200e🏒 \u2068A\u202eB\u2069 0–0 Wolves');
});
