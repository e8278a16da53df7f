import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme.js';
import Chip from './Chip.js';

/** A single choice among `options`, each `{ value, label, icon?, iconColor? }`. */
export default function RadioChips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={optionValue}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
