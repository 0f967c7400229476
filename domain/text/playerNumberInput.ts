/** One or more player number fields that share a number pad. */
export interface PlayerNumberInput {
  numbers: readonly (number | null)[];
  activeIndex: number;
  /** True when the next digit extends the active number; otherwise it replaces the number. */
  isAppending: boolean;
}

/** Activates the first blank field, or else the first field. */
export function createPlayerNumberInput(numbers: PlayerNumberInput['numbers']): PlayerNumberInput {
  return { numbers, activeIndex: Math.max(numbers.indexOf(null), 0), isAppending: false };
}

export function selectPlayerField(input: PlayerNumberInput, activeIndex: number): PlayerNumberInput {
  return { ...input, activeIndex, isAppending: false };
}

/** `key` is a digit or `backspace`. */
export function applyPlayerKey(input: PlayerNumberInput, key: string): PlayerNumberInput {
  return key === 'backspace' ? deleteDigit(input) : insertDigit(input, Number(key));
}

function replaceNumber(
  { numbers }: PlayerNumberInput,
  targetIndex: number,
  playerNumber: number | null,
): PlayerNumberInput['numbers'] {
  return numbers.map((current, index) => (index === targetIndex ? playerNumber : current));
}

/** A second digit completes the number and activates the next field, if that is blank. */
function insertDigit(input: PlayerNumberInput, digit: number): PlayerNumberInput {
  const { numbers, activeIndex, isAppending } = input;
  if (!isAppending)
    return { numbers: replaceNumber(input, activeIndex, digit), activeIndex, isAppending: true };
  return {
    numbers: replaceNumber(input, activeIndex, (numbers[activeIndex] ?? 0) * 10 + digit),
    activeIndex: numbers[activeIndex + 1] === null ? activeIndex + 1 : activeIndex,
    isAppending: false,
  };
}

/** In a blank field, deletes from the previous field. */
function deleteDigit(input: PlayerNumberInput): PlayerNumberInput {
  const isBlank = input.numbers[input.activeIndex] === null;
  const activeIndex = isBlank ? Math.max(input.activeIndex - 1, 0) : input.activeIndex;
  const playerNumber = input.numbers[activeIndex] ?? 0;
  const remainder = playerNumber >= 10 ? Math.floor(playerNumber / 10) : null;
  return {
    numbers: replaceNumber(input, activeIndex, remainder),
    activeIndex,
    isAppending: remainder !== null,
  };
}
