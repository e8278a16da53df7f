import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import { colors, spacing } from '../../common/theme.js';

/** A centred line of `text` followed by TextLinks, which wraps when it does not fit. */
export default function LinkRow({ text, children }) {
  return (
    <View style={styles.row}>
      <AppText variant="small" color={colors.muted} style={styles.text}>
        {text}
      </AppText>
      <View style={[styles.row, styles.links]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  text: { textAlign: 'center' },
  links: { maxWidth: '100%', columnGap: spacing.xl },
});
