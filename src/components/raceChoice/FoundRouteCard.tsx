import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import { useToastStore } from '../../hooks/useStores';
import type { RouteSuggestion } from '../../library/suggestionOperations';
import { SPACING } from '../../theme/spacing';
import { formatDistanceWithUnit, formatDuration } from '../../utils/format';
import Button from '../common/Button';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import LabelRow from '../common/LabelRow';
import RunMap from '../map/RunMap';
import RouteNameDialog from '../routes/RouteNameDialog';

interface FoundRouteCardProps {
  suggestion: RouteSuggestion;
}

export default function FoundRouteCard({ suggestion }: FoundRouteCardProps): ReactElement {
  const { t } = useTranslation();
  const { acceptRouteSuggestion, hideRouteSuggestion } = useRuntime().library;
  const showToast = useToastStore((state) => state.showToast);
  const showError = useToastStore((state) => state.showError);
  const [isNaming, setIsNaming] = useState(false);
  const { route, attempts } = suggestion;
  const length = formatDistanceWithUnit(route.lengthM, useUnits());
  const count = attempts.length;
  const time = formatDuration(Math.min(...attempts.map(({ raceMs }) => raceMs)));

  async function makeRoute(name: string): Promise<void> {
    await acceptRouteSuggestion(suggestion, name);
    showToast(t('raceChoice.found.routeMade', { count }));
  }

  function hideRoute(): Promise<void> {
    return hideRouteSuggestion(suggestion).catch((error: unknown) =>
      showError(t('raceChoice.found.hideFailed'), error),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <RunMap
          variant="thumbnail"
          course={route.points}
          accessibilityLabel={t('raceChoice.found.map', { length, count })}
        />
        <View style={styles.text}>
          <FittedText variant="title">{t('raceChoice.found.runCount', { count })}</FittedText>
          <LabelRow labels={[length]} />
          <FittedText variant="body">{t('raceChoice.found.fastest', { time })}</FittedText>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('raceChoice.found.makeRoute')}
          accessibilityLabel={t('raceChoice.found.makeRouteLabel', { length })}
          onPress={() => setIsNaming(true)}
          style={styles.makeRoute}
        />
        <Button
          variant="secondary"
          label={t('raceChoice.found.hide')}
          accessibilityLabel={t('raceChoice.found.hideLabel', { length })}
          onPress={hideRoute}
          style={styles.hide}
        />
      </View>
      {isNaming && (
        <RouteNameDialog
          title={t('raceChoice.found.makeRoute')}
          initialName=""
          onSave={makeRoute}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  makeRoute: { flex: 3 },
  hide: { flex: 2 },
});
