import { createLoop, repeatLaps } from '../../../dev/synthetic/courses';
import { createRandom } from '../../../dev/synthetic/noise';
import { getLibrary, launchPhone, restartPhone } from '../../../test/support/launchPhone';
import {
  analyzeRuns,
  followPath,
  importRuns,
  importScripts,
  recordScript,
} from '../../../test/support/syntheticRuns';

const SIGNAL = { intervalMs: 5000, noiseM: 3 };
/** 2 km. */
const LOOP = createLoop(600, 400);

/** Follows a loop from createLoop, but starts startM into it and stops endM before its end. */
function shortenLoop(loop, startM, endM) {
  return [[startM, 0], ...loop.slice(1, -1), [0, endM]];
}

async function launchWithPaths(paths) {
  const phone = await launchPhone();
  await importScripts(
    phone,
    paths.map((path) => followPath(path)),
    SIGNAL,
  );
  return phone;
}

async function countSuggestedAttempts(phone) {
  return (await analyzeRuns(phone)).suggestions.map(({ attempts }) => attempts.length);
}

function addRuns(phone, path, dayIndices) {
  return importRuns(
    phone,
    dayIndices.map((dayIndex) => recordScript(followPath(path), dayIndex, SIGNAL)),
  );
}

test('260 irregular runs of three loops from one door give three suggestions, most frequent first', async () => {
  const loops = [createLoop(700, 500), createLoop(700, 1000), createLoop(1300, 500)];
  const random = createRandom(1);
  const runs = Array.from({ length: 260 }, (_, dayIndex) => {
    const loop = loops[[0, 1, 1, 1, 2, 2][dayIndex % 6]];
    const path = shortenLoop(loop, 120 * random() - 40, 300 * random() - 150);
    const signal = { intervalMs: 4000 + 1000 * (dayIndex % 7), noiseM: 1 + 5 * random() };
    return recordScript(followPath(path, 3 + random()), dayIndex, signal);
  });
  const phone = await launchPhone();
  await importRuns(phone, runs);

  const attemptCounts = await countSuggestedAttempts(phone);

  expect(attemptCounts).toHaveLength(3);
  [130, 86, 44].forEach((runCount, index) => {
    expect(attemptCounts[index]).toBeGreaterThanOrEqual(0.95 * runCount);
    expect(attemptCounts[index]).toBeLessThanOrEqual(runCount);
  });
}, 60_000);

test.each([
  ['two runs are not suggested', [LOOP, LOOP], []],
  ['the two directions of a loop are two paths', [LOOP, LOOP, [...LOOP].reverse()], []],
  ['any number of laps is one path', [LOOP, LOOP, repeatLaps(LOOP, 2), repeatLaps(LOOP, 3)], [4]],
  [
    'runs that end in different places all complete the route',
    [LOOP, shortenLoop(LOOP, 0, 300), [...LOOP, [-400, 0]]],
    [3],
  ],
])('%s', async (_, paths, expectedCounts) => {
  expect(await countSuggestedAttempts(await launchWithPaths(paths))).toEqual(expectedCounts);
});

test('one short run among many does not shorten the route', async () => {
  const phone = await launchWithPaths([...Array(9).fill(LOOP), shortenLoop(LOOP, 0, 380)]);
  const [{ route }] = (await analyzeRuns(phone)).suggestions;

  expect(route.lengthM).toBeGreaterThan(1900);
});

test('a detour in one run does not shorten the route', async () => {
  const detourPath = [[0, 0], [300, 0], [330, -90], [420, -90], [450, 0], ...LOOP.slice(1)];
  const [{ route }] = (await analyzeRuns(await launchWithPaths([LOOP, LOOP, detourPath])))
    .suggestions;

  expect(route.lengthM).toBeGreaterThan(1900);
});

describe('runs of one road that go on to two different ends', () => {
  const toEnd = (northM) => [
    [0, 0],
    [2100, 0],
    [2100, northM],
  ];
  const paths = [
    ...Array(3).fill(toEnd(-850)),
    ...Array(4).fill(toEnd(0)),
    ...Array(3).fill(toEnd(850)),
  ];

  test('are the attempts of one suggestion', async () => {
    expect(await countSuggestedAttempts(await launchWithPaths(paths))).toEqual([10]);
  });

  test('give no other suggestion once that one is hidden', async () => {
    const phone = await launchWithPaths(paths);
    await phone.runtime.library.hideRouteSuggestion((await analyzeRuns(phone)).suggestions[0]);

    expect(await countSuggestedAttempts(phone)).toEqual([]);
  });
});

test('the third run of a path makes it a suggestion', async () => {
  const phone = await launchWithPaths([LOOP, LOOP]);
  await analyzeRuns(phone);
  await addRuns(phone, LOOP, [2]);

  expect(await countSuggestedAttempts(phone)).toEqual([3]);
});

test('the ends are selected again when later runs stop earlier', async () => {
  const phone = await launchWithPaths([LOOP, LOOP, LOOP]);
  await analyzeRuns(phone);
  await addRuns(phone, shortenLoop(LOOP, 0, 250), [3, 4]);

  expect(await countSuggestedAttempts(phone)).toEqual([5]);
});

test('deleting the run that a found route was made from keeps the other runs suggested', async () => {
  const phone = await launchWithPaths([LOOP, LOOP, LOOP, LOOP]);
  const [{ route }] = (await analyzeRuns(phone)).suggestions;
  await phone.runtime.library.deleteRun(route.source.runId);

  expect(await countSuggestedAttempts(phone)).toEqual([3]);
});

test('a hidden path stays hidden through more runs and a restart', async () => {
  const phone = await launchWithPaths([LOOP, LOOP, LOOP]);
  const [suggestion] = (await analyzeRuns(phone)).suggestions;
  await phone.runtime.library.hideRouteSuggestion(suggestion);
  await phone.runtime.library.deleteRun(suggestion.route.source.runId);
  await addRuns(phone, LOOP, [3, 4, 5]);

  expect(await countSuggestedAttempts(await restartPhone(phone))).toEqual([]);
});

test('the path of a saved route is not suggested', async () => {
  const phone = await launchWithPaths([LOOP, LOOP, LOOP]);
  await phone.buildRoute(followPath(LOOP), 'Park');

  expect(await countSuggestedAttempts(phone)).toEqual([]);
});

test.each([1, 2])(
  'a failure of write %i changes nothing and keeps the suggestion',
  async (writeNumber) => {
    const phone = await launchWithPaths([LOOP, LOOP, LOOP]);
    const [suggestion] = (await analyzeRuns(phone)).suggestions;
    let writeCount = 0;
    phone.services.keyValueStore.onWrite = () => {
      writeCount += 1;
      if (writeCount === writeNumber) throw new Error('database or disk is full');
    };
    await expect(phone.runtime.library.acceptRouteSuggestion(suggestion, 'Park')).rejects.toThrow();

    expect(getLibrary(phone).routes).toEqual([]);
    expect(getLibrary(phone).runs.map(({ raceMs }) => raceMs)).toEqual([null, null, null]);
    expect(await countSuggestedAttempts(phone)).toEqual([3]);
  },
);
