import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import useServices from '../../common/hooks/useServices.js';
import { colors, spacing } from '../../common/theme.js';
import FailureBanner from './FailureBanner.js';
import NativeAppleButton from './NativeAppleButton.js';
import ProviderButton from './ProviderButton.js';

const PROVIDER_NAMES = ['apple', 'google'];

/** The identity providers' buttons and failure, and the divider above the e-mail form. */
export default function ProviderButtons({ pendingMethod, failure, onPress }) {
  const { t } = useTranslation();
  const { identityProviders } = useServices();

  return (
    <View style={styles.container}>
      {PROVIDER_NAMES.includes(failure?.method) && (
        <FailureBanner failure={failure} onRetry={() => onPress(failure.method)} />
      )}
      {PROVIDER_NAMES.map((name) =>
        identityProviders[name].hasNativeButton && !pendingMethod ? (
          <NativeAppleButton key={name} onPress={() => onPress(name)} />
        ) : (
          <ProviderButton
            key={name}
            providerName={name}
            isLoading={pendingMethod === name}
            disabled={Boolean(pendingMethod)}
            onPress={() => onPress(name)}
          />
        ),
      )}
      <View style={styles.divider}>
        <View style={styles.rule} />
        <AppText variant="small" color={colors.muted}>
          {t('auth.orWithEmail')}
        </AppText>
        <View style={styles.rule} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.surfaceRaised },
});
