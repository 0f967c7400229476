const PENALTY_LENGTH_PATTERN = /^(\d{1,2})(?:[:.,]?([0-5]\d))?$/;

/** NaN unless `text` is a non-negative integer. */
export function parseInteger(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Parses `1:30`, `130` (a number pad has no colon) or whole minutes into seconds. Otherwise NaN. */
export function parseLengthSec(text: string): number {
  const [, minutes, seconds = '0'] = PENALTY_LENGTH_PATTERN.exec(text.trim()) ?? [];
  return Number(minutes) * 60 + Number(seconds);
}
