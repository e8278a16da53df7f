import { useController } from 'react-hook-form';

import Field from '../../common/components/Field.js';
import RadioChips from '../../common/components/RadioChips.js';

/** Labelled RadioChips bound to the field `name` of a react-hook-form `control`. */
export default function FormRadioChips({ control, name, label, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} errorKey={fieldState.error?.message}>
      <RadioChips label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
