import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHoldGesture } from '../../hooks/useHoldGesture';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import Banner from '../common/Banner';
import ButtonFace, { type ButtonFaceProps } from '../common/ButtonFace';
import PressableBase from '../common/PressableBase';

const HINT_DURATION_MS = 2000;

interface HoldButtonProps extends Pick<ButtonFaceProps, 'label' | 'size' | 'icon'> {
  /** Shown above the button after a press that was too short. */
  hint: string;
  onComplete: () => void;
}

/** A button that fills while held and acts when full. A screen reader activates it directly. */
export default function HoldButton({
  hint,
  onComplete,
  ...faceProps
}: HoldButtonProps): ReactElement {
  const { progress, startHold, endHold } = useHoldGesture(onComplete);
  const [isHintVisible, setIsHintVisible] = useState(false);

  useEffect(() => {
    if (!isHintVisible) return undefined;
    const timerId = setTimeout(() => setIsHintVisible(false), HINT_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [isHintVisible]);

  return (
    <View>
      <PressableBase
        accessibilityLabel={faceProps.label}
        // TalkBack sends the `activate` action, and VoiceOver calls onAccessibilityTap.
        accessibilityActions={[{ name: 'activate', label: faceProps.label }]}
        onAccessibilityAction={onComplete}
        onAccessibilityTap={onComplete}
        onPressIn={startHold}
        onPressOut={endHold}
        onPress={() => setIsHintVisible(progress < 1)}
      >
        <ButtonFace {...faceProps} variant="secondary" pressed={false}>
          <View style={[styles.fill, { width: `${progress * 100}%` }]} />
        </ButtonFace>
      </PressableBase>
      {isHintVisible && (
        <View style={styles.hint}>
          <Banner variant="accent" message={hint} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, bottom: 0, backgroundColor: COLORS.tertiaryFill },
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    paddingBottom: SPACING.xs,
    pointerEvents: 'none',
  },
});
