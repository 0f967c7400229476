import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { createTestGame } from '../createTestGame';
import { getButton, longPressButton, pressButton, pressRepeatedly } from './controls';
import { renderGame } from './renderApp';

test('a double tap on Goal adds one goal', async () => {
  await renderGame(createTestGame());

  await pressRepeatedly('Goal for Hawks', 2);
  await pressButton('Skip');

  expect(screen.getByLabelText('Hawks score: 1')).toBeOnTheScreen();
});

test('rapid taps on Shot all count', async () => {
  await renderGame(createTestGame());

  await pressRepeatedly('Shot for Wolves', 5);

  expect(screen.getByLabelText('Wolves shots: 5')).toBeOnTheScreen();
});

test('a goal is announced to screen readers', async () => {
  await renderGame(createTestGame());

  await pressButton('Goal for Wolves');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Goal for Wolves. Hawks 0, Wolves 1.',
  );
});

test('undoing a power-play goal says who returns to the box', async () => {
  await renderGame(
    createTestGame().addPenalty('10:00', 'away', 27).addGoal('9:20', 'home').playUntil('9:00'),
  );

  await longPressButton('Goal for Hawks');

  expect(screen.getByText('#27 returns to the box with 1:00.')).toBeOnTheScreen();
});

test('a long press on Shot says so when only a goal counts as a shot', async () => {
  await renderGame(createTestGame().addGoal('19:00', 'home'));

  await longPressButton('Shot for Hawks');

  expect(screen.getByText(/^No shot to undo for Hawks/)).toBeOnTheScreen();
});

test('a long press in the penalty strip undoes the penalty', async () => {
  await renderGame(createTestGame().addPenalty('19:00', 'away', 27));

  await longPressButton(/in the box/);
  await pressButton('Undo penalty');

  expect(screen.getByLabelText('Wolves penalty minutes: 0')).toBeOnTheScreen();
});

test('a goal can be undone during an intermission', async () => {
  await renderGame(createTestGame().addGoal('1:00', 'home').playUntil('0:00'));

  await longPressButton('Goal for Hawks');
  await pressButton('Undo goal');

  expect(screen.getByLabelText('Hawks score: 0')).toBeOnTheScreen();
});

test('an undo that contradicts overtime is refused with the reason', async () => {
  await renderGame(createTestGame().addGoal('9:00', 'home').addGoal('8:00', 'away').playUntil('OT 4:00'));

  await longPressButton('Goal for Hawks');

  expect(screen.getByText(/overtime has already been played/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo goal' })).not.toBeOnTheScreen();
});

test('a third minor is shown as queued', async () => {
  await renderGame(
    createTestGame()
      .addPenalty('19:00', 'away', 1)
      .addPenalty('18:50', 'away', 2)
      .addPenalty('18:40', 'away', 3),
  );

  expect(getButton('Wolves #3 Tripping, queued')).toHaveTextContent(/Queued.*2:00/);
});

test("a player's consecutive penalties are one row with the total and what follows", async () => {
  await renderGame(
    createTestGame()
      .addPenalty('19:00', 'away', 8)
      .addPenalty('19:00', 'away', 8, 'misconduct', 'misconduct'),
  );

  expect(getButton('Wolves #8 Tripping, then Misconduct, in the box')).toHaveTextContent(
    /Then 10 min.*12:00/,
  );
});

describe('the coincidental banner', () => {
  const createMinors = () => createTestGame().addPenalty('19:00', 'home', 3).addPenalty('19:00', 'away', 8);

  test('keeps a fight at 5v5', async () => {
    await renderGame(createTestGame().playUntil('10:00'));
    for (const teamName of ['Hawks', 'Wolves']) {
      await pressButton(`Penalty for ${teamName}`);
      await pressButton(/^Fighting/);
    }

    await pressButton('Substitute · 5v5');

    expect(screen.getAllByText('5v5')).toHaveLength(2);
    expect(getButton('Hawks Fighting, in the box')).toHaveTextContent(/Coincidental.*5:00/);
  });

  test('offers 4v4 for one minor each', async () => {
    await renderGame(createMinors());

    await pressButton('Play 4v4');

    expect(screen.getAllByText('4v4')).toHaveLength(2);
    expect(screen.getAllByText('Coincidental')).toHaveLength(2);
  });

  test('goes away when it is declined', async () => {
    await renderGame(createMinors());

    await pressButton('Not coincidental');

    expect(screen.queryByText(/coincidental/i)).not.toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function failShot() {
    const device = await renderGame(createTestGame());
    device.connection.failNextWrite();
    await pressButton('Shot for Hawks');
  }

  test('rolls the screen back and says so', async () => {
    await failShot();

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Hawks shots: 0')).toBeOnTheScreen();
  });

  test('is saved by Retry', async () => {
    await failShot();

    await pressButton('Retry');

    expect(screen.getByLabelText('Hawks shots: 1')).toBeOnTheScreen();
  });
});

test('End game states the result before it ends the game', async () => {
  await renderGame(createTestGame().addGoal('19:00', 'home'));
  await pressButton('Game menu');
  await pressButton('End game');
  expect(screen.getByText('This ends the game: Hawks win 1–0.')).toBeOnTheScreen();

  await pressButton('End game');

  expect(screen).toHavePathname('/summary/game');
});

test('Exit to Home keeps the game resumable and locks the orientation', async () => {
  const device = await renderGame(createTestGame());

  await pressButton('Game menu');
  await pressButton('Exit to Home');

  expect(getButton('Resume game')).toBeOnTheScreen();
  expect(device.orientation.setRotationAllowed.mock.calls).toEqual([[true], [false]]);
});
