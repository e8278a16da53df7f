import { StyleSheet, Switch, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../theme.js';
import AppText from './AppText.js';

export default function SwitchRow({ label, value, onValueChange }) {
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        style={styles.label}
        onPress={() => onValueChange(!value)}
        suppressHighlighting
      >
        {label}
      </AppText>
      <Switch
        accessible
        accessibilityLabel={label}
        ios_backgroundColor={colors.controlBorder}
        thumbColor={colors.text}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        value={value}
        onValueChange={onValueChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1, paddingVertical: spacing.md },
});
