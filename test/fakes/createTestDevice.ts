import { SqliteGameStore } from '@/database/SqliteGameStore';
import type { GameState } from '@/domain/types';
import type { HapticCue } from '@/services/types';

import { FakeClock } from './FakeClock';
import { SqlJsConnection } from './SqlJsConnection';

/** One phone: `Services` made of fakes, with the real store on real SQL. It outlives app restarts. */
export async function createTestDevice(nowMs?: number, fileBytes?: Uint8Array) {
  const connection = await SqlJsConnection.createConnection(fileBytes);
  const store = new SqliteGameStore(() => Promise.resolve(connection));
  const clock = new FakeClock(nowMs);
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  let idCount = 0;

  return {
    connection,
    store,
    clock,
    ids: { createId: () => `id-${(idCount += 1)}` },
    horn: { play: jest.fn<undefined, []>(), stop: jest.fn<undefined, []>() },
    haptics: { playCue: jest.fn<undefined, [HapticCue]>() },
    shareSheet: { shareText: jest.fn((_text: string) => Promise.resolve()) },
    keepAwake: { setActive: jest.fn<undefined, [boolean]>() },
    orientation: { setRotationAllowed: jest.fn<undefined, [boolean]>() },
    lifecycle: {
      addForegroundListener(listener: (isForeground: boolean) => void) {
        foregroundListeners.add(listener);
        return () => void foregroundListeners.delete(listener);
      },
    },

    setForeground(isForeground: boolean) {
      for (const listener of foregroundListeners) listener(isForeground);
    },

    terminateProcess() {
      clock.clearTimers();
      foregroundListeners.clear();
    },

    async insertGames(states: readonly GameState[]) {
      await store.open();
      await store.saveGames(states.map((next) => ({ previous: null, next })));
    },
  };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
