import { useTranslation } from 'react-i18next';

import FormTextField from '../../common/components/FormTextField.js';

export default function DisplayNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t('auth.fields.displayName')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
