import { LIMITS } from '@cercavila/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormTextField from '../../common/components/FormTextField.js';
import IconButton from '../../common/components/IconButton.js';
import { colors } from '../../common/theme.js';

export default function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const { min, max } = LIMITS.passwordLength;

  return (
    <FormTextField
      name="password"
      label={t('auth.fields.password')}
      hint={isNew ? t('auth.fields.passwordHint', { min }) : undefined}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      passwordRules={isNew ? `minlength: ${min}; maxlength: ${max};` : undefined}
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.fields.hidePassword' : 'auth.fields.showPassword')}
          color={colors.muted}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
