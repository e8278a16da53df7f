import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActivityThumbnail from '../../activity/components/ActivityThumbnail.js';
import AppText from '../../common/components/AppText.js';
import Card from '../../common/components/Card.js';
import Icon from '../../common/components/Icon.js';
import Touchable from '../../common/components/Touchable.js';
import { colors, radii, spacing } from '../../common/theme.js';
import useIsNarrow from '../../common/hooks/useIsNarrow.js';

const THUMBNAIL_SIZE = 34;
const THUMBNAIL_OVERLAP = 14;

/** The heading of a collapsible Ongoing section, with thumbnails of previewActivities. */
export default function OngoingToggle({ title, previewActivities, isExpanded, onToggle }) {
  const { t } = useTranslation();
  const shownActivities = useIsNarrow() ? previewActivities.slice(0, 1) : previewActivities;

  return (
    <Card style={[styles.card, isExpanded && styles.expandedCard]}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        style={styles.row}
        onPress={onToggle}
      >
        <View style={styles.thumbnails}>
          {shownActivities.map((activity) => (
            <View key={activity.id} style={styles.thumbnail}>
              <ActivityThumbnail activity={activity} size={THUMBNAIL_SIZE} />
            </View>
          ))}
        </View>
        <View style={styles.texts}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="caption" color={colors.muted}>
            {t('explore.ongoingDetail')}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.muted} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs },
  expandedCard: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  thumbnails: { flexDirection: 'row', paddingRight: THUMBNAIL_OVERLAP },
  thumbnail: {
    overflow: 'hidden',
    marginRight: -THUMBNAIL_OVERLAP,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  texts: { flex: 1 },
});
