import type { BluetoothDevice } from '../../../src/types/profile';
import { SIMULATED_STRAP } from '../../fakes/FakeHeartRateMonitor';
import type { AppDriver } from '../AppDriver';
import { type Capture, TALL_HEIGHT } from '../captureSteps';

const CONNECTION_DELAY_S = 10;

/** The strap connects and disconnects asynchronously, after the next batch of fixes. */
async function setStrap(app: AppDriver, device: BluetoothDevice | null): Promise<void> {
  await app.page.evaluate(
    (heartRateDevice) =>
      pacegeist.runtime.profileStore.getState().updateProfile({ heartRateDevice }),
    device,
  );
  await app.simulateSeconds(CONNECTION_DELAY_S);
}

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressSimulatorControl('LAKE');
  await app.pressControl('RACE GHOST');
  await app.pressControl('Race 1K');
  await app.startRun();
  for (const device of [SIMULATED_STRAP, null, SIMULATED_STRAP]) {
    await setStrap(app, device);
    await app.simulateSeconds(200);
  }
  await app.holdButton('FINISH');
  await capture('finish-distance-race');
  await app.pressControl('SAVE');
  await capture('run-detail-distance-race-tall', TALL_HEIGHT);
  await app.pressControl('Back');
  await app.pressControl('HISTORY', 'tab');
  await capture('history-distance-race');
}
