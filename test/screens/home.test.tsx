import { screen } from 'expo-router/testing-library';

import { createFinishedGame } from '../createFinishedGame';
import { createTestGame, type TestGame } from '../createTestGame';
import { createTestDevice } from '../fakes/createTestDevice';
import { getButton, pressButton } from './controls';
import { advanceTime, launchApp, renderApp } from './renderApp';

const WOLVES_GAME = createFinishedGame('Wolves', new Date(2027, 0, 3, 9, 0));

function renderHome(game: TestGame) {
  return renderApp('/', [game.state], game.nowMs);
}

function createRunningGame() {
  return createTestGame().addGoal('2nd 12:00', 'home').startClock();
}

/** An element keeps its props object until its parent renders again. */
function getTextProps(text: string) {
  return screen.getByText(text, { includeHiddenElements: true }).props;
}

test('on first launch the only buttons are New game and the two header icons', async () => {
  await renderApp();

  const buttonNames = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);

  expect(buttonNames).toEqual(['History', 'Settings', 'New game']);
});

test('the first-launch message does not show while the games are loading', async () => {
  const device = await createTestDevice();
  jest.spyOn(device.store, 'listFinishedGames').mockReturnValue(new Promise(() => undefined));

  await launchApp(device);

  expect(screen.getByLabelText('Loading games')).toBeOnTheScreen();
  expect(screen.queryByText('Ready for puck drop')).not.toBeOnTheScreen();
});

test('Retry shows the games after a failed load', async () => {
  const device = await createTestDevice();
  await device.insertGames([WOLVES_GAME]);
  jest.spyOn(device.store, 'listFinishedGames').mockRejectedValueOnce(new Error('Injected read failure'));
  await launchApp(device);

  await pressButton('Retry');

  expect(getButton(/^Hawks 1, Wolves 0/)).toBeOnTheScreen();
});

test.each([
  ['Live', '2nd', '12:00', createRunningGame()],
  ['Stopped', '3rd', '42.7', createTestGame().playUntil('3rd 42.7')],
  ['Intermission', 'INT', '14:58', createTestGame().playUntil('0:00')],
  ['Shootout', 'SO', '0–0', createTestGame({ tieBreak: 'shootout' }).playUntil('3rd 0:00')],
])('the Resume card reads %s, %s %s', async (status, phase, clockText, game) => {
  await renderHome(game);

  for (const text of [status, phase, clockText]) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a tick renders the digits and not the rest of the card', async () => {
  const device = await renderHome(createRunningGame());
  const phaseProps = getTextProps('2nd');

  await advanceTime(device, 30_000);

  expect(screen.getByText('11:30')).toBeOnTheScreen();
  expect(getTextProps('2nd')).toBe(phaseProps);
});

test('Home renders nothing for taps and ticks on Live Game', async () => {
  const device = await renderHome(createRunningGame());
  const homeTexts = ['Stoptime', '12:00', 'Resume game'].map((text) => screen.getByText(text));
  await pressButton('Resume game');
  const expectedProps = homeTexts.map((element) => element.props);

  await pressButton('Shot for Hawks');
  await advanceTime(device, 5000);

  for (const [index, element] of homeTexts.entries()) expect(element.props).toBe(expectedProps[index]);
});

test('the Resume card catches up when Home has focus again', async () => {
  const device = await renderHome(createRunningGame());
  await pressButton('History');
  await advanceTime(device, 30_000);

  await pressButton('Back');

  expect(screen.getByText('11:30')).toBeOnTheScreen();
});

test('a game that ends while Home is open moves to the recent games', async () => {
  const device = await renderHome(createTestGame().addGoal('3rd 0:05', 'home').startClock());

  await advanceTime(device, 5000);

  expect(screen.queryByRole('button', { name: 'Resume game' })).not.toBeOnTheScreen();
  expect(getButton(/^Hawks 1, Wolves 0/)).toBeOnTheScreen();
});

test('a recent game opens its Summary', async () => {
  await renderApp('/', [WOLVES_GAME]);

  await pressButton('Hawks 1, Wolves 0, Regulation, Sun 3 Jan · 9:00 AM');

  expect(screen).toHavePathname('/summary/Wolves');
});

test('All games opens History', async () => {
  await renderApp('/', [WOLVES_GAME]);

  await pressButton('All games');

  expect(screen).toHavePathname('/history');
});
