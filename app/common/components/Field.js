import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAnnouncement from '../hooks/useAnnouncement.js';
import { getValidationMessage } from '../i18n/errorMessages.js';
import { colors, spacing } from '../theme.js';
import AppText from './AppText.js';

/** Puts a label above a form control, and its hint or the message of `errorKey` below it. */
export default function Field({ label, hint, errorKey, style, children, ...viewProps }) {
  const { t } = useTranslation();
  const errorMessage = errorKey && getValidationMessage(t, errorKey);
  useAnnouncement(errorMessage);

  return (
    <View style={[styles.field, style]} {...viewProps}>
      {label && (
        <AppText variant="label" color={colors.textBody}>
          {label}
        </AppText>
      )}
      {children}
      {errorKey && (
        <AppText role="alert" variant="small" color={colors.dangerText}>
          {errorMessage}
        </AppText>
      )}
      {hint && !errorKey && (
        <AppText variant="small" color={colors.muted}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
