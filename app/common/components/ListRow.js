import { StyleSheet, View } from 'react-native';

import { colors, CONTROL_HEIGHT, spacing } from '../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A row of a ListGroup. With onPress it is a button that ends in `trailingIcon`. */
export default function ListRow({
  icon,
  label,
  detail,
  color,
  trailingIcon = 'chevron-forward',
  children,
  ...touchableProps
}) {
  const isPressable = Boolean(touchableProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={styles.row} {...touchableProps}>
      {icon && <Icon name={icon} size={22} color={color ?? colors.muted} />}
      <View style={styles.texts}>
        <AppText color={color}>{label}</AppText>
        {Boolean(detail) && (
          <AppText variant="small" color={colors.muted}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
      {isPressable && trailingIcon && <Icon name={trailingIcon} size={18} color={colors.muted} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
