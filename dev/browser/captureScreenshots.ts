import assert from 'node:assert/strict';
import { readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { AppDriver } from './AppDriver';
import { runInBrowser } from './browserSession';
import type { Capture } from './captureSteps';

const OUTPUT_DIRECTORY = 'screenshots';
const SCENARIO_DIRECTORY = join(__dirname, 'scenarios');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
/** Text and charts size themselves after their first layout. */
const LAYOUT_DELAY_MS = 400;

/** A file in SCENARIO_DIRECTORY. It starts from a fresh install whose clock is stopped. */
interface ScenarioModule {
  captureScreens: (app: AppDriver, capture: Capture) => Promise<void>;
}

function createCapture(app: AppDriver, { width, height }: (typeof VIEWPORTS)[number]): Capture {
  return async (name, captureHeight = height) => {
    await app.page.setViewportSize({ width, height: captureHeight });
    await app.page.waitForTimeout(LAYOUT_DELAY_MS);
    await app.saveScreenshot(join(OUTPUT_DIRECTORY, `${width}x${height}`, `${name}.png`));
    await app.page.setViewportSize({ width, height });
  };
}

// Usage: npm run screenshots -- [SCENARIO...]
const requestedNames = process.argv.slice(2);
const allNames = readdirSync(SCENARIO_DIRECTORY).map((fileName) => basename(fileName, '.ts'));
if (requestedNames.length === 0) rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

void runInBrowser(async (openApp) => {
  for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
    const { captureScreens } = (await import(
      join(SCENARIO_DIRECTORY, `${name}.ts`)
    )) as ScenarioModule;
    await Promise.all(
      VIEWPORTS.map(async (viewport) => {
        const app = await openApp(viewport);
        await app.pressSimulatorControl('STOP');
        await captureScreens(app, createCapture(app, viewport));
        assert.deepEqual(app.errorMessages, []);
        await app.page.close();
      }),
    );
  }
  console.log(`Saved the screenshots in ${OUTPUT_DIRECTORY}/.`);
});
