/** Memoizes `compute` by the identity of its immutable argument. The cache does not retain arguments. */
export function memoize<Argument extends object, Result extends object>(
  compute: (argument: Argument) => Result,
  cache = new WeakMap<Argument, Result>(),
): (argument: Argument) => Result {
  return (argument) => {
    let result = cache.get(argument);
    if (!result) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}
