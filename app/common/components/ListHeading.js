import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** The heading of a group in a list. With onToggle it expands and collapses the group. */
export default function ListHeading({ title, isExpanded, onToggle }) {
  const text = (
    <AppText role={onToggle ? undefined : 'heading'} variant="section" style={styles.title}>
      {title}
    </AppText>
  );
  if (!onToggle) return <View style={styles.heading}>{text}</View>;
  return (
    <Touchable aria-expanded={isExpanded} style={styles.heading} onPress={onToggle}>
      {text}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
