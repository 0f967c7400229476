import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestGame } from '../createTestGame';
import { getButton, pressButton } from './controls';
import { relaunchApp, renderGame, waitForIdle } from './renderApp';

/** 25 taps: a goal and a minor for each team, 2 plain shots for Hawks, 1 for Wolves, and a net −10 s. */
const ROUND_BUTTON_NAMES = [
  ['Start clock', 'Shot for Hawks', 'Shot for Wolves'],
  ['Goal for Hawks', '9', 'Done'],
  ['Goal for Wolves', 'Skip'],
  ['Subtract 10 seconds', 'Subtract 10 seconds', 'Add 10 seconds'],
  ['Penalty for Hawks', '4', /^Tripping, 2/],
  ['Penalty for Wolves', 'Stop clock', /^Hooking, 2/],
  ['Not coincidental'],
  ['Game menu', 'Edit clock', 'Cancel'],
  ['Game menu', 'Add missed event', 'Cancel'],
  ['Shot for Hawks'],
].flat();

/** The taps are synchronous, so no write completes before the last one. */
async function playBurst() {
  const device = await renderGame(createTestGame().playUntil('15:00'));
  for (const name of [...ROUND_BUTTON_NAMES, ...ROUND_BUTTON_NAMES]) fireEvent.press(getButton(name));
  await waitForIdle();
  return device;
}

function expectBurstTotals() {
  for (const expectedLabel of [
    'Hawks score: 2',
    'Wolves score: 2',
    'Hawks shots: 6',
    'Wolves shots: 4',
    'Hawks penalty minutes: 4',
    'Wolves penalty minutes: 4',
  ]) {
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  }
  expect(getButton('Start clock')).toHaveTextContent(/14:40/);
}

test('a burst of 50 taps over the controls and sheets of Live Game loses none', async () => {
  await playBurst();

  expectBurstTotals();
});

test('the burst is saved in full', async () => {
  await relaunchApp(await playBurst());

  await pressButton('Resume game');

  expectBurstTotals();
});
