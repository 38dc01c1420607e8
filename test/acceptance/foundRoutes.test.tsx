import { screen } from '@testing-library/react-native';
import { createStravaExport } from '../../dev/sampleFiles/createZip';
import { encodeRunGpx } from '../../dev/sampleFiles/encodeXml';
import { createLoop } from '../../dev/synthetic/courses';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';
import { getLabels, submitRouteName } from '../support/reviewFlow';
import { finishAndSave, playScript, restartApp, startRun } from '../support/runFlow';
import { importScripts, recordScript } from '../support/syntheticRuns';

/** 1 km. */
function createLap(speedMps = 4) {
  return new RunScript().followPath(createLoop(300, 200), speedMps);
}

async function openSuggestion() {
  const phone = await launchPhone();
  await importScripts(phone, [createLap(3), createLap(5), createLap(4)]);
  await renderApp(phone);
  await pressControl('RACE GHOST');
  return phone;
}

function getSuggestionTitles() {
  return screen.queryAllByText(/^RUN \d+ TIMES$/).map(({ children }) => children[0]);
}

test('importing 260 runs of three loops suggests exactly three, most frequent first', async () => {
  const loops = [createLoop(300, 200), createLoop(-400, 300), createLoop(250, -450)];
  const activities = Array.from({ length: 260 }, (_, dayIndex) => {
    const script = new RunScript().followPath(loops[[0, 1, 1, 1, 2, 2][dayIndex % 6]]);
    const run = recordScript(script, dayIndex, { intervalMs: 8000, noiseM: 3 });
    return { name: 'Run', type: 'Run', extension: 'gpx', content: encodeRunGpx(run.samples) };
  });
  const phone = await launchPhone();
  phone.services.files.multipleSelection = [
    { name: 'export.zip', content: createStravaExport(activities) },
  ];
  await renderApp(phone);
  await pressControl('RACE GHOST');
  await pressControl('IMPORT');
  await pressControl('CHOOSE FILES');

  expect(getSuggestionTitles()).toEqual(['RUN 130 TIMES', 'RUN 86 TIMES', 'RUN 44 TIMES']);
}, 120_000);

test('saving the third run of a path suggests it', async () => {
  const phone = await launchPhone();
  await importScripts(phone, [createLap(), createLap()]);
  await renderApp(phone);
  await startRun(phone);
  await playScript(phone, createLap());
  await finishAndSave();
  await pressControl('Back');
  await pressControl('RACE GHOST');

  expect(getSuggestionTitles()).toEqual(['RUN 3 TIMES']);
});

describe('MAKE ROUTE and a name', () => {
  beforeEach(async () => {
    await openSuggestion();
    await pressControl(/^Make a route/);
    await submitRouteName('Park');
  });

  test('make a route with every attempt and the best', () => {
    expect(getLabels(/^Park/)).toEqual([expect.stringMatching(/3 ATTEMPTS, BEST 3:1[6-9]$/)]);
  });

  test('remove the suggestion', () => {
    expect(getSuggestionTitles()).toEqual([]);
  });
});

describe('HIDE', () => {
  test('removes the suggestion', async () => {
    await openSuggestion();
    await pressControl(/^Hide the/);

    expect(getSuggestionTitles()).toEqual([]);
  });

  test('lasts through a restart', async () => {
    const phone = await openSuggestion();
    await pressControl(/^Hide the/);
    await restartApp(phone);
    await pressControl('RACE GHOST');

    expect(getSuggestionTitles()).toEqual([]);
  });
});
