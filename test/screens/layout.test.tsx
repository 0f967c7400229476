import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { createTestGame } from '../createTestGame';
import { getButton, pressButtons } from './controls';
import { renderGame, waitForIdle } from './renderApp';

type RenderedNode = NonNullable<ReturnType<typeof screen.toJSON>> | string;

const PORTRAIT_WINDOW = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: PORTRAIT_WINDOW })));

async function rotateToLandscape() {
  act(() => Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 844, height: 390 } }));
  await waitForIdle();
}

/** The native renderer rejects a string whose parent is not a Text; the test renderer accepts it. */
function listStringsOutsideText(node: RenderedNode): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listStringsOutsideText);
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

function createFinalGame() {
  return createTestGame().addGoal('15:00', 'home').addPenalty('12:00', 'away', 27).playUntil('3rd 0:00');
}

test('Summary renders every string inside a Text', async () => {
  await renderGame(createFinalGame());

  expect(listStringsOutsideText(screen.toJSON() ?? [])).toEqual([]);
});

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
