import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BORDER } from '../../theme/borders';
import TextRow, { type TextRowProps } from './TextRow';

interface LinkRowProps extends Pick<TextRowProps, 'label' | 'subtitle' | 'icon'> {
  onPress: () => unknown;
}

/** A framed row with a chevron, which stands between the cards of a screen. */
export default function LinkRow(rowProps: LinkRowProps): ReactElement {
  return (
    <View style={BORDER}>
      <TextRow {...rowProps} />
    </View>
  );
}
