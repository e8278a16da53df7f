import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../common/theme.js';

/** The layout that ActivityCard shares with the cards that take its place in a list. */
export const cardStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  texts: { flex: 1, justifyContent: 'center', gap: 2, paddingRight: spacing.xs },
  // The button is a sibling of the row: a screen reader cannot reach a button inside a button.
  cornerButton: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
  besideCornerButton: { gap: 2, marginRight: MIN_TOUCH_SIZE - spacing.md },
});
