import { act, screen } from 'expo-router/testing-library';

import { createTestGame } from '../createTestGame';
import { getButton, pressButton, selectOption, typeKeys } from './controls';
import { renderGame, waitForIdle } from './renderApp';

async function openGoalEntry(game = createTestGame()) {
  await renderGame(game);
  await pressButton('Goal for Hawks');
}

/** VoiceOver's escape gesture, which dismisses a sheet as the back button does. */
async function dismissSheet() {
  const [layer] = screen.UNSAFE_root.findAll((node) => Boolean(node.props.onAccessibilityEscape));
  act(() => void layer?.props.onAccessibilityEscape());
  await waitForIdle();
}

test('the subtitle names the strength and who leaves the box', async () => {
  await openGoalEntry(createTestGame().addPenalty('15:00', 'away', 27).playUntil('14:00'));

  expect(screen.getByText('Saved · power play · #27 leaves the box')).toBeOnTheScreen();
});

test('the subtitle says that a double minor continues', async () => {
  await openGoalEntry(createTestGame().addPenalty('15:00', 'away', 27, 'double_minor').playUntil('14:00'));

  expect(screen.getByText('Saved · power play · one minor ends for #27')).toBeOnTheScreen();
});

test('two digits move to the next field', async () => {
  await openGoalEntry();

  await typeKeys('198');

  expect(getButton('Scorer, 19')).toBeOnTheScreen();
  expect(getButton('First assist, 8')).toBeOnTheScreen();
});

test('Done saves the scorer and the flags', async () => {
  await openGoalEntry();

  await typeKeys('19');
  await selectOption('Empty net', 'checkbox');
  await pressButton('Done');

  expect(getButton(/^Goal 1–0, HAW #19 · empty net/)).toBeOnTheScreen();
});

test('a repeated number keeps the sheet open with a message', async () => {
  await openGoalEntry();

  await typeKeys('1919');
  await pressButton('Done');

  expect(screen.getByRole('alert')).toHaveTextContent(/#19 is entered twice/);
});

test('dismissing the sheet saves the valid numbers', async () => {
  await openGoalEntry();
  await typeKeys('1919');

  await dismissSheet();

  expect(getButton(/^Goal 1–0, HAW #19,/)).toBeOnTheScreen();
});

test('Skip keeps the goal and discards the numbers', async () => {
  await openGoalEntry();
  await typeKeys('19');

  await pressButton('Skip');

  expect(getButton(/^Goal 1–0, HAW,/)).toBeOnTheScreen();
});

test('the sheet closes when the goal is rolled back', async () => {
  const device = await renderGame(createTestGame());
  device.connection.shouldFailStatement = (statement) => statement.includes('INSERT');

  await pressButton('Goal for Hawks');

  expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Hawks score: 0')).toBeOnTheScreen();
});
