import { createRun, START_TIME_MS } from '../../../test/support/factories';
import { applySelection } from '../../engine/history/runFigures';
import { createRouteGeometry } from '../../engine/race/routeGeometry';
import { createTimestamp } from '../../utils/timestamps';
import { mergeCopies } from '../mirroredCopies';

const METERS_PER_DEGREE = 111_195;
const COMPLETE = { routeId: 'route-1', raceMs: 331_000, result: 'newBest' };
const INCOMPLETE = { routeId: 'route-1', raceMs: null, result: 'incomplete' };

function getTimeMs(elapsedS) {
  return START_TIME_MS + 1000 * elapsedS;
}

/** Each leg is [durationS, speedMps]. A null speed records nothing, and starts a new segment. */
function createCopy(legs, overrides) {
  const [template] = createRun().samples;
  const samples = [template];
  let [elapsedS, distM, segmentIndex] = [0, 0, 0];
  for (const [durationS, speedMps] of legs) {
    for (let second = 1; second <= durationS && speedMps !== null; second += 1) {
      distM += speedMps;
      const lat = template.lat + distM / METERS_PER_DEGREE;
      const totals = { distM, segmentIndex, movingMs: 1000 * samples.length };
      samples.push({ ...template, ...totals, lat, t: getTimeMs(elapsedS + second) });
    }
    elapsedS += durationS;
    if (speedMps === null) segmentIndex += 1;
  }
  const [startedAt, endedAt] = [0, elapsedS].map(getTimeMs).map(createTimestamp);
  return createRun({ samples, startedAt, endedAt, distanceM: distM, ...overrides });
}

/** commandsBySecond has the commands that were pressed on the phone. */
function createPhoneCopy(legs, commandsBySecond, overrides = {}) {
  const commands = Object.entries(commandsBySecond).map(([elapsedS, command]) => ({
    t: getTimeMs(Number(elapsedS)),
    command,
  }));
  return createCopy(legs, { commands, ...overrides });
}

function createWatchCopy(legs, overrides = {}) {
  return createCopy(legs, { sampleSource: 'watch', ...overrides });
}

/** The route is the first 993 m, which take 331 s at 3 m/s. */
function findRoute() {
  return createRouteGeometry(createCopy([[331, 3]]).samples);
}

function trimCopy(copy, startS, endS) {
  const trim = { startMs: getTimeMs(startS), endMs: getTimeMs(endS) };
  return { ...copy, ...applySelection(copy, { trim }) };
}

/** Also asserts that the order of arrival makes no difference. */
function mergeInBothOrders(phoneCopy, watchCopy) {
  const run = mergeCopies(phoneCopy, watchCopy, findRoute);
  expect(mergeCopies(watchCopy, phoneCopy, findRoute)).toEqual(run);
  return run;
}

// prettier-ignore
test.each([
  ['the watch missed a PAUSE', [[200, 3], [200, null], [200, 3]], { 200: 'pause', 400: 'resume', 600: 'finish' }],
  ['the watch missed a PAUSE before FINISH', [[200, 3], [400, null]], { 200: 'pause', 600: 'finish' }],
  ['the watch missed FINISH', [[300, 3]], { 300: 'finish' }],
  ['the watch measured 20% more', [[600, 2.5]], { 600: 'finish' }],
  ['the phone restarted within 30 s', [[300, 3], [30, null], [270, 3]], { 330: 'resume', 600: 'finish' }],
])("keeps the phone's copy when %s", (_, phoneLegs, commands) => {
  const run = mergeInBothOrders(createPhoneCopy(phoneLegs, commands), createWatchCopy([[600, 3]]));
  expect(run.sampleSource).toBe('phone');
});

// prettier-ignore
test.each([
  ['had an empty battery', [[300, 3]], {}],
  ['crashed for 3 minutes', [[200, 3], [180, null], [220, 3]], { 380: 'resume', 600: 'finish' }],
  ['was left behind', [[600, 0]], { 600: 'finish' }],
  ['was left indoors, and paused before FINISH', [[600, null]], { 598: 'pause', 600: 'finish' }],
])("keeps the watch's copy when the phone %s", (_, phoneLegs, commands) => {
  const run = mergeInBothOrders(createPhoneCopy(phoneLegs, commands), createWatchCopy([[600, 3]]));
  expect(run.sampleSource).toBe('watch');
});

// prettier-ignore
test("keeps the watch's copy when the runner left a paused phone and resumed on the watch", () => {
  const phoneCopy = createPhoneCopy([[100, 3], [500, null]], { 100: 'pause', 600: 'finish' });
  const watchCopy = createWatchCopy([[100, 3], [60, null], [440, 3]]);
  expect(mergeInBothOrders(phoneCopy, watchCopy).sampleSource).toBe('watch');
});

// prettier-ignore
test("keeps the phone's copy when the watch missed more of the run", () => {
  const watchCopy = createWatchCopy([[400, null], [200, 3]]);
  expect(mergeInBothOrders(createPhoneCopy([[450, 3]], {}), watchCopy).sampleSource).toBe('phone');
});

