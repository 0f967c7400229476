import { screen } from 'expo-router/testing-library';

import { createShareText } from '@/domain/text/createShareText';

import { createTestGame } from '../createTestGame';
import { getButton, pressButton } from './controls';
import { renderApp, renderGame } from './renderApp';

function createRegulationWin() {
  return createTestGame()
    .addShot('18:00', 'home')
    .addPenalty('16:00', 'away', 4, 'major', 'boarding')
    .addGoal('15:00', 'home', { scorer: 19, assist1: 8, assist2: 0, emptyNet: true })
    .playUntil('3rd 0:00');
}

describe('figures', () => {
  test.each([
    ['Final · Regulation', createRegulationWin()],
    ['Final · OT', createTestGame().addGoal('OT 2:31', 'away')],
    ['Final · 2OT', createTestGame({ tieBreak: 'repeated_ot' }).addGoal('2OT 2:31', 'away')],
    ['Final · Tie', createTestGame().playUntil('OT 0:00')],
  ])('the result reads %s', async (expectedResult, game) => {
    await renderGame(game);

    expect(screen.getByText(expectedResult)).toBeOnTheScreen();
  });

  test('both teams have every statistic', async () => {
    await renderGame(createRegulationWin());

    for (const expectedLabel of [
      'Goals: Hawks 1, Wolves 0',
      'Shots: Hawks 2, Wolves 0',
      'Shooting: Hawks 50.0%, Wolves —',
      'Penalty minutes: Hawks 0, Wolves 5',
      'Power-play goals: Hawks 1, Wolves 0',
    ]) {
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    }
  });

  test('a game that ended early says so and lists only the periods played', async () => {
    await renderGame(createTestGame().addGoal('2nd 5:00', 'home').applyAction({ type: 'end_game' }));

    expect(screen.getByText(/Ended early/)).toBeOnTheScreen();
    expect(screen.getByLabelText('2nd, Hawks: goals 1, shots 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^3rd, /)).not.toBeOnTheScreen();
  });

  test('a shootout has a column and a row of attempts for each team', async () => {
    const game = createTestGame({ tieBreak: 'shootout' }).playUntil('3rd 0:00');
    for (const team of ['home', 'away', 'home', 'away'] as const) {
      game.applyAction({ type: 'add_shootout_attempt', team, scored: team === 'home' });
    }

    await renderGame(game);

    expect(screen.getByLabelText('Shootout, Hawks: goals 1')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2')).toBeOnTheScreen();
  });
});

describe('entries', () => {
  test('a goal gives its scorer, assists, flags, time, strength and score', async () => {
    await renderGame(createRegulationWin());

    const name = 'Hawks #19, from #8 and #0 · empty net, 1st 15:00, power play, 1–0';
    expect(getButton(name)).toBeOnTheScreen();
  });

  test('a penalty gives its player, infraction, time and length', async () => {
    await renderGame(createRegulationWin());

    const name = 'Wolves #4, Boarding · Major, 1st 16:00, 5 min';
    expect(getButton(name)).toBeOnTheScreen();
  });

  test('shots are rendered only on request, a page at a time', async () => {
    const game = createTestGame();
    for (let index = 0; index < 60; index += 1) game.addShot('10:00', 'home');
    await renderGame(game.applyAction({ type: 'end_game' }));
    expect(screen.queryAllByText('Shot')).toHaveLength(0);

    await pressButton('Shots without a goal, 60');
    expect(screen.getAllByText('Shot')).toHaveLength(25);

    await pressButton('Show more shots without a goal');
    expect(screen.getAllByText('Shot')).toHaveLength(50);
  });
});

describe('sharing', () => {
  test('one tap opens the share sheet with the summary', async () => {
    const game = createRegulationWin();
    const device = await renderGame(game);

    await pressButton('Share');

    expect(device.shareSheet.shareText.mock.calls).toEqual([[createShareText(game.state)]]);
  });

  test('a double tap opens one share sheet', async () => {
    const device = await renderGame(createRegulationWin());

    await pressButton('Share');
    await pressButton('Share');

    expect(device.shareSheet.shareText).toHaveBeenCalledTimes(1);
  });

  test('a share sheet that cannot open is reported', async () => {
    const device = await renderGame(createRegulationWin());
    device.shareSheet.shareText.mockRejectedValueOnce(new Error('Injected share failure'));

    await pressButton('Share');

    expect(screen.getByText("Couldn't share — try again")).toBeOnTheScreen();
  });

  test.each([`O'Neil "B"`, "'); DROP TABLE games;--", '🦅 Eagles', 'נשרים'])(
    'the name %s is shown and shared as typed',
    async (homeName) => {
      const device = await renderGame(createTestGame({ homeName }).applyAction({ type: 'end_game' }));

      await pressButton('Share');

      expect(screen.getByText(homeName)).toBeOnTheScreen();
      expect(device.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining(homeName));
    },
  );
});

describe('deleting', () => {
  async function deleteFromSummary() {
    await renderApp('/history', [createRegulationWin().state]);
    await pressButton(/^Hawks 1, Wolves 0/);
    await pressButton('Delete game');
  }

  test('Delete returns to the list without the game', async () => {
    await deleteFromSummary();

    expect(screen).toHavePathname('/history');
    expect(screen.getByText('No games yet')).toBeOnTheScreen();
  });

  test('after Undo the game opens again', async () => {
    await deleteFromSummary();
    await pressButton('Undo');

    await pressButton(/^Hawks 1, Wolves 0/);

    expect(screen.getByText('Final · Regulation')).toBeOnTheScreen();
  });

  test('a failed deletion is reported and keeps the game', async () => {
    const game = createRegulationWin();
    const device = await renderGame(game);
    device.connection.failNextWrite();

    await pressButton('Delete game');

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(await device.store.loadGame('game')).toEqual(game.state);
  });
});
