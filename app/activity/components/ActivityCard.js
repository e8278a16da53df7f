import { formatKilometres, getLocalisedText, joinParts } from '@cercavila/functions/domain';
import { memo } from 'react';
import { View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Card from '../../common/components/Card.js';
import Touchable from '../../common/components/Touchable.js';
import { categoryThemes, colors } from '../../common/theme.js';
import FavouriteIconButton from '../../favourites/components/FavouriteIconButton.js';
import useCardLayout from '../hooks/useCardLayout.js';
import useFormatContext from '../hooks/useFormatContext.js';
import useOpenActivity from '../hooks/useOpenActivity.js';
import { formatSchedule } from '../utils/formatDates.js';
import { formatPrice, isPriceKnown } from '../utils/formatPrice.js';
import ActivityThumbnail from './ActivityThumbnail.js';
import { cardStyles } from './cardStyles.js';
import PriceText from './PriceText.js';

/**
 * A published activity as a row of a list.
 * @param {object} props
 * @param {string} [props.rangeStartDay] The first searched day. See formatSchedule.
 * @param {Function} [props.onPress] Receives the activity, and replaces opening its detail.
 * @param {Function} [props.onRemoveFavourite] Replaces what pressing a filled heart does.
 * Other props, such as accessibilityActions, go to the row's button.
 */
function ActivityCard({ activity, rangeStartDay, onPress, onRemoveFavourite, ...touchableProps }) {
  const context = useFormatContext();
  const { thumbnailSize, titleLineCount } = useCardLayout();
  const openActivity = useOpenActivity();

  const { title } = getLocalisedText(activity, context.language);
  const schedule = formatSchedule(activity, { ...context, rangeStartDay });
  const location = joinParts([
    activity.town,
    activity.distanceKm !== undefined && formatKilometres(activity.distanceKm, context.language),
  ]);

  return (
    <Card>
      <Touchable
        aria-label={joinParts([title, schedule, location, formatPrice(activity, context)], ', ')}
        accessibilityHint={context.t('activity.openHint')}
        style={cardStyles.row}
        onPress={() => (onPress ?? openActivity)(activity)}
        {...touchableProps}
      >
        <ActivityThumbnail activity={activity} size={thumbnailSize} />
        <View style={cardStyles.texts}>
          <AppText variant="caption" color={categoryThemes[activity.category].color}>
            {schedule}
          </AppText>
          <AppText variant="cardTitle" numberOfLines={titleLineCount}>
            {title}
          </AppText>
          <View style={cardStyles.besideCornerButton}>
            <AppText variant="small" color={colors.muted} numberOfLines={2}>
              {location}
            </AppText>
            <PriceText activity={activity} variant={isPriceKnown(activity) ? 'label' : 'small'} />
          </View>
        </View>
      </Touchable>
      <FavouriteIconButton
        activity={activity}
        style={cardStyles.cornerButton}
        onRemove={onRemoveFavourite}
      />
    </Card>
  );
}

export default memo(ActivityCard);
