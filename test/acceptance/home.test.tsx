import { screen } from '@testing-library/react-native';
import { createRun } from '../support/factories';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';

const WEEK_MS = 7 * 24 * 3_600_000;

describe('a fresh install', () => {
  beforeEach(async () => renderApp(await launchPhone()));

  test('shows NO RUNS YET', () => {
    expect(screen.getByText('NO RUNS YET – PRESS START')).toBeOnTheScreen();
  });

  test('leads from PRESS START to the START button', async () => {
    await pressControl('NO RUNS YET – PRESS START');

    expect(screen.getByRole('button', { name: 'START' })).toBeOnTheScreen();
  });

  test('offers IMPORT', async () => {
    await pressControl('IMPORT');

    expect(screen.getByRole('heading', { name: 'IMPORT' })).toBeOnTheScreen();
  });

  test('is at level 1', () => {
    expect(screen.getByText('LEVEL 1')).toBeOnTheScreen();
  });

  test('has two empty charts', () => {
    expect(screen.getAllByText('NO DATA YET')).toHaveLength(2);
  });
});

describe('on a Wednesday, with 3 km on Sunday and 5 km today', () => {
  async function openHome(firstWeekday) {
    const phone = await launchPhone({
      locale: { getUnits: () => 'km', getFirstWeekday: () => firstWeekday },
    });
    const { saveRun } = phone.runtime.library;
    await saveRun(
      createRun({ id: 'sunday', startedAt: '2026-05-10T09:00:00.000Z', distanceM: 3000 }),
    );
    await saveRun(createRun());
    await renderApp(phone);
    return phone;
  }

  test.each([
    ['Monday', 1, /3\.0 KM, 5\.0 KM$/],
    ['Sunday', 0, /0\.0 KM, 8\.0 KM$/],
  ])(
    'the weekly bars follow a locale whose week starts on %s',
    async (_, firstWeekday, expectedBars) => {
      await openHome(firstWeekday);

      expect(screen.getByLabelText(expectedBars)).toBeOnTheScreen();
    },
  );

  test("this week's total equals its bar", async () => {
    await openHome(1);

    expect(screen.getByText('5.0 KM')).toBeOnTheScreen();
  });

  test('the lifetime total covers both weeks', async () => {
    await openHome(1);

    expect(screen.getByLabelText('LIFETIME 8.0 KM')).toBeOnTheScreen();
  });

  test('the pace trend runs from the older to the newer run', async () => {
    await openHome(1);

    expect(screen.getByLabelText(/from 8:20\/KM to 5:00\/KM/)).toBeOnTheScreen();
  });

  test.each([
    ['MONTHS', 'THIS MONTH', /^Monthly distance since JUN 2025: .*, 8\.0 KM$/],
    ['YEARS', 'THIS YEAR', /^Yearly distance since 2022: .*, 8\.0 KM$/],
  ])('%s switches the chart to %s', async (period, expectedTitle, expectedSummary) => {
    await openHome(1);

    await pressControl(period, 'radio');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
  });

  test('a new week starts while Home stays open', async () => {
    const phone = await openHome(1);

    await performAction(() => phone.services.clock.advanceTime(WEEK_MS));
    // The timer of each midnight is set only once the previous one has rendered.
    await performAction(() => phone.services.clock.advanceTime(0));

    expect(screen.getByText('0 RUNS')).toBeOnTheScreen();
  });

  test('a change of the date shows on the return to Home', async () => {
    const phone = await openHome(1);
    const { clock } = phone.services;

    await pressControl('ROUTES', 'tab');
    clock.setTime(clock.now() + WEEK_MS);
    await pressControl('HOME', 'tab');

    expect(screen.getByText('0 RUNS')).toBeOnTheScreen();
  });
});
