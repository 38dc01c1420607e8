import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OfferItem } from '../../hooks/useAttemptOffers';
import { TOP_BORDER } from '../../theme/borders';
import { SPACING } from '../../theme/spacing';
import { formatDuration } from '../../utils/format';
import { formatRunDate } from '../../utils/formatDate';
import Button from '../common/Button';
import PixelText from '../common/PixelText';

const BUTTON_WIDTH = 104;

interface AttemptOfferRowProps {
  item: OfferItem;
  onAccept: () => Promise<void>;
}

export default function AttemptOfferRow({ item, onAccept }: AttemptOfferRowProps): ReactElement {
  const { t } = useTranslation();
  const time = formatDuration(item.offer.raceMs);
  const date = formatRunDate(item.run);
  const action = t(item.isAccepted ? 'routes.offers.counted' : 'routes.offers.count');
  const name = item.routeName;

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <PixelText variant="label" numberOfLines={1}>
          {name}
        </PixelText>
        <PixelText variant="title">{time}</PixelText>
        <PixelText variant="label" color="muted">
          {date}
        </PixelText>
      </View>
      <Button
        variant="secondary"
        label={action}
        accessibilityLabel={t('routes.offers.actionLabel', { action, time, date, name })}
        disabled={item.isAccepted}
        onPress={onAccept}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...TOP_BORDER,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    gap: SPACING.sm,
  },
  text: { flex: 1 },
  button: { width: BUTTON_WIDTH },
});
