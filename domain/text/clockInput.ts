import { createClockTimeSchema, formatClockKeys } from './parseClockTime';

const MAX_KEY_COUNT = 4;
const COMPLETE_TENTHS_PATTERN = /\.\d$/;
const unboundedSchema = createClockTimeSchema(0, 100 * 60_000);

/** A clock time that is typed on a number pad. */
export interface ClockInput {
  keys: string;
  /** True when the next key extends `keys`; otherwise it replaces them. */
  isAppending: boolean;
}

export interface ClockRange {
  minimumMs: number;
  maximumMs: number;
}

/** `text` is a formatted time, such as `12:34` or `42.7`. */
export function createClockInput(text: string): ClockInput {
  return { keys: text.replace(':', '').replace(/^0+/, ''), isAppending: false };
}

/** `key` is a digit, `.` or `backspace`. The key that follows a complete time starts a new one. */
export function applyClockKey(input: ClockInput, key: string): ClockInput {
  if (key === 'backspace') return { keys: input.keys.slice(0, -1), isAppending: true };
  const previousKeys = input.isAppending ? input.keys : '';
  if (key === '.' && previousKeys.includes('.')) return input;
  const keys = previousKeys + key;
  return { keys, isAppending: keys.length < MAX_KEY_COUNT && !COMPLETE_TENTHS_PATTERN.test(keys) };
}

/** The time in ms, whatever its range, or null when `keys` is not a valid time. */
export function parseClockInput({ keys }: ClockInput): number | null {
  return unboundedSchema.safeParse(formatClockKeys(keys)).data ?? null;
}

export function findClockInputError({ keys }: ClockInput, range: ClockRange): string | null {
  const result = createClockTimeSchema(range.minimumMs, range.maximumMs).safeParse(formatClockKeys(keys));
  return result.error?.issues[0]?.message ?? null;
}

/** Adds `deltaMs` within `range`. An `input` that is not a valid time keeps its `keys`. */
export function shiftClockInput(
  input: ClockInput,
  deltaMs: number,
  { minimumMs, maximumMs }: ClockRange,
  formatTime: (clockMs: number) => string,
): ClockInput {
  const clockMs = parseClockInput(input);
  if (clockMs === null) return { ...input, isAppending: false };
  return createClockInput(formatTime(Math.min(Math.max(clockMs + deltaMs, minimumMs), maximumMs)));
}
