import { getLocalisedText } from '@cercavila/functions/domain';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from '../../activity/components/cardStyles.js';
import useCardLayout from '../../activity/hooks/useCardLayout.js';
import useFormatContext from '../../activity/hooks/useFormatContext.js';
import { formatSchedule } from '../../activity/utils/formatDates.js';
import AppText from '../../common/components/AppText.js';
import Card from '../../common/components/Card.js';
import Icon from '../../common/components/Icon.js';
import IconButton from '../../common/components/IconButton.js';
import { colors, radii } from '../../common/theme.js';

/** A favourite that is no longer published. `activity` is its cached copy, or null. */
export default function WithdrawnCard({ activity, onRemoveFavourite, ...accessibilityProps }) {
  const context = useFormatContext();
  const { language, t } = context;
  const { thumbnailSize, titleLineCount } = useCardLayout();
  const title = activity ? getLocalisedText(activity, language).title : t('favourites.untitled');

  return (
    <Card>
      <View accessible style={cardStyles.row} {...accessibilityProps}>
        <View style={[styles.tile, { width: thumbnailSize, height: thumbnailSize }]}>
          <Icon name="calendar-clear-outline" size={32} color={colors.controlBorder} />
        </View>
        <View style={cardStyles.texts}>
          {activity && (
            <AppText variant="caption" color={colors.muted} style={styles.schedule}>
              {formatSchedule(activity, context)}
            </AppText>
          )}
          <AppText variant="cardTitle" color={colors.muted} numberOfLines={titleLineCount}>
            {title}
          </AppText>
          <AppText variant="label" color={colors.warningText} style={cardStyles.besideCornerButton}>
            {t('favourites.withdrawn')}
          </AppText>
        </View>
      </View>
      <IconButton
        icon="trash-outline"
        color={colors.muted}
        label={t('favourites.removeNamed', { title })}
        style={cardStyles.cornerButton}
        onPress={onRemoveFavourite}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
    alignItems: 'center',
    justifyContent: 'center',
  },
  schedule: { textDecorationLine: 'line-through' },
});
