import { Mutex } from 'async-mutex';
import { createCountedAttempt, type AttemptOffer } from '../engine/history/attemptOffers';
import { evaluateAttempt } from '../engine/race/evaluateAttempt';
import { mayCompleteRoute } from '../engine/race/routeRecognition';
import type { RouteRecord } from '../types/route';
import type { Run, RunSummary } from '../types/run';
import { createUpdatedAt } from '../utils/timestamps';
import type { LibraryContext } from './LibraryContext';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

interface OfferSearch {
  runs: readonly RunSummary[];
  routes: readonly RouteRecord[];
  signal: AbortSignal;
  onOffer: (offer: AttemptOffer) => void;
}

export interface RecognitionOperations {
  /**
   * Reports, for each run without a route, the longest route that it completes. It reads one run's
   * samples at a time and yields to the event loop in between. An unreadable run is skipped.
   */
  findAttemptOffers: (search: OfferSearch) => Promise<void>;
  /** Skips a run that has been deleted or linked to a route since its offer. */
  acceptAttemptOffers: (offers: readonly AttemptOffer[]) => Promise<void>;
}

function createOffer(run: Run, route: RouteRecord): AttemptOffer | null {
  const { raceMs, courseProgress } = evaluateAttempt(route, run.samples);
  return raceMs === null ? null : { runId: run.id, routeId: route.id, raceMs, courseProgress };
}

export function createRecognitionOperations(context: LibraryContext): RecognitionOperations {
  const { database, clock, logError, applyChange } = context;
  const searchMutex = new Mutex();
  /** By route geometry and recording, so that a repeated search reads no samples. */
  const offerCaches = new WeakMap<RouteRecord['points'], Map<string, AttemptOffer | null>>();

  function getOfferCache({ points }: RouteRecord): Map<string, AttemptOffer | null> {
    const cache = offerCaches.get(points) ?? new Map<string, AttemptOffer | null>();
    offerCaches.set(points, cache);
    return cache;
  }

  async function findFirstOffer(
    summary: RunSummary,
    routes: readonly RouteRecord[],
  ): Promise<AttemptOffer | null> {
    const recordingKey = `${summary.id}/${summary.sampleSource}`;
    let run: Run | undefined;
    for (const route of routes) {
      // A new route is stored just before its source run is linked to it.
      if (route.sourceRunId === summary.id) continue;
      const cache = getOfferCache(route);
      let offer = cache.get(recordingKey);
      if (offer === undefined && mayCompleteRoute(summary, route)) {
        run ??= await database.runs.readRun(summary.id);
        offer = createOffer(run, route);
      }
      cache.set(recordingKey, offer ?? null);
      if (offer) return offer;
    }
    return null;
  }

  async function findAttemptOffers({ runs, routes, signal, onOffer }: OfferSearch): Promise<void> {
    const routesLongestFirst = [...routes].sort((left, right) => right.lengthM - left.lengthM);
    let sliceStartMs = clock.now();
    for (const run of runs.filter(({ routeId }) => routeId === null)) {
      if (clock.now() - sliceStartMs >= TIME_SLICE_MS) {
        await new Promise<void>((resolve) => clock.setTimer(resolve, 0));
        sliceStartMs = clock.now();
      }
      if (signal.aborted) return;
      const offer = await searchMutex
        .runExclusive(() => findFirstOffer(run, routesLongestFirst))
        .catch(logError);
      if (offer && !signal.aborted) onOffer(offer);
    }
  }

  async function acceptOffer(offer: AttemptOffer): Promise<void> {
    const run = database.runs.findRecord(offer.runId);
    if (!run || (run.routeId !== null && database.routes.findRecord(run.routeId))) return;
    const updatedAt = createUpdatedAt(clock.now(), run.updatedAt);
    await database.runs.put({ ...run, ...createCountedAttempt(offer), updatedAt });
  }

  return {
    findAttemptOffers,
    acceptAttemptOffers: (offers) =>
      applyChange(async () => {
        for (const offer of offers) await acceptOffer(offer);
      }),
  };
}
