import { getOpponent, mapTeams } from '../teams';
import type { PerTeam, Team } from '../types';
import { normalizeText } from './teamNames';

export const MAX_CODE_LENGTH = 4;
const FALLBACK_CODES: PerTeam<string> = { home: 'HOME', away: 'AWAY' };

const PREFIX_LENGTH = 3;
const LETTER = /\p{L}\p{M}*/gu;

export interface TeamInput {
  name: string;
  code: string;
  /** Only a `generated` code is recomputed. A `recent` code belongs to the stored name that it came with. */
  codeSource: 'generated' | 'typed' | 'recent';
}

export function normalizeCode(text: string): string {
  return normalizeText(text.toUpperCase());
}

function listLetters(text: string): string[] {
  return normalizeCode(text.normalize('NFKC')).match(LETTER) ?? [];
}

export function isValidCode(code: string): boolean {
  const letters = code.match(LETTER) ?? [];
  return letters.length >= 1 && letters.length <= MAX_CODE_LENGTH && letters.join('') === code;
}

/** Skips a word such as `67s` unless the name has no other letters. */
function listNameLetters(name: string): string[] {
  const letters = listLetters(name.replace(/(^|\s)\d\S*/g, ' '));
  return letters.length > 0 ? letters : listLetters(name);
}

function createShortCode(name: string, team: Team): string {
  if (normalizeText(name) === '') return '';
  return listNameLetters(name).slice(0, PREFIX_LENGTH).join('') || FALLBACK_CODES[team];
}

/** The short code, then the first letter in which `name` differs from `opponentName`, or else H or A. */
function createLongCode(name: string, opponentName: string, team: Team): string {
  const letters = listNameLetters(name);
  const opponentLetters = listNameLetters(opponentName);
  const suffix = letters.find((letter, index) => index >= PREFIX_LENGTH && letter !== opponentLetters[index]);
  return letters.slice(0, PREFIX_LENGTH).join('') + (suffix ?? FALLBACK_CODES[team].charAt(0));
}

/** Recomputes each `generated` code so that it differs from the opponent's code. */
function fillTeamCodes(inputs: PerTeam<TeamInput>): PerTeam<TeamInput> {
  const shortCodes = mapTeams((team) => {
    const { name, code, codeSource } = inputs[team];
    return codeSource === 'generated' ? createShortCode(name, team) : normalizeCode(code);
  });
  const hasCollision = shortCodes.home !== '' && shortCodes.home === shortCodes.away;
  const longCodes = mapTeams((team) =>
    createLongCode(inputs[team].name, inputs[getOpponent(team)].name, team),
  );

  return mapTeams((team) => {
    const input = inputs[team];
    if (input.codeSource !== 'generated') return input;
    if (!hasCollision) return { ...input, code: shortCodes[team] };
    const areBothGenerated = inputs[getOpponent(team)].codeSource === 'generated';
    const isAmbiguous = areBothGenerated && longCodes.home === longCodes.away;
    return { ...input, code: isAmbiguous ? FALLBACK_CODES[team] : longCodes[team] };
  });
}

export function changeTeamName(inputs: PerTeam<TeamInput>, team: Team, name: string): PerTeam<TeamInput> {
  const { code, codeSource } = inputs[team];
  const keepsCode = codeSource === 'typed' && normalizeCode(code) !== '';
  return fillTeamCodes({ ...inputs, [team]: { name, code, codeSource: keepsCode ? 'typed' : 'generated' } });
}

export function changeTeamCode(inputs: PerTeam<TeamInput>, team: Team, code: string): PerTeam<TeamInput> {
  return fillTeamCodes({ ...inputs, [team]: { ...inputs[team], code, codeSource: 'typed' } });
}

/** A stored code that the opponent already has is replaced by a generated one. */
export function selectRecentTeam(
  inputs: PerTeam<TeamInput>,
  team: Team,
  { name, code }: Pick<TeamInput, 'name' | 'code'>,
): PerTeam<TeamInput> {
  const isTaken = normalizeCode(inputs[getOpponent(team)].code) === code;
  return fillTeamCodes({ ...inputs, [team]: { name, code, codeSource: isTaken ? 'generated' : 'recent' } });
}
