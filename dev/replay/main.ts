import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { compareRecord, type Comparison } from './compareRecord';
import { recordSchema, type GameRecord } from './record';
import { replayRecord, type Observation } from './replayRecord';

/** A line that cannot be replayed is reported on stderr, and the other lines still run. */
function replayFile(filePath: string): { record: GameRecord; observation: Observation }[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') return [];
      try {
        const record = recordSchema.parse(JSON.parse(line.trim()));
        return { record, observation: replayRecord(record) };
      } catch (error) {
        console.error(`${filePath}:${index + 1}: ${String(error)}`);
        process.exitCode = 1;
        return [];
      }
    });
}

function printReport(recordCount: number, comparisons: readonly Comparison[]): void {
  const mismatches = comparisons.filter(({ isMatch }) => !isMatch);
  for (const { location, field, expected, observed } of mismatches) {
    console.log(
      `${location} ${field}: expected ${JSON.stringify(expected)}, observed ${JSON.stringify(observed)}`,
    );
  }
  for (const field of new Set(comparisons.map((comparison) => comparison.field))) {
    const fieldComparisons = comparisons.filter((comparison) => comparison.field === field);
    const matchCount = fieldComparisons.filter(({ isMatch }) => isMatch).length;
    console.log(`${field}: ${matchCount} of ${fieldComparisons.length} match`);
  }
  console.log(`${recordCount} records, ${mismatches.length} mismatches`);
  if (mismatches.length > 0) process.exitCode = 1;
}

const { values, positionals } = parseArgs({ options: { json: { type: 'boolean' } }, allowPositionals: true });
const [filePath] = positionals;
if (!filePath) {
  console.error('Usage: npm run -s replay -- FILE [--json]');
  process.exit(2);
}

const replays = replayFile(filePath);
if (values.json) {
  for (const { observation } of replays) console.log(JSON.stringify(observation));
} else {
  const comparisons = replays.flatMap(({ record, observation }) => compareRecord(record, observation));
  printReport(replays.length, comparisons);
}
