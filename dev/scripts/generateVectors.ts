import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { EngineScenario } from '../vectors/EngineScenario';
import {
  computeEngineOutput,
  createEngineScenarios,
  serializeVector,
} from '../vectors/engineVectors';

const OUTPUT_DIRECTORY = join(__dirname, '../../test/vectors/engine');

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, exactScenario] of Object.entries(createEngineScenarios())) {
  // The output must come from the rounded input that a reader of the file gets.
  const scenario = JSON.parse(serializeVector(exactScenario)) as EngineScenario;
  const vector = { ...scenario, ...computeEngineOutput(scenario) };
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.json`), `${serializeVector(vector)}\n`);
}
