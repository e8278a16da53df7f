import { Controller } from 'react-hook-form';

import TextField from './TextField.js';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export default function FormTextField({ control, name, ...textFieldProps }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          errorKey={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...textFieldProps}
        />
      )}
    />
  );
}
