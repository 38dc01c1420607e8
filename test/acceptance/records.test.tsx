import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import { holdControl, playScript, startRun } from '../support/runFlow';
import { importScripts } from '../support/syntheticRuns';
import { trimRun } from '../support/trimFlow';

/** Imported runs of 1.2 km with a kilometre in 4:10, and of 1.1 km with one in 3:20. */
async function launchWithTwoRuns() {
  const phone = await launchPhone();
  await importScripts(phone, [
    new RunScript().moveTo(1200, 0, 4),
    new RunScript().moveTo(1100, 0, 5),
  ]);
  return phone;
}

async function openRecordRun() {
  await renderApp(await launchWithTwoRuns());
  await pressControl('1K record, 3:20');
}

async function finishFreeRun(speedMps) {
  const phone = await launchWithTwoRuns();
  await renderApp(phone);
  await startRun(phone);
  await playScript(phone, new RunScript().moveTo(1100, 0, speedMps));
  await holdControl('FINISH');
}

describe('Home', () => {
  test('opens the run of a record', async () => {
    await openRecordRun();

    expect(screen.getByLabelText(/^Split 1: .* in 3:20/)).toBeOnTheScreen();
  });

  test('shows a distance that no run covers as having no record', async () => {
    await renderApp(await launchWithTwoRuns());

    expect(screen.getByRole('button', { name: 'MILE, no record yet' })).toBeDisabled();
  });

  test('shows progress until the runs are searched', async () => {
    const phone = await launchWithTwoRuns();
    const { keyValueStore } = phone.services;
    const getItem = keyValueStore.getItem.bind(keyValueStore);
    let releaseReads;
    const release = new Promise((resolve) => (releaseReads = resolve));
    keyValueStore.getItem = (key) => release.then(() => getItem(key));
    await renderApp(phone);
    expect(screen.getByText('SEARCHING YOUR RUNS')).toBeOnTheScreen();

    await performAction(releaseReads);
    expect(screen.queryByText('SEARCHING YOUR RUNS')).toBeNull();
  });
});

describe('the next record comes up', () => {
  test('after a deletion', async () => {
    await openRecordRun();
    await pressControl('DELETE');
    await pressControl('DELETE RUN');

    expect(screen.getByLabelText('1K record, 4:10')).toBeOnTheScreen();
  });

  test('after a trim', async () => {
    await openRecordRun();
    await trimRun(0, 0.8);
    await pressControl('Back');

    expect(screen.getByLabelText('1K record, 4:10')).toBeOnTheScreen();
  });

  test("after DON'T COUNT", async () => {
    await openRecordRun();
    await pressControl("DON'T COUNT");
    await pressControl('Back');

    expect(screen.getByLabelText('1K record, 4:10')).toBeOnTheScreen();
  });
});

describe('Finish', () => {
  test('announces a new record inside a free run', async () => {
    await finishFreeRun(1000 / 190);

    expect(screen.getByText('1K 3:10')).toBeOnTheScreen();
    expect(screen.getByText('0:10 FASTER')).toBeOnTheScreen();
  });

  test('does not announce a tie', async () => {
    await finishFreeRun(5);

    expect(screen.queryByText('NEW RECORD')).toBeNull();
  });
});
