import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../theme.js';
import AppText from './AppText.js';
import Bunting from './Bunting.js';
import Icon from './Icon.js';

/** Fills a screen or list that has no content. `children` are the buttons for the next step. */
export default function EmptyState({ icon, tone = 'info', title, message, children }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={styles.container}>
      {tone === 'info' && <Bunting width={200} />}
      <View style={[styles.iconCircle, { backgroundColor }]}>
        <Icon name={icon} size={36} color={color} />
      </View>
      <AppText role="heading" variant="section" style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color={colors.muted} style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});
