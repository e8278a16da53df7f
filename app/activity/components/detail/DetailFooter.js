import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../common/components/Button.js';
import ScreenFooter from '../../../common/components/ScreenFooter.js';
import { colors, spacing } from '../../../common/theme.js';
import useFavouriteToggle from '../../../favourites/hooks/useFavouriteToggle.js';
import PriceText from '../PriceText.js';

/** The price and, for a published activity, the screen's main action. */
export default function DetailFooter({ activity }) {
  const { t } = useTranslation();
  const { isFavourite, accessibleName, toggleFavourite } = useFavouriteToggle(activity);
  const isPriceKnown = activity.isFree || activity.priceEur !== null;

  return (
    <ScreenFooter style={styles.footer}>
      <PriceText
        activity={activity}
        variant={isPriceKnown ? 'section' : 'label'}
        maxFontSizeMultiplier={1.3}
        style={styles.price}
      />
      {activity.status === 'published' && (
        <Button
          aria-label={accessibleName}
          label={t(isFavourite ? 'favourites.saved' : 'common.save')}
          icon={isFavourite ? 'heart' : 'heart-outline'}
          iconColor={isFavourite ? colors.pin : colors.text}
          variant={isFavourite ? 'secondary' : 'primary'}
          style={styles.button}
          onPress={toggleFavourite}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  price: { flex: 1 },
  button: { minWidth: '50%' },
});
