import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './checkBundles';
import { checkNativeConfig } from './checkNativeConfig';

async function checkRelease(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'stoptime-release-'));
  try {
    await checkNativeConfig(path.join(temporaryDirectory, 'native'));
    console.table(checkBundles(path.join(temporaryDirectory, 'bundles')));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void checkRelease();
