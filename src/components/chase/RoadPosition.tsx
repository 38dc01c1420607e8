import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useStepTransition } from '../../hooks/useStepAnimation';
import { ROAD_HEIGHT } from './chaseLayout';

/** Just under the usual interval between fixes. */
const TRANSITION_DURATION_MS = 800;

interface RoadPositionProps {
  /** The left edge of children, in sprite pixels. */
  column: number;
  pixelSize: number;
  children: ReactNode;
}

/** Stands children on the road, and moves them to each new column. */
export default function RoadPosition({
  column,
  pixelSize,
  children,
}: RoadPositionProps): ReactElement {
  const animatedColumn = useStepTransition(column, TRANSITION_DURATION_MS);
  const position = useMemo(
    () => ({
      bottom: ROAD_HEIGHT * pixelSize,
      transform: [{ translateX: Animated.multiply(animatedColumn, pixelSize) }],
    }),
    [animatedColumn, pixelSize],
  );
  return <Animated.View style={[styles.position, position]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: 0 },
});
