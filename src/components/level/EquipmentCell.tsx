import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useProfile';
import { useProfileStore } from '../../hooks/useStores';
import { SPACING } from '../../theme/spacing';
import type { EquipmentItem } from '../../types/profile';
import Button from '../common/Button';
import FittedText from '../common/FittedText';
import EquipmentSprite from '../sprites/EquipmentSprite';

interface EquipmentCellProps {
  item: EquipmentItem;
}

export default function EquipmentCell({ item }: EquipmentCellProps): ReactElement {
  const { t } = useTranslation();
  const [equippedItemId, setEquippedItemId] = useSetting('equippedItemId');
  const isLocked = useProfileStore((state) => state.profile.highestLevel < item.unlockLevel);
  const isEquipped = equippedItemId === item.id;
  const values = { item: t(`level.items.${item.id}`), level: item.unlockLevel };
  const action = isEquipped ? 'unequip' : 'equip';

  return (
    <View style={styles.cell}>
      <View style={styles.sprite}>
        <EquipmentSprite equipmentId={item.id} size="md" locked={isLocked} />
      </View>
      <FittedText variant="body" align="center">
        {values.item}
      </FittedText>
      <Button
        variant={isEquipped ? 'secondary' : 'primary'}
        disabled={isLocked}
        icon={isLocked ? 'lock' : undefined}
        label={isLocked ? t('level.level', values) : t(`level.${action}`)}
        accessibilityLabel={
          isLocked ? t('level.lockedItem', values) : t(`level.${action}Item`, values)
        }
        onPress={() => setEquippedItemId(isEquipped ? null : item.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { gap: SPACING.sm, padding: SPACING.sm },
  sprite: { alignItems: 'center' },
});
