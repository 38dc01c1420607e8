import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOP_BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import BackButton from './BackButton';
import FittedText from './FittedText';
import HeaderBar from './HeaderBar';
import HeaderButton, { type HeaderButtonProps } from './HeaderButton';

const HEADER_ACTION_WIDTH = 92;

interface ScreenProps {
  title: string;
  onBack?: () => void;
  headerAction?: HeaderButtonProps;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when children is a virtualized list, which scrolls itself. See LIST_PROPS. */
  scrollable?: boolean;
  children: ReactNode;
}

export default function Screen({
  title,
  onBack,
  headerAction,
  footer,
  scrollable = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  // Equal sides keep the title centred.
  const sideStyle = { width: headerAction ? HEADER_ACTION_WIDTH : MIN_TOUCH_SIZE };

  return (
    <View style={[styles.screen, { paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
      <HeaderBar>
        <View style={sideStyle}>{onBack && <BackButton onPress={onBack} />}</View>
        <FittedText
          role="heading"
          variant="title"
          color="inverse"
          align="center"
          style={styles.fill}
        >
          {title}
        </FittedText>
        <View style={sideStyle}>{headerAction && <HeaderButton {...headerAction} />}</View>
      </HeaderBar>
      {/* An edge-to-edge Android window is not resized for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scrollable ? (
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.md },
  footer: {
    ...TOP_BORDER,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.md,
  },
});
