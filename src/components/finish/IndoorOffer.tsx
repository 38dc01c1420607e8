import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TREADMILL_GRID } from '../../sprites/treadmill';
import { SPRITE_SIZES } from '../../theme/spacing';
import Button from '../common/Button';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import PixelText from '../common/PixelText';
import Sprite from '../sprites/Sprite';
import IndoorRunDialog from './IndoorRunDialog';

interface IndoorOfferProps {
  elapsedMs: number;
}

/** Replaces the map of a finished run that has no GPS distance. */
export default function IndoorOffer({ elapsedMs }: IndoorOfferProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'finish.indoor' });
  const [isEntering, setIsEntering] = useState(false);
  return (
    <Card variant="accent">
      <View style={styles.sprite}>
        <Sprite grid={TREADMILL_GRID} size={SPRITE_SIZES.lg} />
      </View>
      <FittedText role="heading" align="center">
        {t('headline')}
      </FittedText>
      <PixelText variant="label" align="center">
        {t('offer')}
      </PixelText>
      <Button
        label={t('action')}
        accessibilityLabel={t('action')}
        onPress={() => setIsEntering(true)}
      />
      {isEntering && <IndoorRunDialog elapsedMs={elapsedMs} onClose={() => setIsEntering(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  sprite: { alignItems: 'center' },
});
