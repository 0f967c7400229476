import { screen } from 'expo-router/testing-library';

import { createTestGame, type TestGame } from '../createTestGame';
import { getButton, pressButton, typeKeys } from './controls';
import { advanceTime, renderGame } from './renderApp';

async function openEditClock(game: TestGame) {
  const device = await renderGame(game);
  await pressButton('Game menu');
  await pressButton('Edit clock');
  return device;
}

function createPowerPlay() {
  return createTestGame().addPenalty('13:14', 'away', 27).playUntil('12:34');
}

describe('Edit clock', () => {
  test('previews the amount and the effect on a running penalty', async () => {
    await openEditClock(createPowerPlay());

    await typeKeys('1241');

    expect(screen.getByText('Puts 7 s back. #27 Tripping goes from 1:20 to 1:27.')).toBeOnTheScreen();
  });

  test('lists a penalty that the added time moves', async () => {
    await openEditClock(createPowerPlay());

    await typeKeys('1320');

    expect(screen.getByText(/#27 Tripping at 1st 13:14 moves to 13:20/)).toBeOnTheScreen();
  });

  test('sets tenths under a minute', async () => {
    await openEditClock(createPowerPlay());

    await typeKeys('1.5');
    await pressButton('Set clock');

    expect(screen.getByRole('timer')).toHaveTextContent('1.5');
  });

  test('+1 starts from the displayed time', async () => {
    await openEditClock(createPowerPlay());

    await pressButton('Add 1 second');
    await pressButton('Set clock');

    expect(screen.getByRole('timer')).toHaveTextContent('12:35');
  });

  test('names the range of the intermission in an error', async () => {
    await openEditClock(createTestGame().playUntil('0:00'));

    await typeKeys('1600');
    await pressButton('Set clock');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time from 0:00 to 15:00.');
  });

  test('says that 0:00 ends the period and the game', async () => {
    await openEditClock(createTestGame().addGoal('3rd 0:30', 'home'));

    await typeKeys('0');

    expect(screen.getByText(/ends the 3rd\. This ends the game: Hawks win 1–0\./)).toBeOnTheScreen();
  });

  test('leaves a running clock alone when nothing was edited', async () => {
    const device = await openEditClock(createPowerPlay().startClock());
    await advanceTime(device, 4000);

    await pressButton('Set clock');

    expect(screen.getByRole('timer')).toHaveTextContent('12:30');
  });

  test('closes when the period ends', async () => {
    const device = await openEditClock(createTestGame().playUntil('0:03').startClock());

    await advanceTime(device, 4000);

    expect(getButton('Skip to 2nd')).toBeOnTheScreen();
  });
});

describe('Putting time back', () => {
  test('reopens the period with the typed time', async () => {
    await renderGame(createTestGame().playUntil('0:00'));
    await pressButton('Back to 1st');

    await typeKeys('4');
    await pressButton('Put time back');

    expect(screen.getByRole('timer')).toHaveTextContent('4.0');
  });

  test('refuses 0:00', async () => {
    await renderGame(createTestGame().playUntil('0:00'));
    await pressButton('Back to 1st');

    await typeKeys('0');
    await pressButton('Put time back');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time from 0.1 to 20:00.');
  });

  test('reopens a final game after a confirmation', async () => {
    await renderGame(createTestGame().addGoal('10:00', 'home').playUntil('3rd 0:00'));
    await pressButton('Reopen game');

    await pressButton('Put time back');
    await pressButton('Reopen game');

    expect(screen.getByRole('timer')).toHaveTextContent('10.0');
  });
});
