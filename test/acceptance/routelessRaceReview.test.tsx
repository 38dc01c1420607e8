import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { flushPromises, launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';
import { createStraightRun, getLabels, openFinish, saveRun } from '../support/reviewFlow';
import { holdControl } from '../support/runFlow';
import { trimRun } from '../support/trimFlow';

const ANY_PATH = { mode: 'ghost', race: { kind: 'anyPath', checkpoint: null } };
const TARGET = { kind: 'target', runId: null, raceMs: 260_000 };
const KILOMETRE_RACE = {
  mode: 'ghost',
  race: { kind: 'distance', distanceM: 1000, ghost: TARGET },
};

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

async function saveAndOpenHistory() {
  await pressControl('SAVE');
  await pressControl('Back');
  await pressControl('HISTORY', 'tab');
}

describe('ANY PATH over 1 km of an earlier run, 50 s faster, and then 500 m of new ground', () => {
  beforeEach(async () => {
    await saveRun(phone, createStraightRun(1000, 300));
    phone.services.clock.advanceTime(3_600_000);
    await phone.recordRun(new RunScript().standStill(1), ANY_PATH);
    // The ghosts load after the first fix.
    await flushPromises();
    await phone.playScript(new RunScript().moveTo(1500, 0, 4));
    await renderApp(phone);
    await holdControl('FINISH');
  });

  test('Finish gives the gap', () => {
    expect(screen.getByRole('heading', { name: /^\+0:(49|50) AHEAD/ })).toBeOnTheScreen();
  });

  test('Finish gives the distance raced and the distance that was new', () => {
    const readKilometres = (text) => parseFloat(screen.getByText(text).props.children);

    expect(readKilometres(/KM RACED/)).toBeCloseTo(1, 1);
    expect(readKilometres(/KM NEW GROUND/)).toBeCloseTo(0.5, 1);
  });

  test('Run detail shows where time was won', async () => {
    await pressControl('SAVE');

    expect(getLabels(/^Split 1: gained/)).toEqual([expect.stringMatching(/0:(49|50)$/)]);
  });

  test('Run detail offers MAKE ROUTE', async () => {
    await pressControl('SAVE');

    expect(screen.getByRole('button', { name: 'MAKE ROUTE' })).toBeOnTheScreen();
  });

  test('History names the race and its gap', async () => {
    await saveAndOpenHistory();

    expect(screen.getByRole('button', { name: /^ANY PATH, \+0:\d\d AHEAD/ })).toBeOnTheScreen();
  });
});

test('ANY PATH without an earlier run leaves the first ghost', async () => {
  await openFinish(phone, createStraightRun(400, 100), ANY_PATH);

  expect(screen.getByText(/THIS RUN LEAVES ONE/)).toBeOnTheScreen();
});

describe('a 1K race in 4:10 against a target of 4:20, with a cool-down', () => {
  beforeEach(() => openFinish(phone, createStraightRun(1200, 300), KILOMETRE_RACE));

  test('Finish gives the time and the gap', () => {
    expect(screen.getByText(/^4:10\s*FOR 1K/)).toBeOnTheScreen();
    expect(screen.getByText('0:10 AHEAD OF TARGET 4:20')).toBeOnTheScreen();
  });

  test('Finish announces the record', () => {
    expect(screen.getByRole('heading', { name: 'NEW RECORD' })).toBeOnTheScreen();
  });

  test('Run detail charts the gap', async () => {
    await pressControl('SAVE');

    expect(screen.getByLabelText(/\+0:10 at the finish/)).toBeOnTheScreen();
  });

  test('History names the race and its gap', async () => {
    await saveAndOpenHistory();

    expect(screen.getByRole('button', { name: /^1K RACE, \+0:10 AHEAD/ })).toBeOnTheScreen();
  });

  test('a trim to 600 m makes it incomplete', async () => {
    await pressControl('SAVE');

    await trimRun(0, 0.5);

    expect(screen.getByText('YOU STOPPED SHORT OF 1K')).toBeOnTheScreen();
  });
});
