import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import type { EquipmentId } from '../../types/profile';
import HareSprite from '../sprites/HareSprite';
import Celebration from './Celebration';

interface LevelUpSceneProps {
  /** An item to preview instead of the equipped one. */
  equipmentId?: EquipmentId;
}

export default function LevelUpScene({ equipmentId }: LevelUpSceneProps): ReactElement {
  return (
    <View style={styles.scene}>
      <Celebration size="xl" playCount={1}>
        <HareSprite size="xl" pose="victory" equipmentId={equipmentId} />
      </Celebration>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', paddingTop: SPACING.lg },
});
