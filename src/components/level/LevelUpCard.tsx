import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeLevel, listUnlockedItems } from '../../engine/history/levels';
import { useSetting } from '../../hooks/useProfile';
import { useLibraryStore, useProfileStore } from '../../hooks/useStores';
import LevelUpScene from '../animation/LevelUpScene';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import PixelText from '../common/PixelText';

/**
 * Shown from a level-up until the runner dismisses it, or a deletion or trim takes the level away.
 * The hare previews the newest item.
 */
export default function LevelUpCard(): ReactElement | null {
  const { t } = useTranslation();
  const levelUp = useProfileStore((state) => state.levelUp);
  const level = useLibraryStore((state) => computeLevel(state.lifetimeM));
  const dismissLevelUp = useProfileStore((state) => state.dismissLevelUp);
  const [, setEquippedItemId] = useSetting('equippedItemId');
  if (!levelUp || level <= levelUp.previousLevel) return null;

  const items = listUnlockedItems(levelUp.previousLevel, level);
  const newestItemId = items.at(-1)?.id;

  return (
    <Card variant="accent">
      <LevelUpScene equipmentId={newestItemId} />
      <FittedText role="heading" variant="headline" align="center">
        {t('level.levelUp')}
      </FittedText>
      <FittedText align="center">{t('level.level', { level })}</FittedText>
      {items.map(({ id }) => (
        <PixelText key={id} align="center">
          {t('level.itemUnlocked', { item: t(`level.items.${id}`) })}
        </PixelText>
      ))}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('level.dismiss')}
          accessibilityLabel={t('level.dismiss')}
          onPress={dismissLevelUp}
        />
        {newestItemId && (
          <Button
            label={t('level.equip')}
            accessibilityLabel={t('level.equipItem', { item: t(`level.items.${newestItemId}`) })}
            onPress={() => setEquippedItemId(newestItemId).then(dismissLevelUp)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
