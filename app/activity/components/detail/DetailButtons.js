import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../common/components/Button.js';
import { spacing } from '../../../common/theme.js';

/** Shows a button for each handler that is not null. */
export default function DetailButtons({ onAddToCalendar, onOpenOriginalPage }) {
  const { t } = useTranslation();
  const buttons = [
    {
      icon: 'calendar-outline',
      label: t('activity.detail.addToCalendar'),
      onPress: onAddToCalendar,
    },
    {
      icon: 'globe-outline',
      label: t('activity.detail.originalPage'),
      onPress: onOpenOriginalPage,
    },
  ].filter(({ onPress }) => onPress);
  if (buttons.length === 0) return null;

  return (
    <View style={styles.buttons}>
      {buttons.map((buttonProps) => (
        <Button key={buttonProps.icon} variant="secondary" style={styles.button} {...buttonProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
