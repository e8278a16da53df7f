import FormTextField from './FormTextField.js';

/** A FormTextField for a web address. Validate its value with typedUrlSchema. */
export default function FormUrlField(fieldProps) {
  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="url"
      placeholder="https://"
      {...fieldProps}
    />
  );
}
