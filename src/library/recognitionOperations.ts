import { Mutex } from 'async-mutex';
import { createCountedAttempt, type AttemptOffer } from '../engine/history/attemptOffers';
import { mayCompleteRoute } from '../engine/race/routeRecognition';
import type { RouteRecord } from '../types/route';
import type { RunSummary } from '../types/run';
import type { Sample } from '../types/sample';
import type { LibraryContext } from './LibraryContext';
import { readSamplesOnFoot } from './readSamplesOnFoot';
import { getRecordingKey } from './runAnalyses';
import { timeAttempt } from './timeAttempt';
import { withLoggedError } from './withLoggedError';

interface OfferSearch {
  runs: readonly RunSummary[];
  routes: readonly RouteRecord[];
  signal: AbortSignal;
  onOffer: (offer: AttemptOffer) => void;
}

export interface RecognitionOperations {
  /**
   * Reports, for each run without a route, the longest route that it completes, unless that offer
   * is hidden. It reads one run's samples at a time, in time slices. An unreadable run is skipped.
   */
  findAttemptOffers: (search: OfferSearch) => Promise<void>;
  acceptAttemptOffers: (offers: readonly AttemptOffer[]) => Promise<void>;
  hideAttemptOffers: (offers: readonly AttemptOffer[]) => Promise<void>;
}

function getOfferId({ runId, routeId }: AttemptOffer): string {
  return `${runId}/${routeId}`;
}

/** Only for use inside applyChange. Skips a run that was deleted or linked since its offer. */
export function countAttempts(
  { database, clock }: LibraryContext,
  offers: readonly AttemptOffer[],
): Promise<void> {
  const { runs, routes } = database;
  return runs.putAll(
    offers.flatMap((offer) => {
      const run = runs.findRecord(offer.runId);
      if (!run || (run.routeId !== null && routes.findRecord(run.routeId))) return [];
      return runs.renewUpdatedAt({ ...run, ...createCountedAttempt(offer, run) }, clock.now());
    }),
  );
}

export function createRecognitionOperations(context: LibraryContext): RecognitionOperations {
  const { database, logError, applyChange, yieldToEventLoop } = context;
  const { hiddenSuggestions } = database;
  const searchMutex = new Mutex();
  /** By route geometry and recording, so that a repeated search reads no samples. */
  const offerCaches = new WeakMap<RouteRecord['points'], Map<string, AttemptOffer | null>>();

  function getOfferCache({ points }: RouteRecord): Map<string, AttemptOffer | null> {
    const cache = offerCaches.get(points) ?? new Map<string, AttemptOffer | null>();
    offerCaches.set(points, cache);
    return cache;
  }

  async function findFirstOffer(
    run: RunSummary,
    routes: readonly RouteRecord[],
  ): Promise<AttemptOffer | null> {
    const cacheKey = `${run.id}/${getRecordingKey(run)}`;
    let samples: readonly Sample[] | undefined;
    for (const route of routes) {
      const cache = getOfferCache(route);
      let offer = cache.get(cacheKey);
      if (offer === undefined && mayCompleteRoute(run, route)) {
        samples ??= await readSamplesOnFoot(database, run.id, yieldToEventLoop);
        const attempt = await timeAttempt(route, samples, yieldToEventLoop);
        offer = attempt && { runId: run.id, routeId: route.id, ...attempt };
      }
      cache.set(cacheKey, offer ?? null);
      if (offer) return hiddenSuggestions.get(getOfferId(offer)) ? null : offer;
    }
    return null;
  }

  async function findAttemptOffers({ runs, routes, signal, onOffer }: OfferSearch): Promise<void> {
    const routesLongestFirst = [...routes].sort((left, right) => right.lengthM - left.lengthM);
    for (const run of runs.filter(({ routeId, isCounted }) => routeId === null && isCounted)) {
      await yieldToEventLoop();
      if (signal.aborted) return;
      const offer = await withLoggedError(
        searchMutex.runExclusive(() => findFirstOffer(run, routesLongestFirst)),
        logError,
      );
      if (offer && !signal.aborted) onOffer(offer);
    }
  }

  return {
    findAttemptOffers,
    acceptAttemptOffers: (offers) => applyChange(() => countAttempts(context, offers)),
    hideAttemptOffers: (offers) =>
      applyChange(() =>
        hiddenSuggestions.putAll(
          offers.map((offer) => ({ kind: 'attemptOffer', id: getOfferId(offer) })),
        ),
      ),
  };
}
