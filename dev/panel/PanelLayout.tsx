import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import PixelText from '../../src/components/common/PixelText';
import PressableBase from '../../src/components/common/PressableBase';
import { COLORS } from '../../src/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../src/theme/spacing';

const COLUMN_WIDTH = 390;
const COLUMN_HEIGHT = 844;

interface PanelLayoutProps {
  app: ReactNode;
  /** The panel's controls. */
  children: ReactNode;
}

/** Shows the panel beside the app in a wide window, and behind a SIM button on a phone. */
export default function PanelLayout({ app, children }: PanelLayoutProps): ReactElement {
  const isWide = useWindowDimensions().width >= 2 * COLUMN_WIDTH + SPACING.xl;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.root}>
      <View style={isWide ? styles.column : styles.fill}>{app}</View>
      <View style={isWide ? styles.column : [styles.overlay, !isOpen && styles.hidden]}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.controls}>
          {children}
        </ScrollView>
      </View>
      {!isWide && (
        <PressableBase
          accessibilityLabel="Simulator"
          onPress={() => setIsOpen(!isOpen)}
          style={styles.toggle}
        >
          <PixelText variant="label" color="inverse" align="center">
            {isOpen ? 'APP' : 'SIM'}
          </PixelText>
        </PressableBase>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xl,
    backgroundColor: COLORS.secondaryFill,
  },
  fill: { flex: 1 },
  column: { width: COLUMN_WIDTH, maxHeight: COLUMN_HEIGHT },
  overlay: {
    position: 'absolute',
    inset: 0,
    paddingVertical: MIN_TOUCH_SIZE,
    backgroundColor: COLORS.inverseBackground,
  },
  hidden: { display: 'none' },
  panel: { backgroundColor: COLORS.background },
  controls: { gap: SPACING.md, padding: SPACING.md },
  toggle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    justifyContent: 'center',
    backgroundColor: COLORS.secondaryFill,
  },
});
