import { forEachInSlices } from '../engine/forEachInSlices';
import { isSamePath, isSameShape } from '../engine/foundRoutes/samePath';
import { MIN_REPEAT_COUNT } from '../engine/foundRoutes/selectRoute';
import { getRouteShape } from '../engine/geo/PathShape';
import type { AttemptOffer } from '../engine/history/attemptOffers';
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

export function createSuggestionOperations(context: LibraryContext): SuggestionOperations {
  const { database, clock, getContents, applyChange, yieldToEventLoop } = context;
  const { routes, foundRoutes, hiddenSuggestions } = database;

  function listRepeatedRoutes(): RouteSuggestion[] {
    const suggestions = new Map<string | null, RouteSuggestion>(
      foundRoutes.getAll().map((route) => [route.id, { route, attempts: [] }]),
    );
    for (const run of getContents().runs) {
      const analysis = run.routeId === null && run.isCounted ? findAnalysis(database, run) : null;
      const suggestion = analysis && suggestions.get(analysis.foundRouteId);
      if (!suggestion || !analysis.attempt) continue;
      suggestion.attempts.push({
        runId: run.id,
        routeId: suggestion.route.id,
        ...analysis.attempt,
      });
    }
    return [...suggestions.values()]
      .filter(({ attempts }) => attempts.length >= MIN_REPEAT_COUNT)
      .sort((left, right) => right.attempts.length - left.attempts.length);
  }

  function isHidden({ source, runIds }: FoundRoute): boolean {
    return hiddenSuggestions
      .getAll()
      .some(
        (hidden) =>
          hidden.kind === 'foundRoute' &&
          (runIds.includes(hidden.id) || isSamePath(hidden.outline, source.outline)),
      );
  }

  async function listRouteSuggestions(): Promise<RouteSuggestion[]> {
    const suggestions: RouteSuggestion[] = [];
    for (const suggestion of listRepeatedRoutes()) {
      const shape = getRouteShape(suggestion.route.points);
      let isKnown = isHidden(suggestion.route);
      await forEachInSlices(
        [...getContents().routes, ...suggestions.map(({ route }) => route)],
        ({ points }) => {
          isKnown ||= isSameShape(shape, getRouteShape(points));
        },
        yieldToEventLoop,
      );
      if (!isKnown) suggestions.push(suggestion);
    }
    return suggestions;
  }

  /** The first attempt commits the route. Any that a failure leaves out are offered on Route detail. */
  async function storeSuggestion(
    { route, attempts }: RouteSuggestion,
    name: string,
  ): Promise<void> {
    const { id, points, lengthM, source } = route;
    const sourceAttempt = attempts.find(({ runId }) => runId === source.runId) ?? attempts[0];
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
    await countAttempts(context, attempts);
  }

  return {
    listRouteSuggestions,
    acceptRouteSuggestion: (suggestion, name) =>
      applyChange(() => storeSuggestion(suggestion, name)),
    hideRouteSuggestion: ({ route: { source } }) =>
      applyChange(() =>
        hiddenSuggestions.put({ kind: 'foundRoute', id: source.runId, outline: source.outline }),
      ),
  };
}
