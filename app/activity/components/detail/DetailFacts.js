import { StyleSheet, View } from 'react-native';

import AppText from '../../../common/components/AppText.js';
import Card from '../../../common/components/Card.js';
import Icon from '../../../common/components/Icon.js';
import { categoryThemes, colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../common/theme.js';
import useFormatContext from '../../hooks/useFormatContext.js';
import { formatFullSchedule } from '../../utils/formatDates.js';

function Fact({ icon, color, headline, detail }) {
  if (!headline) return null;
  return (
    <View accessible style={styles.fact}>
      <Card style={styles.iconTile}>
        <Icon name={icon} size={22} color={color} />
      </Card>
      <View style={styles.texts}>
        <AppText variant="cardTitle">{headline}</AppText>
        {Boolean(detail) && detail !== headline && (
          <AppText selectable variant="small" color={colors.muted}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The dates, the address and the organiser. */
export default function DetailFacts({ activity }) {
  const context = useFormatContext();
  const { color } = categoryThemes[activity.category ?? 'other'];
  return (
    <View style={styles.facts}>
      <Fact icon="calendar-outline" color={color} {...formatFullSchedule(activity, context)} />
      <Fact
        icon="location-outline"
        color={color}
        headline={activity.town}
        detail={activity.addressText}
      />
      <Fact
        icon="people-outline"
        color={color}
        headline={activity.organiserName}
        detail={context.t('activity.detail.organiser')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.lg },
  fact: { flexDirection: 'row', gap: spacing.md },
  iconTile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
