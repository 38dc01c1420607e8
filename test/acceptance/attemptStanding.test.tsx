import { screen } from '@testing-library/react-native';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { performAction, pressControl } from '../support/renderApp';
import {
  createStraightRun,
  getLabels,
  openRouteDetail,
  openRunDetail,
  saveRace,
} from '../support/reviewFlow';
import { pressStart } from '../support/runFlow';

let phone;
let route;
let bestRace;
let slowerRace;

beforeEach(async () => {
  phone = await launchPhone();
  route = await phone.buildRoute(createStraightRun(400, 100), 'Park Loop');
  bestRace = await saveRace(phone, route, createStraightRun(400, 80));
  slowerRace = await saveRace(phone, route, createStraightRun(400, 90));
});

/** Returns every text on the screen that speaks of the best or compares two times. */
function getStatements() {
  return screen.getAllByText(/BEST|FASTER|SLOWER/).map(({ props }) => [props.children].flat()[0]);
}

describe('with a build of 1:40 and races of 1:20 and 1:30', () => {
  test('the 1:30 race states its gap to the best once', async () => {
    await openRunDetail(phone, /, 1:30, /);

    expect(getStatements()).toEqual(['0:10 SLOWER THAN BEST 1:20']);
  });

  test('after the best is deleted, the 1:30 race reads as the best', async () => {
    await phone.runtime.library.deleteRun(bestRace.id);
    await openRunDetail(phone, /, 1:30, /);

    expect(getStatements()).toEqual(['NEW BEST', '0:10 FASTER THAN 1:40']);
  });

  test('a best that has been beaten says so', async () => {
    await saveRace(phone, route, createStraightRun(400, 75));
    await openRunDetail(phone, /, 1:20, /);

    expect(getStatements()).toEqual(['NEW BEST', '0:20 FASTER THAN 1:40', 'THE BEST IS NOW 1:15']);
  });

  test('the best time on Route detail opens its run', async () => {
    await openRouteDetail(phone);

    await pressControl(/^BEST TIME 1:20/);

    expect(screen.getByRole('heading', { name: 'NEW BEST' })).toBeOnTheScreen();
  });

  test('RACE THIS RUN races an attempt that is neither the best nor the last', async () => {
    await openRouteDetail(phone);
    await pressControl(/^1:40, /);

    await pressControl('RACE THIS RUN');
    await pressStart(phone);

    const { ghost } = phone.runtime.liveRunStore.getState().run.plan.race;
    expect(ghost).toMatchObject({ runId: route.sourceRunId, raceMs: 100_000 });
  });

  test.each([1, 2])(
    'REMOVE FROM ROUTE restores a race that was counted on %i rebuilt routes',
    async (rebuildCount) => {
      await openRunDetail(phone, /, 1:30, /);
      for (let index = 0; index < rebuildCount; index += 1) {
        await performAction(async () => {
          await phone.runtime.library.deleteRoute(getLibrary(phone).routes[0].id);
          await phone.buildRoute(createStraightRun(400, 110), 'Park Loop');
        });
        await pressControl(/^COUNT 1:30/);
      }

      await pressControl('REMOVE FROM ROUTE');

      expect(getLibrary(phone).runs).toContainEqual({
        ...slowerRace,
        routeId: null,
        updatedAt: expect.any(String),
      });
    },
  );

  describe("after DON'T COUNT on the best", () => {
    beforeEach(async () => {
      await openRouteDetail(phone);
      await pressControl(/^1:20, BEST/);
      await pressControl("DON'T COUNT");
    });

    test('its result says so', () => {
      expect(screen.getByRole('heading', { name: 'NOT COUNTED' })).toBeOnTheScreen();
    });

    test('it stays an attempt, and the next fastest is the best', async () => {
      await pressControl('Back');

      expect(getLabels(/ MAY 2026$/).map((label) => label.split(', ', 2))).toEqual([
        ['1:30', 'BEST'],
        ['1:20', 'NOT COUNTED'],
        ['1:40', '0:10 SLOWER'],
      ]);
    });

    test('its distance still counts', () => {
      expect(getLibrary(phone).lifetimeM).toBeCloseTo(1200, 0);
    });

    test('COUNT AGAIN restores the best', async () => {
      await pressControl('COUNT AGAIN');

      expect(getLibrary(phone).routes[0].bestRunId).toBe(bestRace.id);
    });
  });
});
