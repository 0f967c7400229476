export const MAX_NAME_LENGTH = 24;

const WHITESPACE = /[\s\p{Cc}\u2800]+/gu;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/gu;
/** Joiners, variation selectors and tags: invisible, but part of an emoji or of a word's spelling. */
const SHAPING_CHARACTER = /\p{Join_Control}|\p{Variation_Selector}|[\u{E0020}-\u{E007F}]/u;
/** A flag, or a code point with its marks, skin tone, tags and joined emoji. Hermes has no Intl.Segmenter. */
const GRAPHEME =
  /\p{Regional_Indicator}{2}|.(?:\u200D\p{Extended_Pictographic}|[\p{M}\p{Emoji_Modifier}\p{Default_Ignorable_Code_Point}])*/gu;

/** One trimmed line in NFC. It is empty when `text` has no visible character. */
export function normalizeText(text: string): string {
  const line = text
    .replace(INVISIBLE_CHARACTER, (character) => (SHAPING_CHARACTER.test(character) ? character : ''))
    .replace(WHITESPACE, ' ')
    .trim()
    .normalize('NFC');
  return line.replace(INVISIBLE_CHARACTER, '').trim() === '' ? '' : line;
}

export function countGraphemes(text: string): number {
  return text.match(GRAPHEME)?.length ?? 0;
}

function getComparisonKey(name: string): string {
  // Both case conversions are needed to map ẞ, ß and ss to one value.
  return normalizeText(name.replace(INVISIBLE_CHARACTER, '')).toLowerCase().toUpperCase().normalize('NFKC');
}

/** Ignores letter case, repeated spaces, invisible characters and the Unicode normal form. */
export function isSameName(firstName: string, secondName: string): boolean {
  return getComparisonKey(firstName) === getComparisonKey(secondName);
}
