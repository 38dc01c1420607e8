import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  computeEngineOutput,
  createEngineScenarios,
  serializeVector,
} from '../../dev/vectors/engineVectors';

// After a deliberate change of a rule, run `npm run generate-vectors` and update the Swift engine.
const VECTOR_DIRECTORY = join(__dirname, 'engine');
const FILE_NAMES = readdirSync(VECTOR_DIRECTORY);

test('every scenario has a committed vector', () => {
  const expectedNames = Object.keys(createEngineScenarios()).map((name) => `${name}.json`);
  expect([...FILE_NAMES].sort()).toEqual(expectedNames.sort());
});

test.each(FILE_NAMES)('the engine reproduces %s', (fileName) => {
  const { plan, events, restoreIndex, ...expectedOutput } = JSON.parse(
    readFileSync(join(VECTOR_DIRECTORY, fileName), 'utf8'),
  );
  const output = computeEngineOutput({ plan, events, restoreIndex });
  expect(JSON.parse(serializeVector(output))).toEqual(expectedOutput);
});
