import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import Touchable from '../../common/components/Touchable.js';
import { CONTROL_HEIGHT, radii, spacing } from '../../common/theme.js';
import GoogleLogo from './GoogleLogo.js';

// Both brands prescribe a white button on a dark ground, and the colour of its title.
const BRAND_FILL = '#FFFFFF';
const BRANDS = {
  apple: { color: '#000000', logo: <Icon name="logo-apple" size={22} color="#000000" /> },
  google: { color: '#1F1F1F', logo: <GoogleLogo size={20} /> },
};

export default function ProviderButton({ providerName, isLoading, disabled, onPress }) {
  const { t } = useTranslation();
  const { color, logo } = BRANDS[providerName];
  const label = t('auth.continueWith', { provider: t(`auth.providers.${providerName}`) });
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      style={[styles.button, isLoading && styles.loading]}
      onPress={onPress}
    >
      {isLoading ? <ActivityIndicator color={color} /> : logo}
      <AppText variant="section" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: BRAND_FILL,
  },
  loading: { opacity: 1 },
  label: { flexShrink: 1, fontWeight: '500', textAlign: 'center' },
});
