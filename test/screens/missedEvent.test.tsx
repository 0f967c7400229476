import { screen } from 'expo-router/testing-library';

import { createTestGame, type TestGame } from '../createTestGame';
import { getButton, pressButton, pressRepeatedly, selectOption, typeKeys } from './controls';
import { advanceTime, renderGame } from './renderApp';

async function openMissedEvent() {
  await pressButton('Game menu');
  await pressButton('Add missed event');
}

async function enterAwayGoalAfterFinal(game: TestGame) {
  await renderGame(game);
  await pressButton('Add missed event');
  await selectOption('Wolves');
}

test('the time starts at the running clock', async () => {
  const device = await renderGame(createTestGame().startClock());
  await advanceTime(device, 30_000);

  await openMissedEvent();

  expect(getButton('Time, 19:30')).toBeOnTheScreen();
});

test.each([900, 0])('a shot is added at the horn when intermissionSec is %i', async (intermissionSec) => {
  await renderGame(createTestGame({ intermissionSec }).playUntil('0:00'));
  await openMissedEvent();

  await selectOption('Shot');
  await pressButton('Add shot');

  expect(getButton('Shot, HAW, 1st 0:00')).toBeOnTheScreen();
});

test('two taps on Add goal within one frame add one goal', async () => {
  await renderGame(createTestGame().playUntil('15:00'));
  await openMissedEvent();

  await pressRepeatedly('Add goal', 2);

  expect(screen.getByLabelText('Hawks score: 1')).toBeOnTheScreen();
});

test('a missed penalty has served the time since', async () => {
  await renderGame(createTestGame().playUntil('15:00'));
  await openMissedEvent();

  await selectOption('Penalty');
  await typeKeys('4');
  await pressButton(/^Time/);
  await typeKeys('1530');
  await pressButton('Add penalty');

  expect(getButton(/^Hawks #4 .*in the box/)).toHaveTextContent(/1:30/);
});

test('a tying goal at the final horn leads to overtime after a confirmation', async () => {
  await enterAwayGoalAfterFinal(createTestGame().addGoal('10:00', 'home').playUntil('3rd 0:00'));

  await pressButton('Add goal');
  expect(screen.getByText('This ties the game 1–1 and reopens it for overtime.')).toBeOnTheScreen();
  await pressButton('Add goal');

  expect(getButton('Skip to OT')).toBeOnTheScreen();
});

test('a goal that contradicts overtime is refused with the reason', async () => {
  await enterAwayGoalAfterFinal(createTestGame().addGoal('OT 3:00', 'home'));

  await selectOption('3rd');
  await pressButton('Add goal');

  expect(screen.getByRole('alert')).toHaveTextContent(/overtime has already been played/);
});
