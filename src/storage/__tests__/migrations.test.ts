import { FORMAT_VERSION, upgradeRecord } from '../migrations';

test('a record of the current version is unchanged', () => {
  const run = { id: 'run-1', areRidesKept: false };

  expect(upgradeRecord('run', run, FORMAT_VERSION)).toBe(run);
});

test('the Draft of a version 1 race keeps its route and ghost', () => {
  const ghost = { kind: 'best', runId: 'run-1', raceMs: 320_000 };

  const { race } = upgradeRecord('draft', { routeId: 'route-1', ghost }, 1);

  expect(race).toEqual({ kind: 'route', routeId: 'route-1', ghost });
});

test('a version 1 profile that DELETE ALL DATA left has no changed setting', () => {
  const profile = {
    dataDeletedAt: '2026-05-13T12:00:00.000Z',
    updatedAt: '2026-05-13T12:00:00.004Z',
  };

  expect(upgradeRecord('profile', { profile }, 1).profile.changedAt).toEqual({});
});
