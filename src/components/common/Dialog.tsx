import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import DitherOverlay from './DitherOverlay';
import PixelText from './PixelText';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Handles Android's back button and VoiceOver's escape. Omit it to require a choice. */
  onDismiss?: () => void;
  /** Fields and buttons, stacked below the message. */
  children: ReactNode;
}

/** iOS presents one modal at a time: to show a dialog over another, nest it in children. */
export default function Dialog({
  visible,
  title,
  message,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg };
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onDismiss?.()}
    >
      <DitherOverlay />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View aria-modal onAccessibilityEscape={onDismiss} style={[styles.dialog, margins]}>
          <View style={styles.titleBar}>
            <PixelText role="heading" variant="title" color="inverse" align="center">
              {title}
            </PixelText>
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {message !== undefined && <PixelText align="center">{message}</PixelText>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
  dialog: { ...BORDER, flexShrink: 1, padding: SPACING.xxs, backgroundColor: COLORS.background },
  titleBar: { padding: SPACING.md, backgroundColor: COLORS.inverseBackground },
  body: { ...BORDER, flexGrow: 0 },
  content: { padding: SPACING.md, gap: SPACING.md },
});
