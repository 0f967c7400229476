import { z } from 'zod';

const team = z.enum(['home', 'away']);
const perTeamCount = z.object({ home: z.number(), away: z.number() });
const playerNumber = z.number().nullable().default(null);
const time = { period: z.number(), clockSec: z.number() };

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('shot'), ...time, team }),
  z.object({
    type: z.literal('goal'),
    ...time,
    team,
    scorer: playerNumber,
    assist1: playerNumber,
    assist2: playerNumber,
    penaltyShot: z.boolean().default(false),
    expectedStrength: z.string().optional(),
  }),
  z.object({
    type: z.literal('penalty'),
    ...time,
    team,
    penaltyType: z.enum(['minor', 'double_minor', 'major', 'misconduct', 'game_misconduct']),
    playerNumber,
  }),
  z.object({ type: z.literal('adjust_clock'), ...time, deltaSec: z.number() }),
  z.object({ type: z.literal('undo_goal'), ...time, team }),
  z.object({ type: z.literal('shootout_attempt'), team, scored: z.boolean() }),
  z.object({
    type: z.literal('faceoff'),
    ...time,
    expectedSkaterCounts: perTeamCount.optional(),
    expectedPenaltySec: z.record(z.string(), z.number()).optional(),
  }),
]);

export const recordSchema = z.object({
  id: z.string(),
  format: z.object({
    periodLengthSec: z.number(),
    otLengthSec: z.number(),
    skaters: z.number(),
    otSkaterCount: z.number().optional(),
    tieBreak: z.enum(['ot', 'none', 'ot_then_shootout', 'shootout', 'repeated_ot']).optional(),
    minorLengthSec: z.number().optional(),
  }),
  coincidentalChoice: z.enum(['four_on_four', 'substitute']).optional(),
  events: z.array(eventSchema),
  expected: z
    .object({ score: perTeamCount, shots: perTeamCount, penaltyMinutes: perTeamCount, result: z.string() })
    .partial()
    .optional(),
});

export type GameRecord = z.infer<typeof recordSchema>;
export type RecordEvent = z.infer<typeof eventSchema>;
