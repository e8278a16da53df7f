import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme.js';
import AppText from './AppText.js';

export default function Section({ title, children, style, ...viewProps }) {
  return (
    <View style={[styles.section, style]} {...viewProps}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
