import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compareRecord } from '@/dev/replay/compareRecord';
import { recordSchema } from '@/dev/replay/record';
import { replayRecord } from '@/dev/replay/replayRecord';

const FORMAT = { periodLengthSec: 900, otLengthSec: 240, skaters: 5 };

const createEvent = (type: string, period: number, clockSec: number, fields = {}) => ({
  type,
  period,
  clockSec,
  ...fields,
});
const createMinor = (period: number, clockSec: number, team: string, playerNumber: number) =>
  createEvent('penalty', period, clockSec, { team, playerNumber, penaltyType: 'minor' });
const createRecord = (events: object[], fields = {}) => ({
  id: 'test',
  format: FORMAT,
  coincidentalChoice: 'four_on_four',
  events,
  ...fields,
});
const replayEvents = (events: object[], fields = {}) =>
  replayRecord(recordSchema.parse(createRecord(events, fields)));

test('a penalty at 0:00 starts in full with the next period', () => {
  const { faceoffs } = replayEvents([createMinor(1, 0, 'home', 2), createEvent('faceoff', 2, 890)]);

  expect(faceoffs).toEqual([{ skaters: { home: 4, away: 5 }, penaltySec: { 'home:2': 110 } }]);
});

test.each([100, 95])('a penalty at %i s, after the winning goal at 100 s, counts its minutes', (clockSec) => {
  const observation = replayEvents([
    createEvent('goal', 4, 100, { team: 'home' }),
    createMinor(4, clockSec, 'away', 2),
  ]);

  expect(observation).toMatchObject({ result: 'ot', goalStrengths: ['even'], penaltyMinutes: { away: 2 } });
});

test('the prompt is answered with substitute when 4v4 is not offered', () => {
  const penalties = [
    createMinor(1, 500, 'home', 2),
    createMinor(1, 500, 'away', 3),
    createMinor(1, 500, 'away', 4),
  ];

  expect(replayEvents([...penalties, createEvent('faceoff', 1, 500)]).faceoffs[0]?.skaters).toEqual({
    home: 5,
    away: 4,
  });
});

test('the prompt is answered when other events separate the penalties of one stoppage', () => {
  const events = [
    createMinor(1, 500, 'home', 2),
    createEvent('shot', 1, 500, { team: 'home' }),
    createMinor(1, 500, 'away', 3),
    createEvent('shot', 1, 500, { team: 'away' }),
    createEvent('faceoff', 1, 500),
  ];

  expect(replayEvents(events, { coincidentalChoice: 'substitute' }).faceoffs[0]?.skaters).toEqual({
    home: 5,
    away: 5,
  });
});

test('the prompt is answered when added time gives two penalties one timestamp', () => {
  const events = [
    createMinor(1, 505, 'home', 2),
    createMinor(1, 500, 'away', 3),
    createEvent('adjust_clock', 1, 500, { deltaSec: 10 }),
    createEvent('faceoff', 1, 510),
  ];

  expect(replayEvents(events, { coincidentalChoice: 'substitute' }).faceoffs[0]?.skaters).toEqual({
    home: 5,
    away: 5,
  });
});

test('an undone goal keeps the strength that it had when it was entered', () => {
  const events = [
    createMinor(1, 500, 'away', 3),
    createEvent('goal', 1, 450, { team: 'home' }),
    createEvent('undo_goal', 1, 440, { team: 'home' }),
  ];

  expect(replayEvents(events)).toMatchObject({
    goalStrengths: ['pp'],
    score: { home: 0, away: 0 },
    result: 'tie',
  });
});

test('shootout attempts run the clock out first', () => {
  const attempts = ['home', 'away', 'home', 'away'].map((team) => ({
    type: 'shootout_attempt',
    team,
    scored: team === 'away',
  }));

  const observation = replayEvents(attempts, { format: { ...FORMAT, tieBreak: 'ot_then_shootout' } });

  expect(observation).toMatchObject({ result: 'shootout', score: { home: 0, away: 1 }, shots: { away: 0 } });
});

test('a wrong expected value is a mismatch with its location', () => {
  const record = recordSchema.parse(
    createRecord([createEvent('goal', 2, 65, { team: 'home', expectedStrength: 'pp' })]),
  );

  expect(compareRecord(record, replayRecord(record))).toEqual([
    { field: 'strength', location: 'test 2nd 1:05', expected: 'pp', observed: 'even', isMatch: false },
  ]);
});

test('--json ignores expected fields of any shape and prints one line a record', () => {
  const events = [
    createEvent('goal', 1, 500, { team: 'home', expectedStrength: 7 }),
    createEvent('faceoff', 1, 500, { expectedSkaterCounts: 'none', expectedPenaltySec: null }),
  ];
  const directory = mkdtempSync(path.join(tmpdir(), 'stoptime-replay-'));
  const filePath = path.join(directory, 'records.jsonl');
  writeFileSync(filePath, `${JSON.stringify(createRecord(events, { expected: 'unknown' }))}\n`);

  const output = execFileSync(process.execPath, [
    '--import',
    'tsx',
    'dev/replay/main.ts',
    filePath,
    '--json',
  ]);
  rmSync(directory, { recursive: true });

  expect(JSON.parse(output.toString())).toEqual({
    id: 'test',
    faceoffs: [{ skaters: { home: 5, away: 5 }, penaltySec: {} }],
    goalStrengths: ['even'],
    score: { home: 1, away: 0 },
    shots: { home: 1, away: 0 },
    penaltyMinutes: { home: 0, away: 0 },
    result: 'regulation',
  });
});
