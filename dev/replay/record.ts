import { z } from 'zod';

const teamSchema = z.enum(['home', 'away']);
/** Only compared, never read: a value of any shape is at worst a mismatch. */
const expectedValueSchema = z.unknown().optional();
const playerNumberSchema = z.number().nullable().default(null);
const timeShape = { period: z.number(), clockSec: z.number() };

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('shot'), ...timeShape, team: teamSchema }),
  z.object({
    type: z.literal('goal'),
    ...timeShape,
    team: teamSchema,
    scorer: playerNumberSchema,
    assist1: playerNumberSchema,
    assist2: playerNumberSchema,
    penaltyShot: z.boolean().nullish().transform(Boolean),
    expectedStrength: expectedValueSchema,
  }),
  z.object({
    type: z.literal('penalty'),
    ...timeShape,
    team: teamSchema,
    penaltyType: z.enum(['minor', 'double_minor', 'major', 'misconduct', 'game_misconduct']),
    playerNumber: playerNumberSchema,
  }),
  z.object({ type: z.literal('adjust_clock'), ...timeShape, deltaSec: z.number() }),
  z.object({ type: z.literal('undo_goal'), ...timeShape, team: teamSchema }),
  z.object({ type: z.literal('shootout_attempt'), team: teamSchema, scored: z.boolean() }),
  z.object({
    type: z.literal('faceoff'),
    ...timeShape,
    expectedSkaterCounts: expectedValueSchema,
    expectedPenaltySec: expectedValueSchema,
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
