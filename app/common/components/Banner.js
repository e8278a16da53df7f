import { StyleSheet, View } from 'react-native';

import useAnnouncement from '../hooks/useAnnouncement.js';
import { colors, MIN_TOUCH_SIZE, radii, spacing, tones } from '../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const TONE_ICONS = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** An inline message, with an optional `action` of `{ label, onPress }`. */
export default function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  style,
}) {
  const { color, backgroundColor } = tones[tone];
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} color={color} style={styles.icon} />
      <View style={styles.content}>
        <View accessible role="alert" style={styles.texts}>
          {title && <AppText variant="label">{title}</AppText>}
          {message && (
            <AppText variant="small" color={colors.textBody}>
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <AppText variant="label" color={color}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  icon: { marginTop: 11 },
  // The action wraps below the message when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: spacing.md },
  action: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
