import type { AppDriver } from './AppDriver';

/** A height above the viewport's shows the whole of a screen that scrolls. */
export type Capture = (name: string, height?: number) => Promise<void>;

const TALL_HEIGHT = 2400;

async function captureTabs(app: AppDriver, capture: Capture, suffix: string): Promise<void> {
  for (const tab of ['ROUTES', 'HISTORY', 'HOME']) {
    await app.pressControl(tab, 'tab');
    await capture(`${tab.toLowerCase()}${suffix}`);
  }
}

async function captureHistory(
  app: AppDriver,
  capture: Capture,
  routeName: RegExp,
  suffix: string,
): Promise<void> {
  await app.waitForToast('SAMPLE DATA LOADED');
  await capture(`level-up${suffix}`);
  await app.pressControl(/^EQUIP/);
  await capture(`home${suffix}-tall`, TALL_HEIGHT);
  await captureTabs(app, capture, suffix);
  for (const [tab, name] of [
    ['ROUTES', 'route-detail'],
    ['HISTORY', 'run-detail'],
  ]) {
    await app.pressControl(tab, 'tab');
    await app.pressControl(routeName);
    await capture(`${name}${suffix}`);
    await capture(`${name}${suffix}-tall`, TALL_HEIGHT);
    await app.pressControl('Back');
  }
  await app.pressControl('HOME', 'tab');
}

async function tourFreshInstall(app: AppDriver, capture: Capture): Promise<void> {
  await captureTabs(app, capture, '-empty');
  await app.pressControl('RACE GHOST');
  await capture('route-choice-empty');
  await app.pressControl('Back');

  await app.pressSimulatorControl('DENIED');
  await app.pressControl('FREE RUN');
  await capture('pre-run-denied');
  await app.pressControl('Back');

  await app.pressSimulatorControl('WHILE USING');
  await app.pressControl('BUILD ROUTE');
  await capture('pre-run-build');
  await app.startRun();
  await capture('live-run-empty');
  await app.simulateSeconds(400);
  await capture('live-run-auto-paused');

  await app.page.reload();
  await app.waitForText('RUN INTERRUPTED');
  await capture('recovery');
  await app.pressControl('SAVE');
  await capture('finish-build');
}

async function tourTypicalHistory(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressControl('SETTINGS', 'tab');
  await app.pressControl(/Scan for/);
  await app.pressControl(/Simulated strap/i);
  await app.pressControl('HOME', 'tab');
  await app.pressSimulatorControl('LOAD 14 WEEKS', 'button');
  await captureHistory(app, capture, /Lake 5K/, '');
  await app.pressControl(/Show level/);
  await capture('level');
  await capture('level-tall', TALL_HEIGHT);
  await app.pressControl('Back');

  await app.pressControl('RACE GHOST');
  await capture('route-choice');
  await app.pressControl(/Lake 5K/);
  await app.waitForText('GPS GOOD');
  await capture('pre-run');
  await app.pressControl('TARGET', 'radio');
  await capture('pre-run-target');
  await app.pressControl('CANCEL');
  await app.pressSimulatorControl('5:30');
  await app.startRun();
  await app.simulateSeconds(240);
  await app.pressSimulatorControl('4:30');
  await app.simulateSeconds(695);
  // The step counter answers asynchronously, so cadence needs a second batch.
  await app.simulateSeconds(5);
  await capture('live-run');
  await app.simulateSeconds(600);
  await capture('live-run-complete');
  await app.holdButton('FINISH');
  await capture('finish');
}

async function tourExtremeValues(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressSimulatorControl('LOAD 100 KM RUNS', 'button');
  await captureHistory(app, capture, /Twenty-One/, '-extreme');
  await app.pressControl('RACE GHOST');
  await app.pressControl(/Twenty-One/);
  await capture('pre-run-extreme');
  await app.pressSimulatorControl('6:30');
  await app.startRun();
  await app.simulateSeconds(10 * 3600);
  await app.pressSimulatorControl('OFF COURSE');
  await app.simulateSeconds(30);
  await capture('live-run-extreme');
  await app.holdButton('FINISH');
  await capture('finish-extreme');
}

async function tourSettings(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressSimulatorControl('REACHABLE');
  await app.pressControl('SETTINGS', 'tab');
  await capture('settings');
  await capture('settings-tall', TALL_HEIGHT);
  await app.pressControl('DELETE ALL DATA');
  await capture('delete-all-data');
  await app.pressControl('CANCEL');
  await app.pressControl('IMPORT');
  await capture('import');
  await app.pressControl('CHOOSE FILES');
  await app.waitForText('SKIPPED');
  await capture('import-result');
  await app.pressControl('Back');

  await app.pressControl('HOME', 'tab');
  await app.pressSimulatorControl('START ON WATCH', 'button');
  await app.simulateSeconds(200);
  await capture('home-watch-run');
  await app.pressControl('RUN IN PROGRESS ON WATCH');
  await capture('watch-run');
}

/** Each tour starts from a fresh install whose clock is stopped. */
export const SCREEN_TOURS = [tourFreshInstall, tourTypicalHistory, tourExtremeValues, tourSettings];
