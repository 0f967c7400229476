import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { createTestGame } from '../createTestGame';
import { getButton, pressButtons } from './controls';
import { renderGame, waitForIdle } from './renderApp';

const PORTRAIT_WINDOW = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: PORTRAIT_WINDOW })));

async function rotateToLandscape() {
  act(() => Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 844, height: 390 } }));
  await waitForIdle();
}

function createFinalGame() {
  return createTestGame().addGoal('15:00', 'home').addPenalty('12:00', 'away', 27).playUntil('3rd 0:00');
}

test('Summary keeps its Share button in landscape', async () => {
  await renderGame(createFinalGame());

  await rotateToLandscape();

  expect(getButton('Share')).toBeOnTheScreen();
});

test("the editor's undo confirmation stays open through a rotation", async () => {
  await renderGame(createTestGame().addPenalty('15:00', 'away', 27));
  await pressButtons(/^Wolves .*in the box/, 'Undo penalty');

  await rotateToLandscape();

  expect(screen.getByText('Undo penalty?')).toBeOnTheScreen();
});
