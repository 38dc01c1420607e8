import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AttemptOffer } from '../../engine/history/attemptOffers';
import { useAttemptOffers } from '../../hooks/useAttemptOffers';
import { useRuntime } from '../../hooks/useRuntime';
import { useToastStore } from '../../hooks/useStores';
import { BORDER } from '../../theme/borders';
import type { RouteRecord } from '../../types/route';
import type { RunSummary } from '../../types/run';
import Button from '../common/Button';
import Card from '../common/Card';
import PixelText from '../common/PixelText';
import TextRow from '../common/TextRow';
import AttemptOfferRow from './AttemptOfferRow';

const PAGE_SIZE = 3;

interface AttemptOffersProps {
  /** Memoize runs and routes: a new identity restarts the search. */
  runs: readonly RunSummary[];
  routes: readonly RouteRecord[];
  /** Shows one row until it is pressed, for offers that a runner may leave unanswered for years. */
  isInitiallyCollapsed?: boolean;
}

/** Offers to count runs that complete one of routes as its attempts. Hidden while there are none. */
export default function AttemptOffers({
  runs,
  routes,
  isInitiallyCollapsed = false,
}: AttemptOffersProps): ReactElement | null {
  const { t } = useTranslation();
  const { items, isSearching } = useAttemptOffers(runs, routes);
  const { acceptAttemptOffers } = useRuntime().library;
  const showError = useToastStore((state) => state.showError);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(isInitiallyCollapsed);

  async function acceptOffers(offers: readonly AttemptOffer[]): Promise<void> {
    try {
      await acceptAttemptOffers(offers);
    } catch (error) {
      showError(t('history.notSaved'), error);
    }
  }

  if (items.length === 0) return null;
  if (isCollapsed) {
    return (
      <View style={BORDER}>
        <TextRow
          label={t('routes.offers.title')}
          subtitle={t('routes.offers.summary', { count: items.length })}
          onPress={() => setIsCollapsed(false)}
        />
      </View>
    );
  }

  const pendingOffers = items.filter((item) => !item.isAccepted).map((item) => item.offer);
  const pageCount = Math.ceil(items.length / PAGE_SIZE);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);

  return (
    <Card
      title={t('routes.offers.title')}
      detail={isSearching ? t('routes.offers.searching') : undefined}
    >
      <PixelText variant="label">{t('routes.offers.message', { count: items.length })}</PixelText>
      {items.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE).map((item) => (
        <AttemptOfferRow
          key={item.run.id}
          item={item}
          onAccept={() => acceptOffers([item.offer])}
        />
      ))}
      {pageCount > 1 && (
        <Button
          variant="secondary"
          label={t('routes.offers.nextPage', { page: pageIndex + 1, pageCount })}
          accessibilityLabel={t('routes.offers.nextPageLabel')}
          onPress={() => setRequestedPageIndex((pageIndex + 1) % pageCount)}
        />
      )}
      {items.length > 1 && (
        <Button
          label={t('routes.offers.countAll')}
          accessibilityLabel={t('routes.offers.countAll')}
          disabled={pendingOffers.length === 0}
          onPress={() => acceptOffers(pendingOffers)}
        />
      )}
    </Card>
  );
}
