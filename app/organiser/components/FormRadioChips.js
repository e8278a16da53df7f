import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import Field from '../../common/components/Field.js';
import RadioChips from '../../common/components/RadioChips.js';
import { spacing } from '../../common/theme.js';

/** Labelled RadioChips bound to the field `name` of a react-hook-form `control`. */
export default function FormRadioChips({ control, name, label, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      {/* The error goes above the chips, which can be taller than the screen with large text. */}
      <Field label={label} errorKey={fieldState.error?.message} />
      <RadioChips label={label} options={options} value={field.value} onChange={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
