import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalysis } from '../../hooks/useAnalysis';
import Button from '../common/Button';
import Section from '../common/Section';
import AnalysisProgress from '../records/AnalysisProgress';
import FoundRouteCard from './FoundRouteCard';

const PAGE_SIZE = 5;

/** The paths that the runner repeats and has no route for, or the progress of the search for them. */
export default function FoundRoutes(): ReactElement {
  const { t } = useTranslation();
  const suggestions = useAnalysis((state) => state.suggestions);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (suggestions.length === 0) return <AnalysisProgress />;

  const moreLabel = t('raceChoice.found.more', { count: suggestions.length - visibleCount });
  return (
    <Section title={t('raceChoice.found.title')}>
      {suggestions.slice(0, visibleCount).map((suggestion) => (
        <FoundRouteCard key={suggestion.route.id} suggestion={suggestion} />
      ))}
      {suggestions.length > visibleCount && (
        <Button
          variant="secondary"
          label={moreLabel}
          accessibilityLabel={moreLabel}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <AnalysisProgress />
    </Section>
  );
}
