import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import {
  createTemporaryDirectory,
  REPOSITORY_DIRECTORY,
  runPackageCommand,
} from './buildChecks/workspace';

const PLATFORMS = ['ios', 'android'];

/** Metro writes source paths relative to the repository, with a leading slash. */
const ENTRY_PATH = '/index.ts';
const NON_PRODUCTION_PATH = /^\/(dev|test)\/|\/__tests__\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

interface SourceMap {
  sources: string[];
}

function readJsonFile<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8')) as Content;
}

function exportBundles(outputDirectory: string): void {
  const command = ['expo', 'export', '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler's Linux binary is x64 only.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    command.push('--no-bytecode');
  }
  runPackageCommand(command, REPOSITORY_DIRECTORY);
}

function listModulePaths(outputDirectory: string, platform: string): string[] {
  const { fileMetadata } = readJsonFile<ExportMetadata>(join(outputDirectory, 'metadata.json'));
  const sourceMapPath = join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
  return readJsonFile<SourceMap>(sourceMapPath).sources;
}

const exportDirectory = createTemporaryDirectory();
exportBundles(exportDirectory);

for (const platform of PLATFORMS) {
  void test(`The ${platform} bundle contains no module from dev/ or test/`, () => {
    const modulePaths = listModulePaths(exportDirectory, platform);
    assert.ok(modulePaths.includes(ENTRY_PATH), `The source map does not list ${ENTRY_PATH}`);
    const nonProductionPaths = modulePaths.filter((path) => NON_PRODUCTION_PATH.test(path));
    assert.deepEqual(nonProductionPaths, []);
  });
}