test('keeps a recording that the runner replaced with a file', () => {
  const stored = createPhoneCopy([[300, 3]], {}, { sampleSource: 'import' });
  expect(mergeCopies(stored, createWatchCopy([[600, 3]]), findRoute)).toBe(stored);
});

test.each([
  [0.6, { isIndoor: true, distanceM: 2000 }],
  [3, { isIndoor: false, distanceM: 1800 }],
])('with a typed 2 km and a watch that moved at %d m/s, keeps %o', (speedMps, expectedFields) => {
  const typedFields = { isIndoor: true, distanceM: 2000 };
  const phoneCopy = createPhoneCopy([[600, null]], { 600: 'finish' }, typedFields);
  expect(mergeInBothOrders(phoneCopy, createWatchCopy([[600, speedMps]]))).toMatchObject(
    expectedFields,
  );
});

test("a late phone copy keeps the trim and the route that the watch's copy was given", () => {
  const stored = trimCopy(
    createWatchCopy([[600, 3]], { routeId: 'route-1', raceMs: 331_000 }),
    0,
    400,
  );
  const run = mergeCopies(stored, createPhoneCopy([[600, 3]], { 600: 'finish' }), findRoute);
  expect(run).toMatchObject({ sampleSource: 'phone', distanceM: 1200, raceMs: 331_000 });
});

describe("when the watch's copy wins", () => {
  test('leaves out what the watch recorded after FINISH', () => {
    const phoneCopy = createPhoneCopy([[300, 0]], { 300: 'finish' });
    const run = mergeInBothOrders(phoneCopy, createWatchCopy([[600, 3]]));
    expect(run).toMatchObject({ distanceM: 900, movingMs: 300_000, endedAt: phoneCopy.endedAt });
  });

  test('leaves out what the watch recorded during a pause', () => {
    const phoneCopy = createPhoneCopy([[100, 3]], { 100: 'pause', 199.5: 'resume' });
    const run = mergeInBothOrders(phoneCopy, createWatchCopy([[600, 3]]));
    expect(run).toMatchObject({ distanceM: 1500, movingMs: 500_000 });
  });

  test.each([
    ['end', 0, 200, 600],
    ['start', 100, 300, 1500],
  ])('keeps a trim of the %s', (_, startS, endS, expectedDistanceM) => {
    const stored = trimCopy(createPhoneCopy([[300, 3]], {}), startS, endS);
    expect(mergeCopies(stored, createWatchCopy([[600, 3]]), findRoute)).toMatchObject({
      distanceM: expectedDistanceM,
      original: { distanceM: 1800 },
    });
  });

  test("keeps the phone's complete race", () => {
    const phoneCopy = createPhoneCopy([[400, 3]], {}, COMPLETE);
    const watchCopy = createWatchCopy([[600, 3]], { ...COMPLETE, raceMs: 438_000 });
    expect(mergeInBothOrders(phoneCopy, watchCopy)).toMatchObject({ ...COMPLETE, distanceM: 1800 });
  });

  test.each([
    { mode: 'build', routeId: 'route-1', raceMs: 300_000 },
    { mode: 'ghost', distanceRace: { distanceM: 800, raceMs: 265_000 } },
  ])("keeps the phone's mode $mode with its result", (fields) => {
    const phoneCopy = createPhoneCopy([[300, 3]], {}, fields);
    expect(mergeInBothOrders(phoneCopy, createWatchCopy([[600, 3]]))).toMatchObject(fields);
  });

  test('times a distance race that the phone did not complete', () => {
    const distanceRace = { distanceM: 1500, raceMs: null };
    const phoneCopy = createPhoneCopy([[300, 3]], {}, { distanceRace });
    const run = mergeInBothOrders(phoneCopy, createWatchCopy([[600, 3]]));
    expect(run.distanceRace.raceMs).toBe(500_000);
  });

  test("keeps DON'T COUNT and the export status", () => {
    const fields = { isCounted: false, healthStatus: 'exported' };
    const phoneCopy = createPhoneCopy([[300, 3]], {}, fields);
    expect(mergeCopies(phoneCopy, createWatchCopy([[600, 3]]), findRoute)).toMatchObject(fields);
  });
});

describe('a race that only the watch completed', () => {
  const watchCopy = createWatchCopy([[331, 3]], COMPLETE);

  test("gives its time to the phone's copy", () => {
    const phoneCopy = createPhoneCopy([[331, 3]], { 331: 'finish' }, INCOMPLETE);
    const run = mergeInBothOrders(phoneCopy, watchCopy);
    expect(run).toMatchObject({ ...COMPLETE, sampleSource: 'phone' });
  });

  test('stays incomplete when the watch reached the end after FINISH', () => {
    const phoneCopy = createPhoneCopy([[280, 3]], { 280: 'finish' }, INCOMPLETE);
    expect(mergeInBothOrders(phoneCopy, watchCopy)).toMatchObject(INCOMPLETE);
  });
});
