import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPRITE_SIZES } from '../../theme/spacing';
import FittedText from '../common/FittedText';

interface StripLaneProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  /** The sprite. */
  children: ReactNode;
}

/** A sprite at its course progress, with a label in the half that the sprite is not in. */
export default function StripLane({ progress, label, children }: StripLaneProps): ReactElement {
  const labelSide = progress < 0.5 ? 'right' : 'left';
  return (
    <View style={styles.lane}>
      <View style={{ flexGrow: progress }} />
      {children}
      <View style={{ flexGrow: 1 - progress }} />
      <FittedText
        variant="label"
        color="muted"
        align={labelSide}
        style={[styles.label, styles[labelSide]]}
      >
        {label}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row', height: SPRITE_SIZES.sm },
  label: { position: 'absolute', top: 0, bottom: 0, width: '44%' },
  left: { left: 0 },
  right: { right: 0 },
});
