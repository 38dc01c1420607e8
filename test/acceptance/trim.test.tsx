import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { getLibrary, launchPhone, restartPhone } from '../support/launchPhone';
import { pressControl } from '../support/renderApp';
import {
  createStraightRun,
  failNextWrite,
  getLabels,
  openRunDetail,
  saveRace,
  saveRun,
  submitRouteName,
} from '../support/reviewFlow';
import { dragHandle, trimRun } from '../support/trimFlow';

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

function getKeptTimes() {
  return getLabels(/^Speed over time/)[0].match(/\d+:\d+/g);
}

describe('a run of 6 km in 25:00', () => {
  let savedRun;

  beforeEach(async () => {
    savedRun = await saveRun(phone, createStraightRun(6000, 1500));
    await openRunDetail(phone);
  });

  test('a drag of the end handle shows what is kept and left out', async () => {
    await pressControl('TRIM');

    dragHandle(1, 0.75);

    expect(getLabels(/^(KEPT|LEFT OUT) /)).toEqual(['KEPT 4.50 KM', 'LEFT OUT 1.50 KM']);
  });

  test('a step button moves its end by one fix', async () => {
    await pressControl('TRIM');

    await pressControl('Start later');
    await pressControl('End earlier');

    expect(getKeptTimes()).toEqual(['0:01', '24:59']);
  });

  test('a handle stops short of the other one', async () => {
    await pressControl('TRIM');
    dragHandle(1, 0.5);

    dragHandle(0, 1);

    expect(getKeptTimes()).toEqual(['12:29', '12:30']);
  });

  test('CANCEL changes nothing', async () => {
    await pressControl('TRIM');
    dragHandle(1, 0.5);

    await pressControl('CANCEL');

    expect(getLibrary(phone).runs).toEqual([savedRun]);
  });

  test('a failed write is shown, and the chosen ends stay', async () => {
    await pressControl('TRIM');
    dragHandle(1, 0.5);
    failNextWrite(phone);

    await pressControl('SAVE');

    expect(screen.getByText(/NOT SAVED/)).toBeOnTheScreen();
    expect(getKeptTimes()).toEqual(['0:00', '12:30']);
  });

  test('an exported workout follows a trim', async () => {
    await pressControl(/^EXPORT/i);
    const exportRun = jest.spyOn(phone.services.healthExporter, 'exportRun');

    await trimRun(0, 0.5);

    expect(exportRun.mock.lastCall[0].distanceM).toBeCloseTo(3000, 0);
  });

  describe('trimmed by a quarter at each end', () => {
    beforeEach(() => trimRun(0.25, 0.75));

    test('shows the totals of the kept part', () => {
      expect(screen.getByText('3.00 KM')).toBeOnTheScreen();
      expect(screen.getByLabelText('TIME 12:30')).toBeOnTheScreen();
    });

    test('has the splits of the kept part', () => {
      expect(getLabels(/^Split/)).toHaveLength(3);
    });

    test('takes back the level that the whole run gave', async () => {
      await pressControl('Back');
      await pressControl('HOME', 'tab');

      expect(screen.getByText('3.0 / 5.0 KM')).toBeOnTheScreen();
      expect(screen.queryByText('LEVEL UP!')).toBeNull();
    });

    test('opens Trim at its ends', async () => {
      await pressControl('TRIM');

      expect(getKeptTimes()).toEqual(['6:15', '18:45']);
    });

    test('is as it was after UNDO, even after a restart', async () => {
      screen.unmount();
      phone = await restartPhone(phone);
      await openRunDetail(phone);

      await pressControl('UNDO TRIM');

      expect(getLibrary(phone).runs).toEqual([{ ...savedRun, updatedAt: expect.any(String) }]);
    });
  });
});

describe('a best of 1:20 over a build of 1:40, trimmed to its first half', () => {
  beforeEach(async () => {
    const route = await phone.buildRoute(createStraightRun(400, 100), 'Park Loop');
    await saveRace(phone, route, createStraightRun(400, 80));
    await openRunDetail(phone, /GHOST RACE/);
    await trimRun(0, 0.5);
  });

  test('is incomplete', () => {
    expect(screen.getByRole('heading', { name: 'INCOMPLETE' })).toBeOnTheScreen();
  });

  test('leaves the best to the build', () => {
    expect(getLibrary(phone).routes[0].bestMs).toBe(100_000);
  });

  test('is the best again after UNDO', async () => {
    await pressControl('UNDO TRIM');

    expect(screen.getByRole('heading', { name: 'NEW BEST' })).toBeOnTheScreen();
    expect(getLibrary(phone).routes[0].bestMs).toBe(80_000);
  });
});

describe('MAKE ROUTE from the 5 km event inside a run of 8 km', () => {
  beforeEach(async () => {
    await saveRun(phone, new RunScript().moveTo(1500, 0, 3).moveTo(6500, 0, 5).moveTo(8000, 0, 3));
    await openRunDetail(phone);
    await pressControl('MAKE ROUTE');
    await pressControl('USE ONLY A PART');
    dragHandle(0, 0.25);
    dragHandle(1, 0.75);
    await pressControl('NEXT');
    await submitRouteName('Park 5K');
  });

  test("gives a route of 5 km with the event's time as its best", async () => {
    await pressControl('Back');
    await pressControl('ROUTES', 'tab');

    expect(screen.getByLabelText('Park 5K, 5.00 KM, 1 ATTEMPT, BEST 16:40')).toBeOnTheScreen();
  });

  test('leaves the run whole', () => {
    expect(screen.getByText('8.00 KM')).toBeOnTheScreen();
  });
});
