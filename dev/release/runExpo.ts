import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI in `projectDirectory`. Throws when it exits with a non-zero status. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
