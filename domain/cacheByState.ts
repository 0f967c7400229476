import type { GameState } from './types';

/** Memoizes `compute` per state object. States are immutable, and the cache does not retain them. */
export function cacheByState<Result extends object>(
  compute: (state: GameState) => Result,
): (state: GameState) => Result {
  const results = new WeakMap<GameState, Result>();
  return (state) => {
    const result = results.get(state) ?? compute(state);
    results.set(state, result);
    return result;
  };
}
