import { forEachInSlices } from '../engine/forEachInSlices';
import { isSamePath, isSameShape } from '../engine/foundRoutes/samePath';
import { MIN_REPEAT_COUNT } from '../engine/foundRoutes/selectRoute';
import { getRouteShape } from '../engine/geo/PathShape';
import type { AttemptOffer } from '../engine/history/attemptOffers';
import type { RouteGeometry } from '../engine/race/routeGeometry';
import type { FoundRoute } from '../types/runAnalysis';
import { normalizeName } from '../utils/names';
import { createTimestamp } from '../utils/timestamps';
import type { LibraryContext } from './LibraryContext';
import { countAttempts } from './recognitionOperations';
import { findAnalysis } from './runAnalyses';

/** A found route with the runs that would become its attempts. */
export interface RouteSuggestion {
  route: FoundRoute;
  attempts: AttemptOffer[];
}

export interface SuggestionOperations {
  /** Lists the found routes that are neither saved nor hidden, most frequent first. */
  listRouteSuggestions: () => Promise<RouteSuggestion[]>;
  /** Saves the route with its attempts, under the found route's id. name must satisfy isValidName. */
  acceptRouteSuggestion: (suggestion: RouteSuggestion, name: string) => Promise<void>;
  /** Hides the path for good, whichever runs of it are added or deleted. */
  hideRouteSuggestion: (suggestion: RouteSuggestion) => Promise<void>;
}

function compareByFrequency(left: RouteSuggestion, right: RouteSuggestion): number {
  return right.attempts.length - left.attempts.length || right.route.lengthM - left.route.lengthM;
}

/** A run counts for one route, so it goes to the most frequent one that it completes. */
function assignRuns(candidates: RouteSuggestion[]): RouteSuggestion[] {
  const assignedRunIds = new Set<string>();
  const suggestions: RouteSuggestion[] = [];
  for (const candidate of candidates.sort(compareByFrequency)) {
    const attempts = candidate.attempts.filter(({ runId }) => !assignedRunIds.has(runId));
    if (attempts.length < MIN_REPEAT_COUNT) continue;
    for (const { runId } of attempts) assignedRunIds.add(runId);
    suggestions.push({ ...candidate, attempts });
  }
  return suggestions.sort(compareByFrequency);
}

/** The attempt of the run that the route was made from, or another when that run counts elsewhere. */
function getSourceAttempt({ route, attempts }: RouteSuggestion): AttemptOffer {
  return attempts.find(({ runId }) => runId === route.source.runId) ?? attempts[0];
}

export function createSuggestionOperations(context: LibraryContext): SuggestionOperations {
  const { database, clock, getContents, applyChange, yieldToEventLoop } = context;
  const { routes, foundRoutes, hiddenSuggestions } = database;

  /** Each found route with every run that could count for it. */
  function listCandidates(): RouteSuggestion[] {
    const candidates = new Map<string, RouteSuggestion>(
      foundRoutes.getAll().map((route) => [route.id, { route, attempts: [] }]),
    );
    for (const run of getContents().runs) {
      const analysis = findAnalysis(database, run);
      if (!analysis || run.routeId !== null || !run.isCounted) continue;
      for (const [routeId, attempt] of Object.entries(analysis.attempts)) {
        if (attempt) candidates.get(routeId)?.attempts.push({ runId: run.id, routeId, ...attempt });
      }
    }
    return [...candidates.values()];
  }

  function isHidden({ route, attempts }: RouteSuggestion): boolean {
    return (
      attempts.some(({ runId }) => hiddenSuggestions.get(runId)) ||
      hiddenSuggestions
        .getAll()
        .some(
          (hidden) =>
            hidden.kind === 'foundRoute' && isSamePath(hidden.outline, route.source.outline),
        )
    );
  }

  /** A hidden or saved path still takes its runs, so that no similar path appears in its place. */
  async function listRouteSuggestions(): Promise<RouteSuggestion[]> {
    const knownRoutes: RouteGeometry[] = [...getContents().routes];
    const suggestions: RouteSuggestion[] = [];
    for (const suggestion of assignRuns(listCandidates())) {
      const shape = getRouteShape(suggestion.route.points);
      let isKnown = isHidden(suggestion);
      await forEachInSlices(
        knownRoutes,
        ({ points }) => (isKnown ||= isSameShape(shape, getRouteShape(points))),
        yieldToEventLoop,
      );
      knownRoutes.push(suggestion.route);
      if (!isKnown) suggestions.push(suggestion);
    }
    return suggestions;
  }

  /** The first attempt commits the route. Any that a failure leaves out are offered on Route detail. */
  async function storeSuggestion(suggestion: RouteSuggestion, name: string): Promise<void> {
    const { id, points, lengthM } = suggestion.route;
    const sourceAttempt = getSourceAttempt(suggestion);
    const createdAt = createTimestamp(clock.now());
    const record = {
      id,
      name: normalizeName(name),
      points,
      lengthM,
      createdAt,
      sourceRunId: sourceAttempt.runId,
      isProvisional: true,
      updatedAt: createdAt,
    };
    await routes.put(routes.renewUpdatedAt(record, clock.now()));
    await countAttempts(context, [sourceAttempt]);
    await countAttempts(context, suggestion.attempts);
  }

  return {
    listRouteSuggestions,
    acceptRouteSuggestion: (suggestion, name) =>
      applyChange(() => storeSuggestion(suggestion, name)),
    hideRouteSuggestion: (suggestion) =>
      applyChange(() =>
        hiddenSuggestions.put({
          kind: 'foundRoute',
          id: getSourceAttempt(suggestion).runId,
          outline: suggestion.route.source.outline,
        }),
      ),
  };
}
