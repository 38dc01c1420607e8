import { useEffect, useMemo, useState } from 'react';
import type { AttemptOffer } from '../engine/history/attemptOffers';
import type { RouteRecord } from '../types/route';
import type { RunSummary } from '../types/run';
import { useRuntime } from './useRuntime';
import { useLibraryStore } from './useStores';

export interface OfferItem {
  offer: AttemptOffer;
  run: RunSummary;
  routeName: string;
  isAccepted: boolean;
}

interface OfferSearchState {
  /** Newest run first. An accepted offer stays listed, so that no other moves under a double tap. */
  items: OfferItem[];
  isSearching: boolean;
  /** Hides offers for good. Rejects when the write fails. */
  hideOffers: (offers: readonly AttemptOffer[]) => Promise<void>;
}

type OffersByRunId = Partial<Record<string, AttemptOffer>>;

function omitOffers(offers: OffersByRunId, runIds: ReadonlySet<string>): OffersByRunId {
  return Object.fromEntries(Object.entries(offers).filter(([runId]) => !runIds.has(runId)));
}

/** Searches again whenever the identity of runs or routes changes, and stops on unmount. */
export function useAttemptOffers(
  runs: readonly RunSummary[],
  routes: readonly RouteRecord[],
): OfferSearchState {
  const { findAttemptOffers, hideAttemptOffers } = useRuntime().library;
  const savedRuns = useLibraryStore((state) => state.runs);
  const search = useMemo(() => ({ runs, routes }), [runs, routes]);
  const [completedSearch, setCompletedSearch] = useState<typeof search>();
  const [offersByRunId, setOffersByRunId] = useState<OffersByRunId>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const unmatchedRunIds = new Set(
      search.runs.filter(({ routeId }) => routeId === null).map(({ id }) => id),
    );
    const addOffer = (offer: AttemptOffer): void => {
      unmatchedRunIds.delete(offer.runId);
      setOffersByRunId((offers) =>
        offers[offer.runId] === offer ? offers : { ...offers, [offer.runId]: offer },
      );
    };
    void findAttemptOffers({ ...search, signal, onOffer: addOffer }).then(() => {
      if (signal.aborted) return;
      // An edit of a run can withdraw the offer that an earlier search made.
      setOffersByRunId((offers) => omitOffers(offers, unmatchedRunIds));
      setCompletedSearch(search);
    });
    return () => controller.abort();
  }, [findAttemptOffers, search]);

  async function hideOffers(offers: readonly AttemptOffer[]): Promise<void> {
    await hideAttemptOffers(offers);
    const hiddenRunIds = new Set(offers.map(({ runId }) => runId));
    setOffersByRunId((shownOffers) => omitOffers(shownOffers, hiddenRunIds));
  }

  const items = savedRuns.flatMap((run) => {
    const offer = offersByRunId[run.id];
    const route = offer && routes.find(({ id }) => id === offer.routeId);
    if (!route || (run.routeId !== null && run.routeId !== route.id)) return [];
    return { offer, run, routeName: route.name, isAccepted: run.routeId !== null };
  });
  return { items, isSearching: completedSearch !== search, hideOffers };
}
