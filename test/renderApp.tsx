import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { ServicesProvider } from '@/contexts/ServicesContext';
import type { GameState } from '@/domain/types';
import { createAppContainer } from '@/services/createAppContainer';

import type { TestGame } from './createTestGame';
import { createTestDevice, type TestDevice } from './fakes/createTestDevice';

/** Lets the pending writes, queries and navigation finish. */
export async function waitForIdle() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Renders the real routes on `device`. */
export async function launchApp(device: TestDevice, initialUrl = '/') {
  const container = createAppContainer(device);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesProvider container={container}>{children}</ServicesProvider>
    ),
  });
  await waitForIdle();
  await waitForIdle();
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

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await waitForIdle();
}

/** Uses the accessibility action, which also works on a disabled button. */
export async function longPressButton(name: string | RegExp) {
  const { onAccessibilityAction } = screen.getByRole('button', { name }).props;
  act(() => onAccessibilityAction({ nativeEvent: { actionName: 'longpress' } }));
  await waitForIdle();
}

/** Presses each digit of `digits` on the number pad. */
export async function pressDigits(digits: string) {
  for (const digit of digits) await pressButton(digit === '.' ? 'Decimal point' : digit);
}
