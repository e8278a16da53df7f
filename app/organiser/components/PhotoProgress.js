import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import useAnnouncement from '../../common/hooks/useAnnouncement.js';
import { colors, radii, spacing } from '../../common/theme.js';

const STEPS = ['converting', 'uploading'];

/** Covers the photo with the running `step` and its position among the STEPS. */
export default function PhotoProgress({ step }) {
  const { t } = useTranslation();
  const label = t(`organiser.photo.steps.${step}`);
  useAnnouncement(label);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.overlay}>
      <View style={styles.panel}>
        <ActivityIndicator color={colors.text} />
        <AppText variant="label">{label}</AppText>
        <View style={styles.track}>
          {STEPS.map((name, index) => (
            <View
              key={name}
              style={[styles.segment, index <= STEPS.indexOf(step) && styles.active]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  panel: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    width: 56,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  active: { backgroundColor: colors.accentText },
});
