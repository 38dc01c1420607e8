import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../common/Card';
import PixelText from '../common/PixelText';

interface HintCardProps {
  sprite: ReactElement;
  hint: string;
  detail?: string;
}

/** Explains a kind of run, and fills the rest of the screen. */
export default function HintCard({ sprite, hint, detail }: HintCardProps): ReactElement {
  return (
    <Card variant="accent" style={styles.card}>
      {sprite}
      <PixelText align="center">{hint}</PixelText>
      {detail !== undefined && (
        <PixelText variant="label" align="center">
          {detail}
        </PixelText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
