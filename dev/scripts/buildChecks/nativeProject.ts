import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory, REPOSITORY_DIRECTORY, runPackageCommand } from './workspace';

export type BuildEnvironment = Record<
  | 'APPLE_TEAM_ID'
  | 'GOOGLE_MAPS_ANDROID_API_KEY'
  | 'GOOGLE_MAPS_IOS_API_KEY'
  | 'PRIVACY_POLICY_URL',
  string
>;

export type LinkingPlatform = 'android' | 'apple';

/** A temporary copy of the repository with generated ios/ and android/ directories. */
export interface NativeProject {
  directory: string;
  environment: BuildEnvironment;
}

/** Assertions on a generated project, keyed by their description. */
export type NativeChecks = Record<string, (project: NativeProject) => void | Promise<void>>;

function listSourcePaths(): string[] {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard'];
  return execFileSync('git', gitArguments, { cwd: REPOSITORY_DIRECTORY, encoding: 'utf8' })
    .split('\0')
    .filter((path) => path !== '' && existsSync(join(REPOSITORY_DIRECTORY, path)));
}

/** Works on a copy, because prebuild replaces ios/ and android/ and also writes into targets/. */
export function generateNativeProject(environment: BuildEnvironment): NativeProject {
  const directory = createTemporaryDirectory();
  for (const path of listSourcePaths()) {
    cpSync(join(REPOSITORY_DIRECTORY, path), join(directory, path), { verbatimSymlinks: true });
  }
  symlinkSync(join(REPOSITORY_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
  runPackageCommand(['expo', 'prebuild', '--no-install'], directory, environment);
  return { directory, environment };
}

export function readProjectFile(project: NativeProject, path: string): string {
  return readFileSync(join(project.directory, path), 'utf8');
}

/** Runs an Expo command with --json in the project and parses its output. */
export function queryProject<Result>(project: NativeProject, command: string[]): Result {
  const output = runPackageCommand([...command, '--json'], project.directory, project.environment);
  return JSON.parse(output) as Result;
}

export function queryAutolinking<Result>(
  project: NativeProject,
  command: 'resolve' | 'react-native-config',
  platform: LinkingPlatform,
): Result {
  return queryProject(project, ['expo-modules-autolinking', command, '--platform', platform]);
}

/** Ignores order and repetition. */
export function assertSameMembers(actual: string[], expected: string[]): void {
  assert.deepEqual([...new Set(actual)].sort(), [...new Set(expected)].sort());
}
