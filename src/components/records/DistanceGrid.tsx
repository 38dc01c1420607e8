import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import FittedText from '../common/FittedText';
import PressableBase, { type PressAction } from '../common/PressableBase';
import RuledGrid from '../common/RuledGrid';

export interface DistanceCell extends PressAction {
  distance: string;
  time: string;
  accessibilityHint?: string;
  disabled?: boolean;
}

interface DistanceGridProps {
  cells: readonly DistanceCell[];
  columnCount: number;
  /** Which of a cell's two lines is the larger one. */
  emphasis: 'distance' | 'time';
}

const LARGE_TEXT = { variant: 'title', color: 'default' } as const;
const SMALL_TEXT = { variant: 'body', color: 'muted' } as const;

/** Pressable distances, each with a time below it. */
export default function DistanceGrid({
  cells,
  columnCount,
  emphasis,
}: DistanceGridProps): ReactElement {
  return (
    <RuledGrid columnCount={columnCount}>
      {cells.map((cell) => (
        <PressableBase
          key={cell.distance}
          accessibilityLabel={cell.accessibilityLabel}
          accessibilityHint={cell.accessibilityHint}
          disabled={cell.disabled}
          onPress={cell.onPress}
          style={styles.cell}
          pressedStyle={styles.pressed}
        >
          {(['distance', 'time'] as const).map((line) => (
            <FittedText
              key={line}
              {...(line === emphasis ? LARGE_TEXT : SMALL_TEXT)}
              align="center"
              minGlyphCount={Math.max(...cells.map((other) => other[line].length))}
            >
              {cell[line]}
            </FittedText>
          ))}
        </PressableBase>
      ))}
    </RuledGrid>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  pressed: { backgroundColor: COLORS.accentBackground },
});
