import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../common/components/Button.js';
import FormTextField from '../../common/components/FormTextField.js';
import { spacing } from '../../common/theme.js';
import DisplayNameField from './DisplayNameField.js';
import FailureBanner from './FailureBanner.js';
import PasswordField from './PasswordField.js';
import TextLink from './TextLink.js';

/** The fields and the submit button of `mode`: signIn, signUp or reset. */
export default function EmailForm({
  mode,
  form,
  pendingMethod,
  failure,
  onSubmit,
  onForgotPassword,
}) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const submitKeyProps = { returnKeyType: 'go', onSubmitEditing: () => onSubmit() };
  const getNextKeyProps = (nextField) => ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  });

  return (
    <View style={styles.form}>
      {mode === 'signUp' && <DisplayNameField control={control} {...getNextKeyProps('email')} />}
      <FormTextField
        control={control}
        name="email"
        label={t('auth.fields.email')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        // The iOS keychain pairs a password with the field of this type.
        textContentType="username"
        {...(mode === 'reset' ? submitKeyProps : getNextKeyProps('password'))}
      />
      {mode !== 'reset' && (
        <PasswordField control={control} isNew={mode === 'signUp'} {...submitKeyProps} />
      )}
      {mode === 'signIn' && (
        <TextLink
          label={t('auth.signIn.forgotPassword')}
          style={styles.forgotPassword}
          onPress={onForgotPassword}
        />
      )}
      {failure?.method === 'email' && <FailureBanner failure={failure} onRetry={onSubmit} />}
      <Button
        label={t(`auth.${mode}.submit`)}
        isLoading={pendingMethod === 'email'}
        disabled={Boolean(pendingMethod)}
        onPress={() => onSubmit()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  // The link's touch target takes the place of the gaps around it.
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
