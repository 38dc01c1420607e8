import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useLibraryStore } from '../../hooks/useStores';
import { describeErrorCode } from '../../importExport/FileError';
import type { ImportResult } from '../../importExport/FileImporter';
import { SPACING } from '../../theme/spacing';
import Card from '../common/Card';
import PixelText from '../common/PixelText';
import RunRow from '../history/RunRow';
import RouteCard from '../routes/RouteCard';

interface ImportResultRowProps {
  result: ImportResult;
}

export default memo(function ImportResultRow({ result }: ImportResultRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSkipped = result.status === 'skipped';
  const recordId = isSkipped ? null : result.id;
  const run = useLibraryStore((state) => state.runs.find(({ id }) => id === recordId));
  const route = useSavedRoute(recordId);

  return (
    <View style={styles.row}>
      <PixelText variant="label" color="muted" numberOfLines={3}>
        {result.fileName}
      </PixelText>
      {run && <RunRow run={run} />}
      {route && (
        <RouteCard
          route={route}
          onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
        />
      )}
      {!run && !route && (
        <Card variant="accent">
          <PixelText variant="label">
            {isSkipped ? describeErrorCode(result.errorCode) : t('importExport.import.deleted')}
          </PixelText>
        </Card>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
});
