import { z } from 'zod';

const team = z.enum(['home', 'away']);
/** Only compared, never read: a value of any shape is at worst a mismatch. */
const expectedValue = z.unknown().optional();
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
    penaltyShot: z.boolean().nullish().transform(Boolean),
    expectedStrength: expectedValue,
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
    expectedSkaterCounts: expectedValue,
    expectedPenaltySec: expectedValue,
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
    majorLengthSec: z.number().optional(),
    misconductLengthSec: z.number().optional(),
  }),
  coincidentalChoice: z.enum(['four_on_four', 'substitute']).nullish(),
  events: z.array(eventSchema),
  expected: z.looseObject({}).optional().catch(undefined),
});

export type GameRecord = z.infer<typeof recordSchema>;
export type RecordEvent = z.infer<typeof eventSchema>;
