import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import ButtonFace, { type ButtonFaceProps } from './ButtonFace';
import PressableBase, { type PressAction } from './PressableBase';

export interface ButtonProps extends PressAction, Omit<ButtonFaceProps, 'pressed' | 'children'> {
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  accessibilityLabel,
  onPress,
  style,
  ...faceProps
}: ButtonProps): ReactElement {
  return (
    <PressableBase
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      disabled={faceProps.disabled}
      style={style}
    >
      {({ pressed }) => <ButtonFace {...faceProps} pressed={pressed} />}
    </PressableBase>
  );
}
