/** The blocks of the right-to-left scripts, and the characters that change text direction. */
const DIRECTIONAL_PATTERN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}\u200f\u202a-\u202e\u2066-\u2069]/u;
const ISOLATE_CONTROLS_PATTERN = /[\u2066-\u2069]/g;

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Stops right-to-left `text` from reordering the numbers beside it. Other text is returned unchanged. */
export function isolateText(text: string): string {
  if (!DIRECTIONAL_PATTERN.test(text)) return text;
  return FIRST_STRONG_ISOLATE + text.replace(ISOLATE_CONTROLS_PATTERN, '') + POP_DIRECTIONAL_ISOLATE;
}

/** Makes a line that contains right-to-left text read left to right. Other lines are returned unchanged. */
export function markLeftToRight(line: string): string {
  return DIRECTIONAL_PATTERN.test(line) ? LEFT_TO_RIGHT_MARK + line : line;
}
