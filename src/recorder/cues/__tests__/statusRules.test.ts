import { RunScript } from '../../../../dev/synthetic/RunScript';
import { createLiveRun } from '../../../../test/fakes/createLiveRun';
import { launchPhone } from '../../../../test/support/launchPhone';
import { listKinds } from './replaySnapshots';

/** Takes 200 s. */
function createRunScript() {
  return new RunScript().moveTo(800, 0);
}

async function listSpokenTexts(pattern, script, signalOptions) {
  const phone = await launchPhone();
  await phone.recordRun(script, { mode: 'free' }, signalOptions);
  return phone.services.speech.spokenTexts.filter((text) => pattern.test(text));
}

test('announces each pause and resume', () => {
  const statuses = ['recording', 'autoPaused', 'autoPaused', 'paused', 'recording'];

  expect(listKinds(...statuses.map((status) => createLiveRun({ status })))).toEqual([
    'autoPaused',
    'paused',
    'resumed',
  ]);
});

describe('GPS', () => {
  test('announces a loss and its end once each', () => {
    const runs = ['good', 'weak', 'lost', 'lost', 'good'].map((gpsState) =>
      createLiveRun({ gpsState }),
    );

    expect(listKinds(...runs)).toEqual(['gpsLost', 'gpsRestored']);
  });

  test('announces a loss during a manual pause only at RESUME', () => {
    const runs = [
      createLiveRun({ status: 'paused' }),
      createLiveRun({ status: 'paused', gpsState: 'lost' }),
      createLiveRun({ gpsState: 'lost' }),
    ];

    expect(listKinds(...runs)).toEqual(['resumed', 'gpsLost']);
  });
});

test('a long stop with 4 m of GPS noise is announced as one auto-pause', async () => {
  const script = createRunScript().standStill(300).moveTo(900, 0);

  expect(await listSpokenTexts(/paused|Resumed/, script, { noiseM: 4, seed: 2 })).toEqual([
    'Auto-paused.',
    'Resumed.',
  ]);
});

test.each([
  [0, 'nine minutes at a standstill', createRunScript().standStill(540)],
  [1, 'a long standstill', createRunScript().standStill(1500)],
  [1, 'a standstill with 5 m of GPS noise', createRunScript().standStill(1500), { noiseM: 5 }],
  [1, 'a forgotten PAUSE', createRunScript().sendCommand('pause').standStill(700)],
  [
    1,
    'a stay indoors',
    createRunScript().standStill(700),
    { overrideFix: (elapsedS) => (elapsedS > 200 ? null : {}) },
  ],
  [
    0,
    'a run on a treadmill',
    new RunScript().standStill(700),
    { overrideFix: () => ({ cadence: 165 }) },
  ],
  [1, 'a drive and a standstill', createRunScript().moveTo(6000, 0, 15).standStill(700)],
  [
    2,
    'two standstills with a run between',
    createRunScript().standStill(700).moveTo(0, 0).standStill(700),
  ],
])('asks %i times whether the run is over after %s', async (expectedCount, _, ...runArguments) => {
  expect(await listSpokenTexts(/^Is your run over\?/, ...runArguments)).toHaveLength(expectedCount);
});
