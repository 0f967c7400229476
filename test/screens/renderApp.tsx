import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { ServicesProvider } from '@/contexts/ServicesContext';
import type { GameState } from '@/domain/types';
import { createAppContainer, type AppContainer } from '@/services/createAppContainer';

import type { TestGame } from '../createTestGame';
import { createTestDevice, type TestDevice } from '../fakes/createTestDevice';

type RenderedNode = NonNullable<ReturnType<typeof screen.toJSON>> | string;

/** The native renderer rejects a string whose parent is not a Text; the test renderer accepts it. */
function listStringsOutsideText(node: RenderedNode): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listStringsOutsideText);
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

/** Lets the pending writes, queries and navigation finish, and fails if a phone could not render the result. */
export async function waitForIdle() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(listStringsOutsideText(screen.toJSON() ?? [])).toEqual([]);
}

/** Renders the real routes above `container`, as the component that `createAppRoot` returns does. */
export async function mountRoot(container: AppContainer, initialUrl: string) {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesProvider container={container}>{children}</ServicesProvider>
    ),
  });
  await waitForIdle();
  await waitForIdle();
}

export async function launchApp(device: TestDevice, initialUrl = '/') {
  await mountRoot(createAppContainer(device), initialUrl);
  return device;
}

export async function renderApp(initialUrl = '/', storedGames: readonly GameState[] = [], nowMs?: number) {
  const device = await createTestDevice(nowMs);
  await device.insertGames(storedGames);
  return launchApp(device, initialUrl);
}

/** Stores `game` and opens it at the game's own time: Summary if it is final, otherwise Live Game. */
export function renderGame(game: TestGame) {
  const { id, status } = game.state.game;
  return renderApp(`/${status === 'final' ? 'summary' : 'game'}/${id}`, [game.state], game.nowMs);
}

/** Force-closes the app and opens it on Home `durationMs` later. */
export async function relaunchApp(device: TestDevice, durationMs = 0) {
  screen.unmount();
  device.terminateProcess();
  device.clock.advanceTime(durationMs);
  return launchApp(device);
}

export async function advanceTime(device: TestDevice, durationMs: number) {
  act(() => device.clock.advanceTime(durationMs));
  await waitForIdle();
}
