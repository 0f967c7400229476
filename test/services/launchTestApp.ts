import type { GameAction } from '@/domain/commands/types';
import { getRemainingMs } from '@/domain/clock';
import { formatClockTime, formatPhase } from '@/domain/text/format';
import type { GameState } from '@/domain/types';
import { createAppContainer } from '@/services/createAppContainer';
import { createTestGame, type TestGame } from '@/test/createTestGame';
import { createTestDevice, type TestDevice } from '@/test/fakes/createTestDevice';

export const START_CLOCK = { type: 'start_clock' } as const;
export const HOME_SHOT = { type: 'add_shot', team: 'home' } as const;
export const HOME_GOAL = { type: 'add_goal', team: 'home' } as const;

/** Starts the services without screens on `device`, after ending any process that ran there. */
export async function launchTestApp(device: TestDevice, gameId = 'game') {
  device.terminateProcess();
  const container = createAppContainer(device);
  await container.loadStoredData();
  const controller = await container.games.loadGame(gameId);
  if (!controller) throw new Error(`No stored game has id ${gameId}`);
  const getToast = () => container.toasts.snapshots.getState();

  return {
    ...container,
    ...device,
    device,
    controller,
    getToast,

    getClockLabel() {
      const { state, nowMs } = controller.snapshots.getState();
      return `${formatPhase(state.game)} ${formatClockTime(getRemainingMs(state.game, nowMs))}`;
    },

    async submitActions(...actions: GameAction[]) {
      for (const action of actions) controller.submitAction(action);
      await controller.waitForWrites();
    },

    async advanceTime(durationMs: number) {
      device.clock.advanceTime(durationMs);
      await controller.waitForWrites();
    },

    async pressRetry() {
      const action = getToast()?.action;
      if (!action) throw new Error('No toast offers Retry');
      action.onPress();
      // The fakes settle in microtasks, which all run before the next macrotask.
      await new Promise(setImmediate);
    },

    setWritesFailing(isFailing: boolean) {
      device.connection.shouldFailStatement = (sql) => isFailing && sql === 'COMMIT';
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof launchTestApp>>;

export async function launchTestAppWithGame(game: TestGame = createTestGame(), otherGames: GameState[] = []) {
  const device = await createTestDevice(game.nowMs);
  await device.insertGames([game.state, ...otherGames]);
  return launchTestApp(device, game.state.game.id);
}

export function createFinishedState(gameId = 'finished') {
  return createTestGame({}, gameId).addPenalty('9:00', 'away', 7).applyAction({ type: 'end_game' }).state;
}
