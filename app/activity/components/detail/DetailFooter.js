import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../common/components/Button.js';
import ScreenFooter from '../../../common/components/ScreenFooter.js';
import Touchable from '../../../common/components/Touchable.js';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../common/theme.js';
import useFavouriteToggle from '../../../favourites/hooks/useFavouriteToggle.js';
import { isPriceKnown } from '../../utils/formatPrice.js';
import PriceText from '../PriceText.js';

/** An unknown price links to the original page, where the user can check it. */
function Price({ activity, onOpenOriginalPage }) {
  const textProps = {
    activity,
    variant: isPriceKnown(activity) ? 'section' : 'label',
    maxFontSizeMultiplier: 1.3,
  };
  if (isPriceKnown(activity) || !onOpenOriginalPage) {
    return <PriceText {...textProps} style={styles.price} />;
  }
  return (
    <Touchable role="link" style={[styles.price, styles.link]} onPress={onOpenOriginalPage}>
      <PriceText {...textProps} color={colors.accentText} />
    </Touchable>
  );
}

/** The price and, for a published activity, the screen's main action. */
export default function DetailFooter({ activity, onOpenOriginalPage }) {
  const { t } = useTranslation();
  const { isFavourite, accessibleName, toggleFavourite } = useFavouriteToggle(activity);

  return (
    <ScreenFooter style={styles.footer}>
      <Price activity={activity} onOpenOriginalPage={onOpenOriginalPage} />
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
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  button: { minWidth: '50%' },
});
