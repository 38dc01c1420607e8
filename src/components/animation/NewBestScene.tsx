import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import GhostSprite from '../sprites/GhostSprite';
import HareSprite from '../sprites/HareSprite';
import Celebration from './Celebration';

/** The hare celebrates in front of the ghost that it has beaten. */
export default function NewBestScene(): ReactElement {
  return (
    <View style={styles.scene}>
      <GhostSprite size="md" />
      <Celebration size="xl" playCount={1}>
        <HareSprite size="xl" pose="victory" />
      </Celebration>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingTop: SPACING.lg,
    gap: SPACING.xl,
  },
});
