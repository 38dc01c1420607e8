import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';

export interface PressAction {
  accessibilityLabel: string;
  /** While a returned promise is pending, presses are ignored. A rejection is not caught. */
  onPress: () => unknown;
}

interface PressableBaseProps
  extends PressAction, Omit<PressableProps, keyof PressAction | 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Applied in addition to the downward offset of every pressed control. */
  pressedStyle?: StyleProp<ViewStyle>;
}

export default function PressableBase({
  onPress,
  style,
  pressedStyle,
  ...pressableProps
}: PressableBaseProps): ReactElement {
  const runAction = useExclusiveAction(onPress);
  const handlePress = useDoubleTapGuard(pressableProps.accessibilityLabel, runAction);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && [styles.pressed, pressedStyle]]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { transform: [{ translateY: SPACING.xxs }] },
});
