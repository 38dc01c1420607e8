import { impactAsync } from 'expo-haptics';
import { cueOutputModule } from '../../../../../modules/cue-output';
import { expoHaptics } from '../expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('../../../../../modules/cue-output', () => ({
  cueOutputModule: { playVibration: jest.fn() },
}));

beforeEach(() => jest.resetAllMocks());

test.each([
  ['confirm', 1],
  ['success', 2],
  ['warning', 3],
])('%s plays %i pulses of at least 250 ms', async (intent, expectedPulseCount) => {
  await expoHaptics.playEffect(intent);

  const [durationsMs] = cueOutputModule.playVibration.mock.lastCall;
  const pulsesMs = durationsMs.filter((durationMs, index) => index % 2 === 0 && durationMs >= 250);
  expect(pulsesMs).toHaveLength(expectedPulseCount);
});

test('holdProgress plays only a light impact', async () => {
  await expoHaptics.playEffect('holdProgress');

  expect(impactAsync.mock.calls).toEqual([['light']]);
  expect(cueOutputModule.playVibration).not.toHaveBeenCalled();
});
