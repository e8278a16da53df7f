import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../common/components/AppText.js';
import Icon from '../../../common/components/Icon.js';
import { categoryThemes, colors, radii, spacing } from '../../../common/theme.js';

const SETTING_ICONS = { outdoor: 'sunny', indoor: 'home' };

function Tag({ icon, label, color }) {
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </View>
  );
}

/** The title, with the category and the setting where they are known. */
export default function DetailHeading({ title, category, setting }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <AppText selectable role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <View style={styles.tags}>
        {category && (
          <Tag {...categoryThemes[category]} label={t(`common.categories.${category}`)} />
        )}
        {setting && (
          <Tag
            icon={SETTING_ICONS[setting]}
            color={colors.textBody}
            label={t(`common.settings.${setting}`)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
