import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { BORDER_WIDTH } from '../../theme/spacing';

interface RuledGridProps {
  columnCount: number;
  /** Each cell needs a key. The cells of an incomplete last row share its whole width. */
  children: readonly ReactElement[];
}

export default function RuledGrid({ columnCount, children }: RuledGridProps): ReactElement {
  const rows = Array.from({ length: Math.ceil(children.length / columnCount) }, (_, rowIndex) =>
    children.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((cell) => (
            <View key={cell.key} style={styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { ...BORDER, gap: BORDER_WIDTH, backgroundColor: COLORS.border },
  row: { flexDirection: 'row', gap: BORDER_WIDTH },
  cell: { flex: 1, backgroundColor: COLORS.background },
});
