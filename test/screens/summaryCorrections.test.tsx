import { screen } from 'expo-router/testing-library';

import { createTestGame } from '../createTestGame';
import { pressButton, typeKeys } from './controls';
import { renderApp, renderGame } from './renderApp';

function createOvertimeWin() {
  return createTestGame().addGoal('OT 2:31', 'away');
}

function createRegulationWin() {
  return createTestGame()
    .addShot('18:00', 'away')
    .addGoal('15:00', 'home', { scorer: 19 })
    .playUntil('3rd 0:00');
}

/** Presses the button on Summary, then the button of the same name in its confirmation. */
async function pressAndConfirm(name: string) {
  await pressButton(name);
  await pressButton(name);
}

describe('reopening', () => {
  test('Undo winning goal returns to overtime, stopped at the time of the goal', async () => {
    await renderGame(createOvertimeWin());

    await pressAndConfirm('Undo winning goal');

    expect(screen).toHavePathname('/game/game');
    expect(screen.getByText('2:31')).toBeOnTheScreen();
  });

  test('Undo last attempt returns to the shootout', async () => {
    const game = createTestGame({ tieBreak: 'shootout' }).playUntil('3rd 0:00');
    for (const team of ['home', 'away', 'home', 'away'] as const) {
      game.applyAction({ type: 'add_shootout_attempt', team, scored: team === 'home' });
    }
    const device = await renderGame(game);

    await pressAndConfirm('Undo last attempt');

    expect((await device.store.loadUnfinishedGame())?.game.status).toBe('shootout');
  });

  test('a game that ended early reopens with the time that was left', async () => {
    await renderGame(createTestGame().playUntil('2nd 7:15').applyAction({ type: 'end_game' }));

    await pressAndConfirm('Reopen game');

    expect(screen.getByText('7:15')).toBeOnTheScreen();
  });

  test('a game whose clock ran out asks how much time to put back', async () => {
    await renderGame(createRegulationWin());

    await pressButton('Reopen game');

    expect(screen.getByText('How much time goes back on the clock?')).toBeOnTheScreen();
  });

  test('a reopening that fails to save stays on Summary', async () => {
    const device = await renderGame(createOvertimeWin());
    device.connection.failNextWrite();

    await pressAndConfirm('Undo winning goal');

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByText('Final · OT')).toBeOnTheScreen();
  });

  test('another unfinished game is ended before this one reopens', async () => {
    const device = await renderApp('/summary/game', [
      createOvertimeWin().state,
      createTestGame({}, 'other').state,
    ]);
    await pressAndConfirm('Undo winning goal');

    await pressButton('End it');

    expect(screen).toHavePathname('/game/game');
    expect((await device.store.loadGame('other'))?.game.status).toBe('final');
  });
});

describe('navigation', () => {
  test('a link to the Summary of an unfinished game opens Live Game', async () => {
    await renderApp('/summary/game', [createTestGame().state]);

    expect(screen).toHavePathname('/game/game');
  });

  test('Back after the winning goal leads to Home', async () => {
    await renderGame(createTestGame().playUntil('OT 2:31'));
    await pressButton('Goal for Wolves');

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });
});

describe('editing', () => {
  test('Add scorer names the overtime winner and then disappears', async () => {
    await renderGame(createOvertimeWin());

    await pressButton('Add scorer');
    await typeKeys('91');
    await pressButton('Done');

    expect(screen.getByText('Wolves #91')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add scorer' })).not.toBeOnTheScreen();
  });

  test('undoing a shot in its editor changes the figures', async () => {
    await renderGame(createRegulationWin());
    await pressButton('Shots without a goal, 1');
    await pressButton('Wolves, Shot, 1st 18:00');

    await pressAndConfirm('Undo shot');

    expect(screen.getByLabelText('Shots: Hawks 1, Wolves 0')).toBeOnTheScreen();
  });

  test('an undone goal can be restored', async () => {
    const game = createTestGame().addGoal('18:00', 'home').addGoal('15:00', 'home', { scorer: 19 });
    game.undoEvent();
    await renderGame(game.playUntil('3rd 0:00'));
    await pressButton('Undone entries, 1');
    await pressButton('Hawks #19, Goal, 1st 15:00, undone');

    await pressAndConfirm('Restore goal');

    expect(screen.getByLabelText('Hawks 2, Wolves 0')).toBeOnTheScreen();
  });
});
