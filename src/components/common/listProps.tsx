import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  separator: { height: SPACING.md },
});

/** A virtualized list leaves `gap` out of its item measurements, so spacing is a separator. */
function ListSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** Gives a FlatList or SectionList in a Screen the same spacing as scrollable content. */
export const LIST_PROPS = {
  contentContainerStyle: styles.content,
  ItemSeparatorComponent: ListSeparator,
};
