import { createRunSummary } from '../../../../test/support/factories';
import { selectGhost } from '../attempts';
import { deriveHistory } from '../history';

const ROUTE = { id: 'route-1', createdAt: '2026-05-01T08:00:00.000Z' };

function createAttempt(day, raceMs) {
  const startedAt = `2026-05-0${day}T08:00:00.000Z`;
  return createRunSummary({ id: `day-${day}`, routeId: ROUTE.id, startedAt, raceMs });
}

describe('deriveHistory', () => {
  const deriveRoute = (attempts) => deriveHistory(attempts, [ROUTE]).routes[0];

  test('sorts runs newest first', () => {
    const { runs } = deriveHistory(
      [2, 3, 1].map((day) => createAttempt(day, null)),
      [ROUTE],
    );
    expect(runs.map(({ id }) => id)).toEqual(['day-3', 'day-2', 'day-1']);
  });

  test('sums the lifetime distance', () => {
    const runs = [1200, 300].map((distanceM) => createRunSummary({ distanceM }));
    expect(deriveHistory(runs, []).lifetimeM).toBe(1500);
  });

  test('the lowest raceMs is the best', () => {
    const route = deriveRoute([
      createAttempt(1, 300),
      createAttempt(2, 280),
      createAttempt(3, 290),
    ]);
    expect(route).toMatchObject({ bestRunId: 'day-2', bestMs: 280 });
  });

  test('a tie keeps the older best', () => {
    expect(deriveRoute([createAttempt(1, 300), createAttempt(2, 300)]).bestRunId).toBe('day-1');
  });

  test('an incomplete attempt is counted but is never the best', () => {
    expect(deriveRoute([createAttempt(1, null)])).toMatchObject({ attemptCount: 1, bestMs: null });
  });

  test('unlinks a run whose route does not exist', () => {
    expect(deriveHistory([createAttempt(1, 300)], []).runs[0].routeId).toBeNull();
  });
});

describe('selectGhost', () => {
  const attempts = [createAttempt(3, null), createAttempt(2, 310), createAttempt(1, 300)];

  test.each([
    [{ kind: 'best' }, { runId: 'day-1', raceMs: 300 }],
    [{ kind: 'last' }, { runId: 'day-2', raceMs: 310 }],
    [
      { kind: 'target', targetMs: 250 },
      { runId: null, raceMs: 250 },
    ],
  ])('%j selects %j', (choice, expected) => {
    expect(selectGhost(attempts, choice)).toEqual({ kind: choice.kind, ...expected });
  });

  test('returns null when no attempt is complete', () => {
    expect(selectGhost([createAttempt(1, null)], { kind: 'best' })).toBeNull();
  });
});
