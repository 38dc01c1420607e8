import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { decodeOutline } from '../../engine/geo/outline';
import { BORDER } from '../../theme/borders';
import type { Outline } from '../../types/geo';
import RunMap from '../map/RunMap';

const MIN_HEIGHT = 160;

interface TrailPreviewProps {
  outline: Outline;
}

/** Grows into the free height of its screen. */
export default function TrailPreview({ outline }: TrailPreviewProps): ReactElement {
  const { t } = useTranslation();
  const trail = useMemo(() => decodeOutline(outline), [outline]);
  return (
    <View style={styles.frame}>
      <RunMap
        trail={trail}
        accessibilityLabel={t('run.live.map')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...BORDER, flexGrow: 1, minHeight: MIN_HEIGHT },
});
