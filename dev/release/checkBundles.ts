import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { PROJECT_ROOT, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;

const platformFilesSchema = z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) });
const exportMetadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), platformFilesSchema) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface BundleSize {
  platform: string;
  bundleMb: number;
  assetsMb: number;
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function getTotalSizeMb(filePaths: string[]): number {
  return filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0) / 1_000_000;
}

function checkBundleSources(bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  // Without this assertion, a change in the path format would make the next one pass vacuously.
  assert.ok(sources.includes('/AppRoot.tsx'), `The source map of ${bundlePath} does not list /AppRoot.tsx.`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
    [],
  );
}

/** Exports the production bundles to `outputDirectory`, checks their sources and returns their sizes. */
export function checkBundles(outputDirectory: string): BundleSize[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(PROJECT_ROOT, ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory]);

  const { fileMetadata } = exportMetadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const assetPaths = fileMetadata[platform].assets.map((asset) => path.join(outputDirectory, asset.path));
    checkBundleSources(bundlePath);
    return { platform, bundleMb: getTotalSizeMb([bundlePath]), assetsMb: getTotalSizeMb(assetPaths) };
  });
}
