import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import useOpenLegalPage from '../../common/hooks/useOpenLegalPage.js';
import LinkRow from './LinkRow.js';
import TextLink from './TextLink.js';

/** The link to the other mode, and the terms: a provider's button creates an account in either. */
export default function AuthFooter({ mode, onModeChange }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <View>
      <LinkRow text={t(`auth.${mode}.switchPrompt`)}>
        <TextLink
          label={t(`auth.${mode}.switchAction`)}
          onPress={() => onModeChange(mode === 'signIn' ? 'signUp' : 'signIn')}
        />
      </LinkRow>
      <LinkRow text={t('auth.legal.notice')}>
        {['terms', 'privacy'].map((pageName) => (
          <TextLink
            key={pageName}
            role="link"
            label={t(`auth.legal.${pageName}`)}
            onPress={() => openLegalPage(pageName)}
          />
        ))}
      </LinkRow>
    </View>
  );
}
