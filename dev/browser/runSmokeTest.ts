import assert from 'node:assert/strict';
import { runInBrowser } from './browserSession';

/** The sample course takes about six minutes. */
const RUN_DURATION_S = 400;

// Follows the README's first race: build a route, beat its ghost, and find the best after a reload.
void runInBrowser(async (openApp) => {
  const app = await openApp({ width: 390, height: 844 });
  await app.waitForText('NO RUNS YET');

  await app.pressControl('BUILD ROUTE');
  await app.startRun();
  await app.simulateSeconds(RUN_DURATION_S);
  await app.holdButton('FINISH');
  await app.enterText('Park Loop');
  await app.pressControl('SAVE');
  await app.pressControl('Back');

  await app.pressSimulatorControl('4:30');
  await app.pressControl('RACE GHOST');
  await app.pressControl(/Park Loop/);
  await app.startRun();
  await app.waitForText(/AHEAD/);
  await app.simulateSeconds(RUN_DURATION_S);
  await app.holdButton('FINISH');
  await app.waitForText('NEW BEST');
  await app.pressControl('SAVE');
  await app.waitForText('SPLITS');

  await app.page.reload();
  await app.pressControl('ROUTES', 'tab');
  await app.waitForText('2 ATTEMPTS');
  await app.waitForText(/BEST 5:[23]\d/);

  assert.deepEqual(app.errorMessages, []);
  console.log('The smoke test passed.');
});
