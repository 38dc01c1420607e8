import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../../..');

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'pacegeist-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs an installed npm package's command and returns its stdout. Throws when it fails. */
export function runPackageCommand(
  [command, ...commandArguments]: string[],
  workingDirectory: string,
  environment: Record<string, string> = {},
): string {
  return execFileSync(join(REPOSITORY_DIRECTORY, 'node_modules/.bin', command), commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
