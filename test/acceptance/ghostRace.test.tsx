import { fireEvent, screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import {
  chooseRoute,
  deliverFix,
  finishAndSave,
  holdControl,
  playScript,
  pressStart,
  restartApp,
} from '../support/runFlow';

let phone;
let route;

/** The route runs 300 m east. Its best is 2:30, and its last attempt 3:20. */
beforeEach(async () => {
  phone = await launchPhone();
  route = await phone.buildRoute(new RunScript().moveTo(300, 0, 2), 'Park Loop');
  const request = { mode: 'ghost', routeId: route.id, ghostChoice: { kind: 'best' } };
  await phone.recordRun(new RunScript().moveTo(300, 0, 1.5), request);
  await phone.saveRun();
  await renderApp(phone);
  await chooseRoute('Park Loop');
});

function runCourse(fromM, toM, speedMps) {
  return playScript(phone, new RunScript(fromM, 0).moveTo(toM, 0, speedMps));
}

async function enterTarget(minutes, seconds) {
  await pressControl('TARGET', 'radio');
  fireEvent.changeText(screen.getByLabelText('MIN'), minutes);
  fireEvent.changeText(screen.getByLabelText('SEC'), seconds);
}

describe('against the best', () => {
  test('Pre-run shows the time to beat and the distance to the start', async () => {
    await deliverFix(phone, { northM: 120 });

    expect(screen.getByRole('radio', { name: 'BEST' })).toBeChecked();
    expect(screen.getByText('2:30')).toBeOnTheScreen();
    expect(screen.getByText('120 M TO START')).toBeOnTheScreen();
  });

  test('a warm-up shows the distance to the start', async () => {
    await pressStart(phone);
    await playScript(phone, new RunScript(0, 200).moveTo(0, 120));

    expect(screen.getByText('120 M TO START')).toBeOnTheScreen();
  });

  test('Live run shows both positions, the distance to go and the projected finish', async () => {
    await pressStart(phone);
    await runCourse(0, 121, 4);

    expect(screen.getByText('COURSE 40%')).toBeOnTheScreen();
    expect(screen.getByLabelText(/The ghost is at 20%/)).toBeOnTheScreen();
    expect(screen.getByText('180 M TO GO')).toBeOnTheScreen();
    expect(screen.getByText(/PROJECTED 1:15/)).toBeOnTheScreen();
  });

  test.each([
    ['+0:30 AHEAD', 120, 4],
    ['-0:20 BEHIND', 120, 1.5],
    ['NEW BEST 1:15', 300, 4],
  ])('Live run shows %s after %i m at %d m/s', async (expectedText, distanceM, speedMps) => {
    await pressStart(phone);
    await runCourse(0, distanceM, speedMps);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['NEW BEST', 4],
    ['0:50 SLOWER THAN BEST 2:30', 1.5],
  ])('Finish shows %s after a race at %d m/s', async (expectedText, speedMps) => {
    await pressStart(phone);
    await runCourse(0, 300, speedMps);
    await holdControl('FINISH');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a faster race updates the best time of the route', async () => {
    await pressStart(phone);
    await runCourse(0, 300, 4);
    await finishAndSave();
    await pressControl('Back');
    await pressControl('ROUTES', 'tab');

    expect(screen.getByText('BEST 1:15')).toBeOnTheScreen();
  });

  test('a new best is the time to beat after a restart', async () => {
    await pressStart(phone);
    await runCourse(0, 300, 4);
    await finishAndSave();
    await restartApp(phone);
    await chooseRoute('Park Loop');

    expect(screen.getByText('1:15')).toBeOnTheScreen();
  });

  describe('80 m off course', () => {
    beforeEach(async () => {
      await pressStart(phone);
      await playScript(phone, new RunScript().moveTo(121, 0).moveTo(121, 80).moveTo(160, 80));
    });

    test('shows OFF COURSE', () => {
      expect(screen.getByText('OFF COURSE')).toBeOnTheScreen();
    });

    test('freezes progress but not distance', () => {
      expect(screen.getByText('COURSE 40%')).toBeOnTheScreen();
      expect(screen.getByLabelText('DISTANCE KM 0.24')).toBeOnTheScreen();
    });

    test('resumes progress when the runner returns', async () => {
      await playScript(phone, new RunScript(160, 80).moveTo(160, 0).moveTo(241, 0));

      expect(screen.queryByText('OFF COURSE')).toBeNull();
      expect(screen.getByText('COURSE 80%')).toBeOnTheScreen();
    });
  });

  test('a race that skips too much shows INCOMPLETE at once', async () => {
    await pressStart(phone);
    await runCourse(0, 100, 4);
    await pressControl('PAUSE');
    await runCourse(100, 200, 4);
    await pressControl('RESUME');
    await runCourse(200, 230, 4);

    expect(screen.getByText('INCOMPLETE')).toBeOnTheScreen();
  });

  test('RACE during a run returns to that run', async () => {
    await pressStart(phone);
    await runCourse(0, 121, 4);
    await pressControl('Back');
    await pressControl('ROUTES', 'tab');
    await pressControl(/Park Loop/);
    await pressControl('RACE');

    expect(screen.getByText('COURSE 40%')).toBeOnTheScreen();
  });
});

describe('the ghost choice', () => {
  test('LAST races the latest attempt, and beating only that is no new best', async () => {
    await pressControl('LAST', 'radio');
    expect(screen.getByText('3:20')).toBeOnTheScreen();

    await pressStart(phone);
    await runCourse(0, 300, 300 / 180);
    expect(screen.getByText('FINISHED 3:00')).toBeOnTheScreen();
    expect(screen.getByText('+0:20 VS LAST')).toBeOnTheScreen();
  });

  test('TARGET races an even pace, and losing to it can still be a new best', async () => {
    await enterTarget('1', '0');
    expect(screen.getByText('EVEN PACE 3:20/KM')).toBeOnTheScreen();

    await pressControl('SET');
    await pressStart(phone);
    await runCourse(0, 300, 4);
    expect(screen.getByText('NEW BEST 1:15')).toBeOnTheScreen();
    expect(screen.getByText('-0:15 VS TARGET')).toBeOnTheScreen();
  });

  test('an impossible target shows the valid range, and CANCEL keeps the previous ghost', async () => {
    await enterTarget('0', '5');
    await pressControl('SET');
    expect(screen.getByText('ENTER A TIME FROM 0:25 TO 10:00')).toBeOnTheScreen();

    await pressControl('CANCEL');
    expect(screen.getByRole('radio', { name: 'BEST' })).toBeChecked();
  });

  test('the first race on a route without attempts is a new best', async () => {
    const { runs } = phone.runtime.libraryStore.getState();
    const { deleteRun } = phone.runtime.library;
    await performAction(() => Promise.all(runs.map((run) => deleteRun(run.id))));
    await pressStart(phone);
    await runCourse(0, 300, 1.5);
    expect(screen.getByText('NEW BEST 3:20')).toBeOnTheScreen();
  });
});
