import { z } from 'zod';

import { formatClockTime } from './format';

const CLOCK_TIME_PATTERN = /^(?:(\d{1,2}):(\d{1,2})|(\d{0,2})(?:\.(\d?))?)$/;

/**
 * Formats number pad `keys` as a time, filled from the right as on a scoreboard console:
 * `1241` is `12:41`, `45` is `0:45`, and `1.5` stays `1.5`.
 */
export function formatClockKeys(keys: string): string {
  if (keys.includes('.')) return keys.startsWith('.') ? `0${keys}` : keys;
  const digits = keys.padStart(3, '0');
  return `${Number(digits.slice(0, -2))}:${digits.slice(-2)}`;
}

/** Parses `m:ss`, or seconds with tenths under a minute, into ms. Each message names the valid range. */
export function createClockTimeSchema(minimumMs: number, maximumMs: number): z.ZodType<number, string> {
  const minimum = minimumMs === 0 ? '0:00' : formatClockTime(minimumMs);
  const rangeMessage = `Enter a time from ${minimum} to ${formatClockTime(maximumMs)}.`;

  return z.string().transform((text, context) => {
    const [match, minutes = '0', wholeSeconds, seconds, tenths] = CLOCK_TIME_PATTERN.exec(text.trim()) ?? [];
    const secondCount = Number(wholeSeconds ?? seconds);
    const clockMs = (Number(minutes) * 60 + secondCount) * 1000 + Number(tenths ?? '0') * 100;

    if (!match)
      context.addIssue(text.includes('.') ? `Tenths are for the last minute. ${rangeMessage}` : rangeMessage);
    else if (secondCount > 59) context.addIssue(`Seconds go up to 59. ${rangeMessage}`);
    else if (clockMs < minimumMs || clockMs > maximumMs) context.addIssue(rangeMessage);
    return clockMs;
  });
}
