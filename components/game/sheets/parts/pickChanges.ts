/** The properties of `after` that differ from `before`, or undefined when none does. */
export function pickChanges<Values extends object>(
  before: Values,
  after: Values,
): Partial<Values> | undefined {
  const changedKeys = (Object.keys(after) as (keyof Values)[]).filter((key) => before[key] !== after[key]);
  if (changedKeys.length === 0) return undefined;
  return Object.fromEntries(changedKeys.map((key) => [key, after[key]])) as Partial<Values>;
}
