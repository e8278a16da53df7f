import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import useOpenLegalPage from '../../common/hooks/useOpenLegalPage.js';
import { colors, spacing } from '../../common/theme.js';
import TextLink from './TextLink.js';

/** The link to the other mode, and the terms, which a provider's first sign-in also accepts. */
export default function AuthFooter({ mode, onModeChange }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <View style={styles.footer}>
      <View style={styles.row}>
        <AppText variant="small" color={colors.textBody}>
          {t(`auth.${mode}.switchPrompt`)}
        </AppText>
        <TextLink
          label={t(`auth.${mode}.switchAction`)}
          onPress={() => onModeChange(mode === 'signIn' ? 'signUp' : 'signIn')}
        />
      </View>
      <View>
        <AppText variant="caption" color={colors.muted} style={styles.notice}>
          {t('auth.legal.notice')}
        </AppText>
        <View style={[styles.row, styles.legalLinks]}>
          {['terms', 'privacy'].map((pageName) => (
            <TextLink
              key={pageName}
              role="link"
              variant="caption"
              label={t(`auth.legal.${pageName}`)}
              onPress={() => openLegalPage(pageName)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

// The negative margins offset the empty part of the links' touch targets.
const styles = StyleSheet.create({
  footer: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xl,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  notice: { fontWeight: '400', textAlign: 'center' },
  legalLinks: { columnGap: spacing.lg, marginTop: -spacing.md },
});
