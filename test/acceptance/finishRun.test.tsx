import { fireEvent, screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import { getLabels } from '../support/reviewFlow';
import {
  doubleTapControl,
  finishAndSave,
  holdControl,
  playScript,
  restartApp,
  startRun,
} from '../support/runFlow';
import { captureSystemEvents } from '../support/systemEvents';

const { pressSystemBack } = captureSystemEvents();
let phone;

beforeEach(async () => {
  phone = await launchPhone();
  await renderApp(phone);
});

function enterRouteName(name) {
  fireEvent.changeText(screen.getByLabelText('ROUTE NAME'), name);
}

describe('a saved free run of 1.2 km', () => {
  beforeEach(async () => {
    await startRun(phone);
    await playScript(phone, new RunScript().moveTo(1200, 0));
    await finishAndSave();
    await pressControl('Back');
  });

  test('raises the lifetime distance', () => {
    expect(screen.getByLabelText('LIFETIME 1.2 KM')).toBeOnTheScreen();
  });

  test('opens from History with a full and a partial split', async () => {
    await pressControl('HISTORY', 'tab');
    await pressControl(/FREE RUN.*1\.20 KM/);

    expect(getLabels(/^Split \d/).map((label) => label.split(' in ')[0])).toEqual([
      'Split 1: 1.00 KM',
      'Split 2: 0.20 KM',
    ]);
  });
});

describe('a saved build of 120 m', () => {
  beforeEach(async () => {
    await startRun(phone, 'BUILD ROUTE');
    await playScript(phone, new RunScript().moveTo(120, 0));
    await finishAndSave();
  });

  test('shows ROUTE TOO SHORT', () => {
    expect(screen.getByText(/ROUTE TOO SHORT/)).toBeOnTheScreen();
  });

  test('is a free run in History', async () => {
    await pressControl('Back');
    await pressControl('HISTORY', 'tab');

    expect(screen.getByRole('button', { name: /FREE RUN.*0\.12 KM/ })).toBeOnTheScreen();
  });

  test('adds no route', async () => {
    await pressControl('Back');
    await pressControl('ROUTES', 'tab');

    expect(screen.getByText('NO ROUTES – BUILD ONE')).toBeOnTheScreen();
  });
});

describe('a finished build of 300 m', () => {
  beforeEach(async () => {
    await startRun(phone, 'BUILD ROUTE');
    await playScript(phone, new RunScript().moveTo(300, 0, 1.5));
    await holdControl('FINISH');
  });

  test('appears in Routes with its name, a thumbnail and the build time as the best', async () => {
    enterRouteName('Park Loop');
    await pressControl('SAVE');
    await pressControl('Back');
    await pressControl('ROUTES', 'tab');

    expect(screen.getByRole('button', { name: /Park Loop.*BEST 3:20/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Map of Park Loop')).toBeOnTheScreen();
  });

  test.each([
    ['blank', '  '],
    ['41 characters long', 'x'.repeat(41)],
  ])('is not saved while its name is %s', async (_, name) => {
    enterRouteName(name);
    await pressControl('SAVE');

    expect(screen.getByText('USE 1 TO 40 CHARACTERS')).toBeOnTheScreen();
    expect(getLibrary(phone).runs).toHaveLength(0);
  });

  test('keeps its typed name when the system back button is pressed', async () => {
    enterRouteName('Park Loop');
    await pressSystemBack();

    expect(screen.getByDisplayValue('Park Loop')).toBeOnTheScreen();
  });

  test('is saved once on a double tap', async () => {
    enterRouteName('Park Loop');
    await doubleTapControl('SAVE');

    expect(getLibrary(phone).runs).toHaveLength(1);
    expect(getLibrary(phone).routes).toHaveLength(1);
  });
});

describe('a finished free run', () => {
  beforeEach(async () => {
    await startRun(phone);
    await playScript(phone, new RunScript().moveTo(100, 0));
    await holdControl('FINISH');
  });

  test('is kept when DISCARD is cancelled', async () => {
    await pressControl('DISCARD');
    await pressControl('CANCEL');
    await pressControl('SAVE');

    expect(getLibrary(phone).runs).toHaveLength(1);
  });

  test('is discarded once on a double tap', async () => {
    await pressControl('DISCARD');
    await doubleTapControl('DISCARD RUN');

    expect(screen.getByText(/NO RUNS YET/)).toBeOnTheScreen();
    expect(phone.services.loggedErrors).toEqual([]);
  });

  test('leaves no Draft when it is discarded', async () => {
    await pressControl('DISCARD');
    await pressControl('DISCARD RUN');

    await restartApp(phone);

    expect(screen.queryByText('RUN INTERRUPTED')).toBeNull();
  });

  test('is kept, with a message, when DISCARD fails', async () => {
    jest.spyOn(phone.services.keyValueStore, 'removeItems').mockRejectedValue(new Error('I/O'));
    await pressControl('DISCARD');
    await pressControl('DISCARD RUN');

    expect(screen.getByText(/COULD NOT BE DISCARDED/)).toBeOnTheScreen();
    expect(screen.getByText('SAVE')).toBeOnTheScreen();
  });

  test('survives the system back button', async () => {
    await pressSystemBack();
    await pressControl('RUN NOT SAVED YET');

    expect(screen.getByText('SAVE')).toBeOnTheScreen();
  });

  describe('whose save fails', () => {
    beforeEach(async () => {
      phone.services.keyValueStore.maxTotalLength = 0;
      await pressControl('SAVE');
    });

    test('shows the failure', () => {
      expect(screen.getByText('SAVE FAILED – RETRYING')).toBeOnTheScreen();
    });

    test('opens on Run detail when the retry succeeds', async () => {
      phone.services.keyValueStore.maxTotalLength = Infinity;
      await performAction(() => phone.services.clock.advanceTime(5000));

      expect(screen.getByText('SPLITS')).toBeOnTheScreen();
    });
  });
});
