import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';
import { failSampleReads, openTab, trackSampleReads } from '../support/reviewFlow';
import { deliverFix, finishAndSave, playScript, pressStart, restartApp } from '../support/runFlow';
import { importScripts } from '../support/syntheticRuns';

/** 5:00 per kilometre. The runner's 4:10 gains 5 s in each 100 m. */
const GHOST_SPEED_MPS = 10 / 3;

/** The run of 5 September goes 400 m east. That of 6 September continues 400 m north. */
async function launchWithTwoRuns() {
  const phone = await launchPhone();
  await importScripts(phone, [
    new RunScript().moveTo(400, 0, GHOST_SPEED_MPS),
    new RunScript(400, 0).moveTo(400, 400, GHOST_SPEED_MPS),
  ]);
  return phone;
}

async function openAnyPath(phone) {
  await renderApp(phone);
  await pressControl('RACE GHOST');
  await pressControl('ANY PATH');
}

async function raceAnyPath(phone, script) {
  await openAnyPath(phone);
  await pressStart(phone);
  await playScript(phone, script);
  return phone;
}

function getGapMs(phone) {
  return phone.runtime.liveRunStore.getState().run.metrics.race.gapMs;
}

describe('Pre-run', () => {
  test('says that a first run leaves the first ghost', async () => {
    await openAnyPath(await launchPhone());

    expect(screen.getByText(/THIS RUN LEAVES THE FIRST GHOST/)).toBeOnTheScreen();
  });

  test('says so too where no earlier run is nearby', async () => {
    const phone = await launchWithTwoRuns();
    await openAnyPath(phone);
    await deliverFix(phone, { eastM: 8000 });

    expect(screen.getByText(/THIS RUN LEAVES THE FIRST GHOST/)).toBeOnTheScreen();
  });

  test('gives the date of the last run nearby', async () => {
    const phone = await launchWithTwoRuns();
    await openAnyPath(phone);
    await deliverFix(phone);

    expect(screen.getByText('LAST RUN NEARBY 6 SEP 2023')).toBeOnTheScreen();
  });

  test('starts without reading a ghost', async () => {
    const phone = await launchWithTwoRuns();
    await openAnyPath(phone);
    const readRunIds = trackSampleReads(phone);
    await pressStart(phone);

    expect(screen.getByText('PAUSE')).toBeOnTheScreen();
    expect(readRunIds).toEqual([]);
  });
});

describe('Live run', () => {
  test('shows the gap and the date of the ghost', async () => {
    await raceAnyPath(await launchWithTwoRuns(), new RunScript().moveTo(304, 0));

    expect(screen.getByText('+0:15 AHEAD')).toBeOnTheScreen();
    expect(screen.getByText('VS 5 SEP 2023')).toBeOnTheScreen();
  });

  test('continues the gap with the next ghost', async () => {
    await raceAnyPath(await launchWithTwoRuns(), new RunScript().moveTo(400, 0).moveTo(400, 300));

    expect(screen.getByText(/^\+0:3[2-5] AHEAD$/)).toBeOnTheScreen();
    expect(screen.getByText('VS 6 SEP 2023')).toBeOnTheScreen();
  });

  test('says NEW GROUND and holds the gap', async () => {
    await raceAnyPath(await launchWithTwoRuns(), new RunScript().moveTo(700, 0));

    expect(screen.getByText('NEW GROUND')).toBeOnTheScreen();
    expect(screen.getByText(/\+0:(19|20) AHEAD/)).toBeOnTheScreen();
  });

  test('gives its distances in miles', async () => {
    const phone = await launchWithTwoRuns();
    await phone.runtime.profileStore.getState().updateProfile({ units: 'mi' });
    await raceAnyPath(phone, new RunScript().moveTo(325, 0));

    expect(screen.getByText('RACED 0.2 MI')).toBeOnTheScreen();
  });

  test('races the other ghosts when one is unreadable', async () => {
    const phone = await launchWithTwoRuns();
    failSampleReads(phone, 'run-1');
    await raceAnyPath(phone, new RunScript().moveTo(304, 0));

    expect(screen.getByText('+0:15 AHEAD')).toBeOnTheScreen();
  });
});

describe('from a pocket', () => {
  test('the lock screen shows the ghost and the gap', async () => {
    const { services } = await raceAnyPath(
      await launchWithTwoRuns(),
      new RunScript().moveTo(304, 0),
    );

    expect(services.liveDisplay.content).toMatchObject({
      title: 'VS 5 SEP 2023',
      headline: expect.stringMatching(/^\+0:1[45] AHEAD$/),
    });
  });

  test('the voice names the ghost, the lead and new ground', async () => {
    const { services } = await raceAnyPath(
      await launchWithTwoRuns(),
      new RunScript().moveTo(700, 0),
    );

    expect(services.speech.spokenTexts).toEqual([
      expect.stringMatching(/^Racing your ghost from .*September/),
      "You're ahead of your ghost.",
      'New ground.',
    ]);
  });
});

describe('after a crash', () => {
  let phone;
  let gapMs;

  beforeEach(async () => {
    const crashedPhone = await raceAnyPath(
      await launchWithTwoRuns(),
      new RunScript().moveTo(200, 0),
    );
    // PAUSE flushes the Draft.
    await pressControl('PAUSE');
    gapMs = getGapMs(crashedPhone);
    crashedPhone.services.clock.setTime(crashedPhone.services.clock.now() + 30_000);
    phone = await restartApp(crashedPhone);
    await pressControl('RESUME');
  });

  test('RESUME has the same gap', () => {
    expect(gapMs).toBeGreaterThan(9000);
    expect(getGapMs(phone)).toBe(gapMs);
  });

  test('the ghost returns', async () => {
    await playScript(phone, new RunScript(200, 0).moveTo(300, 0));

    expect(screen.getByText('VS 5 SEP 2023')).toBeOnTheScreen();
  });
});

test('a saved route that the run completed is offered as an attempt', async () => {
  const phone = await launchPhone();
  await phone.buildRoute(new RunScript().moveTo(400, 0, GHOST_SPEED_MPS), 'Canal');
  await raceAnyPath(phone, new RunScript().moveTo(500, 0));
  await finishAndSave();
  await pressControl(/^COUNT 1:40 .* Canal$/);

  expect(getLibrary(phone).routes[0]).toMatchObject({ attemptCount: 2, bestMs: 100_000 });
});

test('the result is in a backup', async () => {
  const phone = await launchWithTwoRuns();
  const request = { mode: 'ghost', race: { kind: 'anyPath', checkpoint: null } };
  await phone.runtime.liveRunStore.getState().startRun(request);
  await playScript(phone, new RunScript().moveTo(300, 0));
  const { anyPathRace } = await phone.saveRun();
  await openTab(phone, 'SETTINGS');
  await pressControl(/^BACK UP/);
  screen.unmount();

  const newPhone = await launchPhone({ files: phone.services.files });
  await openTab(newPhone, 'SETTINGS');
  await pressControl(/^RESTORE/);

  expect(anyPathRace.gapMs).toBeGreaterThan(0);
  expect(getLibrary(newPhone).runs[0].anyPathRace).toEqual(anyPathRace);
});
