import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { createRun } from '../support/factories';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl } from '../support/renderApp';
import {
  createStraightRun,
  failSampleReads,
  getLabels,
  openRunDetail,
  openSavedRun,
  openTab,
  saveRun,
  trackSampleReads,
} from '../support/reviewFlow';

const CHART = / over distance, from /;

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

describe('figures', () => {
  test('a run with sensors shows their values and three charts', async () => {
    await saveRun(phone, createStraightRun(400, 100), undefined, {
      overrideFix: () => ({ hr: 150, cadence: 172 }),
    });
    await openRunDetail(phone);

    expect(getLabels(/^(AVG HR|MAX HR|CADENCE) /)).toEqual([
      'AVG HR 150 BPM',
      'MAX HR 150 BPM',
      'CADENCE 172 SPM',
    ]);
    expect(getLabels(CHART)).toEqual([
      'PACE over distance, from 4:10 to 4:10 /KM',
      'HEART RATE over distance, from 150 to 150 BPM',
      'ELEVATION over distance, from 35 to 35 M',
    ]);
  });

  test('a missing sensor shows a dash and hides its chart', async () => {
    await saveRun(phone, createStraightRun(400, 100), undefined, {
      overrideFix: () => ({ altM: null }),
    });
    await openRunDetail(phone);

    expect(getLabels(/ –$/)).toEqual(['AVG HR –', 'MAX HR –', 'CADENCE –']);
    expect(getLabels(CHART)).toEqual([expect.stringMatching(/^PACE/)]);
  });

  test('a pace of 359.6 s/km reads 6:00', async () => {
    await openSavedRun(phone, { distanceM: 1000, movingMs: 359_600 });

    expect(screen.getByLabelText('AVG PACE 6:00 /KM')).toBeOnTheScreen();
  });

  test('zero distance gives a dash and no NaN', async () => {
    await openSavedRun(phone, { distanceM: 0, movingMs: 5000, samples: [] });

    expect(screen.getByLabelText('AVG PACE –')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
  });

  test('the fastest full split is marked, and not a final sprint', async () => {
    const script = new RunScript().moveTo(1000, 0, 4).moveTo(2000, 0, 5).moveTo(2200, 0, 8);
    await saveRun(phone, script);
    await openRunDetail(phone);

    expect(getLabels(/^Split/)).toEqual([
      'Split 1: 1.00 KM in 4:10, 4:10/KM',
      'Split 2: 1.00 KM in 3:20, 3:20/KM, FASTEST',
      'Split 3: 0.20 KM in 0:25, 2:05/KM',
    ]);
  });

  test('the splits of a marathon start collapsed', async () => {
    await openSavedRun(phone, { distanceM: 42_195, movingMs: 12_600_000 });

    expect(getLabels(/^Split/)).toHaveLength(10);
  });

  test('ALL 43 SPLITS expands them', async () => {
    await openSavedRun(phone, { distanceM: 42_195, movingMs: 12_600_000 });

    await pressControl('ALL 43 SPLITS');

    expect(getLabels(/^Split/)).toHaveLength(43);
  });

  test('after a switch to miles, an old 5 km run in 25:00 reads in miles and feet', async () => {
    const { id } = await saveRun(phone, createStraightRun(5000, 1500));
    await phone.runtime.library.updateRun(id, { elevGainM: 42 });
    await phone.runtime.profileStore.getState().updateProfile({ units: 'mi' });
    await openRunDetail(phone);

    expect(screen.getByText('3.11 MI')).toBeOnTheScreen();
    expect(getLabels(/^(AVG PACE|CLIMB|Split|ELEVATION)/)).toEqual(
      [
        'AVG PACE 8:03 /MI',
        'CLIMB 138 FT',
        'Split 1: 1.00 MI in 8:03, 8:03/MI',
        'Split 2: 1.00 MI in 8:03, 8:03/MI',
        'Split 3: 1.00 MI in 8:03, 8:03/MI',
        'Split 4: 0.11 MI in 0:52, 8:03/MI',
        'ELEVATION over distance, from 115 to 115 FT',
      ].map((label) => expect.stringContaining(label)),
    );
  });
});

describe('samples', () => {
  test('the summary shows while the samples load', async () => {
    await phone.runtime.library.saveRun(createRun());
    await openTab(phone, 'HISTORY');
    jest.spyOn(phone.services.keyValueStore, 'getItem').mockReturnValue(new Promise(jest.fn()));

    await pressControl(/FREE RUN/);

    expect(screen.getByLabelText('TIME 25:00')).toBeOnTheScreen();
    expect(screen.getByText('LOADING SPLITS AND CHARTS')).toBeOnTheScreen();
  });

  test('a change of the summary does not read them again', async () => {
    await openSavedRun(phone);
    const readRunIds = trackSampleReads(phone);

    await performAction(() => phone.runtime.library.updateRun('run-1', { name: 'Tempo' }));

    expect(screen.getByRole('heading', { name: 'Tempo' })).toBeOnTheScreen();
    expect(readRunIds).toEqual([]);
  });

  describe('when they are unreadable', () => {
    beforeEach(async () => {
      failSampleReads(phone, 'run-1');
      await openSavedRun(phone);
    });

    test('an error shows below the summary', () => {
      expect(screen.getByLabelText('TIME 25:00')).toBeOnTheScreen();
      expect(screen.getByText(/COULD NOT BE READ/)).toBeOnTheScreen();
    });

    test('TRY AGAIN reads them again', async () => {
      phone.services.keyValueStore.onRead = jest.fn();

      await pressControl('TRY AGAIN');

      expect(screen.getByText('SPLITS')).toBeOnTheScreen();
    });

    test('MAKE ROUTE and TRIM are not offered', () => {
      expect(getLabels(/^(MAKE ROUTE|TRIM)$/)).toEqual([]);
    });

    test('the run can be deleted', async () => {
      await pressControl('DELETE');
      await pressControl('DELETE RUN');

      expect(screen.getByText('NO RUNS IN YOUR HISTORY')).toBeOnTheScreen();
    });
  });
});
