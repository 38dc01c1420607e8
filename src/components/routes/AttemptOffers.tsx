import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttemptOffers } from '../../hooks/useAttemptOffers';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';
import type { RouteRecord } from '../../types/route';
import type { RunSummary } from '../../types/run';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import LinkRow from '../common/LinkRow';
import PixelText from '../common/PixelText';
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
  const { items, isSearching, hideOffers } = useAttemptOffers(runs, routes);
  const { acceptAttemptOffers } = useRuntime().library;
  const showSaveError = useSaveErrorToast();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(isInitiallyCollapsed);

  if (items.length === 0) return null;
  if (isCollapsed) {
    return (
      <LinkRow
        label={t('routes.offers.title')}
        subtitle={t('routes.offers.summary', { count: items.length })}
        onPress={() => setIsCollapsed(false)}
      />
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
          onAccept={() => acceptAttemptOffers([item.offer]).catch(showSaveError)}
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
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('routes.offers.hide')}
          accessibilityLabel={t('routes.offers.hide')}
          disabled={pendingOffers.length === 0}
          onPress={() => hideOffers(pendingOffers).catch(showSaveError)}
        />
        {items.length > 1 && (
          <Button
            label={t('routes.offers.countAll')}
            accessibilityLabel={t('routes.offers.countAll')}
            disabled={pendingOffers.length === 0}
            onPress={() => acceptAttemptOffers(pendingOffers).catch(showSaveError)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
