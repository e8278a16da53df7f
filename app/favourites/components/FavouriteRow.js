import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import ActivityCard from '../../activity/components/ActivityCard.js';
import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import useServices from '../../common/hooks/useServices.js';
import { colors, radii, spacing } from '../../common/theme.js';
import { showToast } from '../../common/utils/showToast.js';
import WithdrawnCard from './WithdrawnCard.js';

const SWIPE_THRESHOLD = 110;

/** A card that a swipe, its heart or a screen-reader action removes, with Undo. */
function FavouriteRow({ entry: { id, activity, isWithdrawn } }) {
  const { t } = useTranslation();
  const { favourites } = useServices();
  const [isSwiping, setIsSwiping] = useState(false);
  const [swipeCount, setSwipeCount] = useState(0);
  const CardComponent = isWithdrawn ? WithdrawnCard : ActivityCard;

  function handleRemove() {
    favourites.remove(id);
    const undoAction = { label: t('common.undo'), onPress: () => favourites.add(activity) };
    // The server refuses to add an activity that is not published.
    showToast(t('favourites.removed'), { tone: 'info', action: isWithdrawn ? null : undoAction });
  }

  // FlashList reuses this row for another entry, so it gets a new Swipeable. The library's reset()
  // leaves the action visible and a tap gesture enabled, which competes with the card's press.
  function handleSwipeOpen() {
    handleRemove();
    setIsSwiping(false);
    setSwipeCount((count) => count + 1);
  }

  const renderRemoveAction = () => (
    <View aria-hidden style={styles.removeAction}>
      <Icon name="heart-dislike" size={22} />
      <AppText variant="label">{t('favourites.remove')}</AppText>
    </View>
  );

  return (
    <Swipeable
      key={swipeCount}
      containerStyle={styles.row}
      overshootRight={false}
      rightThreshold={SWIPE_THRESHOLD}
      renderRightActions={renderRemoveAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleSwipeOpen}
    >
      <CardComponent
        activity={activity}
        disabled={isSwiping}
        accessibilityActions={[{ name: 'remove', label: t('favourites.remove') }]}
        onAccessibilityAction={handleRemove}
        onRemoveFavourite={handleRemove}
      />
    </Swipeable>
  );
}

export default memo(FavouriteRow);

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm, borderRadius: radii.card },
  removeAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.dangerFill,
  },
});
