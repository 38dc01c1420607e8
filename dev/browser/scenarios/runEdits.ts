import type { AppDriver } from '../AppDriver';
import { type Capture, TALL_HEIGHT } from '../captureSteps';

const DRIVING_PACE_S_PER_KM = 100;

/** The positions are fractions of the speed chart's width. */
async function dragHandle({ page }: AppDriver, from: number, to: number): Promise<void> {
  const chart = page.getByRole('img', { name: /^Speed over time/ });
  const { width } = (await chart.boundingBox()) ?? { width: 0 };
  await chart.dragTo(chart, {
    sourcePosition: { x: from * width, y: 20 },
    targetPosition: { x: to * width, y: 20 },
  });
}

async function captureRideAndTrim(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressSimulatorControl('LAKE');
  await app.pressControl('FREE RUN');
  await app.startRun();
  for (const [movement, secondCount] of [
    ['RUN', 400],
    ['STAND', 40],
    ['RUN', 500],
  ] as const) {
    await app.pressSimulatorControl(movement);
    await app.simulateSeconds(secondCount);
  }
  await app.page.evaluate(
    (paceSPerKm) => pacegeist.simulator.settingsStore.setState({ paceSPerKm }),
    DRIVING_PACE_S_PER_KM,
  );
  await app.simulateSeconds(180);
  await app.holdButton('FINISH');
  await capture('finish-ride');
  await app.pressControl('SAVE');
  await capture('run-detail-ride-tall', TALL_HEIGHT);

  await app.pressControl('TRIM');
  await app.waitForText('SPEED');
  await dragHandle(app, 0.8, 0.5);
  await capture('trim');
  await app.pressControl('SAVE');
  await capture('run-detail-trimmed');

  await app.pressControl('MAKE ROUTE');
  await capture('make-route');
  await app.pressControl('USE ONLY A PART');
  await app.waitForText('SPEED');
  await dragHandle(app, 0.02, 0.3);
  await capture('route-part');
  await app.pressControl('NEXT');
  await app.enterText('W'.repeat(40));
  await app.pressControl('SAVE');
  await app.waitForToast('ROUTE SAVED');
  await capture('run-detail-unbroken-name');
  await app.pressControl('Back');
}

async function captureIndoorRun(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressSimulatorControl('STAND');
  await app.pressControl('FREE RUN');
  await app.startRun();
  await app.simulateSeconds(1800);
  await app.holdButton('FINISH');
  await capture('finish-indoor');
  await app.pressControl('SAVE');
  await capture('finish-nearly-empty');
  await app.pressControl('CANCEL');
  await app.pressControl('SAVE AS INDOOR RUN');
  await app.enterText('5.5');
  await capture('indoor-distance');
  await app.pressControl('SAVE RUN');
  await app.pressControl('OK');
  await capture('run-detail-indoor');
  await app.pressControl('Back');
  await app.pressControl('HISTORY', 'tab');
  await capture('history-indoor');
}

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await captureRideAndTrim(app, capture);
  await captureIndoorRun(app, capture);
}
