import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { PROJECT_ROOT, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const EXPECTED_PERMISSIONS = ['android.permission.MODIFY_AUDIO_SETTINGS', 'android.permission.VIBRATE'];

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Prebuild rewrites package.json, so it runs on a copy of the project in `outputDirectory`. */
function generateNativeProjects(outputDirectory: string): void {
  for (const inputName of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, inputName), path.join(outputDirectory, inputName), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo(outputDirectory, ['prebuild', '--no-install']);
}

function listLibraryManifestPaths(): string[] {
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  return readdirSync(modulesDirectory)
    .flatMap((name) =>
      name.startsWith('@')
        ? readdirSync(path.join(modulesDirectory, name)).map((scopedName) => path.join(name, scopedName))
        : [name],
    )
    .map((packageName) => path.join(modulesDirectory, packageName, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Merges permissions as Gradle does. `manifestPaths` is in order of increasing priority. */
async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

async function checkAndroidManifests(sourceDirectory: string): Promise<void> {
  const mainManifestPath = path.join(sourceDirectory, 'main/AndroidManifest.xml');
  const permissions = await mergePermissions([
    ...listLibraryManifestPaths(),
    mainManifestPath,
    path.join(sourceDirectory, 'release/AndroidManifest.xml'),
  ]);
  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);

  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(mainManifestPath));
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup must be "false".');
  assert.deepEqual(application.service ?? [], []);
  console.log(`Android release permissions: ${permissions.join(', ')}`);
}

function checkInfoPlist(plistPath: string): void {
  const forbiddenKeys = readFileSync(plistPath, 'utf8').match(/\w+UsageDescription|UIBackgroundModes/g);
  assert.deepEqual(forbiddenKeys ?? [], []);
  console.log('iOS Info.plist: no usage description and no background mode');
}

/** Generates the native projects in `outputDirectory` and asserts that they request no private data. */
export async function checkNativeConfig(outputDirectory: string): Promise<void> {
  generateNativeProjects(outputDirectory);
  await checkAndroidManifests(path.join(outputDirectory, 'android/app/src'));
  checkInfoPlist(path.join(outputDirectory, 'ios/Stoptime/Info.plist'));
}
