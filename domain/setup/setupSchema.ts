import { z } from 'zod';

import type { GameSetup, PerTeam } from '../types';
import { createGameFormat, type FormatValues } from './settings';
import { formatSchema } from './settingsSchema';
import { isValidCode, MAX_CODE_LENGTH, normalizeCode, type TeamInput } from './teamCodes';
import { countGraphemes, isSameName, MAX_NAME_LENGTH, normalizeText } from './teamNames';

export interface SetupValues {
  teams: PerTeam<TeamInput>;
  format: FormatValues;
}

const EMPTY_TEAM: TeamInput = { name: '', code: '', codeSource: 'generated' };

export function createSetupValues(format: FormatValues): SetupValues {
  return { teams: { home: EMPTY_TEAM, away: EMPTY_TEAM }, format };
}

const teamSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeText)
    .min(1, 'Enter a team name.')
    .refine((name) => countGraphemes(name) <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  code: z
    .string()
    .overwrite(normalizeCode)
    .refine(isValidCode, `Use 1 to ${MAX_CODE_LENGTH} letters for the code.`),
  codeSource: z.enum(['generated', 'typed', 'recent']),
});

const teamsSchema = z
  .object({ home: teamSchema, away: teamSchema })
  .refine(({ home, away }) => away.name === '' || !isSameName(home.name, away.name), {
    path: ['away', 'name'],
    error: 'Team names must differ.',
  });

export const setupSchema: z.ZodType<GameSetup, SetupValues> = z
  .object({ teams: teamsSchema, format: formatSchema })
  .transform(({ teams: { home, away }, format }) => ({
    ...createGameFormat(format),
    homeName: home.name,
    awayName: away.name,
    homeCode: home.code,
    awayCode: away.code,
  }));
