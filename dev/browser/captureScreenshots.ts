import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { AppDriver } from './AppDriver';
import { runInBrowser } from './browserSession';
import { type Capture, SCREEN_TOURS } from './screenTours';

const OUTPUT_DIRECTORY = 'screenshots';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
/** Text and charts size themselves after their first layout. */
const LAYOUT_DELAY_MS = 400;

function createCapture(app: AppDriver, { width, height }: (typeof VIEWPORTS)[number]): Capture {
  return async (name, captureHeight = height) => {
    await app.page.setViewportSize({ width, height: captureHeight });
    await app.page.waitForTimeout(LAYOUT_DELAY_MS);
    await app.saveScreenshot(join(OUTPUT_DIRECTORY, `${width}x${height}`, `${name}.png`));
    await app.page.setViewportSize({ width, height });
  };
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
void runInBrowser(async (openApp) => {
  for (const runTour of SCREEN_TOURS) {
    await Promise.all(
      VIEWPORTS.map(async (viewport) => {
        const app = await openApp(viewport);
        await app.pressSimulatorControl('STOP');
        await runTour(app, createCapture(app, viewport));
        assert.deepEqual(app.errorMessages, []);
        await app.page.close();
      }),
    );
  }
  console.log(`Saved the screenshots in ${OUTPUT_DIRECTORY}/.`);
});
