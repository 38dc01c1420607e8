import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportResult } from '../../importExport/ImportResult';
import { SPACING } from '../../theme/spacing';
import PixelText from '../common/PixelText';
import StoredRecordRow from './StoredRecordRow';
import UnstoredActivityCard from './UnstoredActivityCard';

interface ImportResultRowProps {
  result: ImportResult;
}

export default memo(function ImportResultRow({ result }: ImportResultRowProps): ReactElement {
  const { t } = useTranslation();
  if (result.status === 'skipped') return <UnstoredActivityCard result={result} />;
  const isFuller = result.status === 'fuller';

  return (
    <View style={styles.row}>
      {isFuller && <UnstoredActivityCard result={result} />}
      <PixelText variant="label" color="muted" numberOfLines={3}>
        {isFuller ? t('importExport.import.replaces') : result.source.fileName}
      </PixelText>
      {(isFuller ? result.storedIds : [result.id]).map((id) => (
        <StoredRecordRow key={id} recordId={id} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
});
