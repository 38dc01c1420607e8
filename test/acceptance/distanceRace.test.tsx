import { fireEvent, screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';
import { playScript, pressStart, restartApp } from '../support/runFlow';
import { importScripts } from '../support/syntheticRuns';

/** The 1K record is 5:00, with a first half of 1:40. */
async function launchWithRecord() {
  const phone = await launchPhone();
  await importScripts(phone, [new RunScript(0, 9000).moveTo(500, 9000, 5).moveTo(1020, 9000, 2.5)]);
  return phone;
}

async function chooseDistance(phone, label) {
  await renderApp(phone);
  await pressControl('RACE GHOST');
  await pressControl(label);
}

async function raceKilometre(phone, distanceM) {
  await chooseDistance(phone, 'Race 1K');
  await pressStart(phone);
  await playScript(phone, new RunScript().moveTo(distanceM, 0));
  return phone;
}

async function typeDistance(phone, text) {
  await chooseDistance(phone, 'More distances');
  fireEvent.changeText(screen.getByLabelText(/^OTHER DISTANCE/), text);
  await pressControl('RACE');
}

describe('with a record', () => {
  test('the ghost runs the pacing of the record, anywhere', async () => {
    await raceKilometre(await launchWithRecord(), 400);

    expect(screen.getByText('-0:20 BEHIND')).toBeOnTheScreen();
  });

  test('beating it is a new record', async () => {
    await raceKilometre(await launchWithRecord(), 1020);

    expect(screen.getByText('NEW RECORD 4:10')).toBeOnTheScreen();
  });

  test('a target time can replace it', async () => {
    const phone = await launchWithRecord();
    await chooseDistance(phone, 'Race 1K');
    await pressControl('TARGET', 'radio');
    fireEvent.changeText(screen.getByLabelText('MIN'), '4');
    fireEvent.changeText(screen.getByLabelText('SEC'), '35');
    await pressControl('SET');
    await pressStart(phone);
    await playScript(phone, new RunScript().moveTo(400, 0));

    expect(screen.getByText('+0:10 AHEAD')).toBeOnTheScreen();
  });

  test('RESUME after a crash has the same gap', async () => {
    const phone = await raceKilometre(await launchWithRecord(), 400);
    // PAUSE flushes the Draft.
    await pressControl('PAUSE');
    await restartApp(phone);
    await pressControl('RESUME');

    expect(screen.getByText('-0:20 BEHIND')).toBeOnTheScreen();
  });

  test('running on during a crash keeps the race', async () => {
    const crashedPhone = await raceKilometre(await launchWithRecord(), 400);
    crashedPhone.services.clock.setTime(crashedPhone.services.clock.now() + 100_000);
    const phone = await restartApp(crashedPhone);
    await pressControl('RESUME');
    await playScript(phone, new RunScript(800, 0).moveTo(1020, 0));

    expect(screen.getByText('NEW RECORD 4:10')).toBeOnTheScreen();
  });

  test('a position error does not beat it', async () => {
    const phone = await launchWithRecord();
    await chooseDistance(phone, 'Race 1K');
    await pressStart(phone);
    await playScript(phone, new RunScript().moveTo(1020, 0, 1000 / 315), {
      getErrorM: (elapsedS) => ({ x: 0, y: Math.max(0, 60 - 6 * Math.abs(elapsedS - 100)) }),
    });

    expect(screen.getByText(/^FINISHED 5:1[456]$/)).toBeOnTheScreen();
  });

  test('the lock screen names the race and its result', async () => {
    const { services } = await raceKilometre(await launchWithRecord(), 1040);

    expect(services.liveDisplay.content).toMatchObject({
      title: '1K RACE',
      status: 'NEW RECORD 4:10',
    });
  });

  test('the voice announces the record', async () => {
    const { services } = await raceKilometre(await launchWithRecord(), 1020);

    expect(services.speech.spokenTexts.at(-1)).toContain('New record!');
  });
});

describe('on day one', () => {
  test('a distance is raced against 6:00 per kilometre', async () => {
    await raceKilometre(await launchPhone(), 400);

    expect(screen.getByText('+0:44 AHEAD')).toBeOnTheScreen();
  });

  test('MORE offers the other record distances', async () => {
    await chooseDistance(await launchPhone(), 'More distances');
    await pressControl('Race MARATHON');

    expect(screen.getByText('MARATHON RACE')).toBeOnTheScreen();
  });

  test('a distance can be typed in miles', async () => {
    const phone = await launchPhone();
    await phone.runtime.profileStore.getState().updateProfile({ units: 'mi' });
    await typeDistance(phone, '2,5');

    expect(screen.getByText('2.50 MI RACE')).toBeOnTheScreen();
    expect(screen.getByText('24:08')).toBeOnTheScreen();
  });

  test('a typed distance out of range is refused with the range', async () => {
    await typeDistance(await launchPhone(), '0');

    expect(screen.getByText(/FROM 0\.20 TO 200/)).toBeOnTheScreen();
  });
});
