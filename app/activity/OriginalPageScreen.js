import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/components/AppText.js';
import Button from '../common/components/Button.js';
import EmptyState from '../common/components/EmptyState.js';
import IconButton from '../common/components/IconButton.js';
import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import useBottomInset from '../common/hooks/useBottomInset.js';
import useIsOnline from '../common/hooks/useIsOnline.js';
import useServices from '../common/hooks/useServices.js';
import { colors, spacing } from '../common/theme.js';
import useWebPage from './hooks/useWebPage.js';
import { getDisplayHost } from './utils/webViewPolicy.js';

/** The in-app browser. Route params: `{ url }`. */
export default function OriginalPageScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { WebView } = useServices();
  const isOnline = useIsOnline();
  const marginBottom = useBottomInset();
  const { page, webViewProps, reloadPage, openInBrowser } = useWebPage(route.params.url);
  const percent = Math.round(page.progress * 100);
  const browserLabel = t('activity.originalPage.openInBrowser');

  return (
    <Screen>
      <View style={styles.toolbar}>
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        <AppText
          role="heading"
          variant="cardTitle"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.host}
        >
          {getDisplayHost(page.url)}
        </AppText>
        <IconButton icon="open-outline" label={browserLabel} onPress={openInBrowser} />
      </View>
      <View style={styles.track}>
        {percent < 100 && (
          <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.progress, { width: `${percent}%` }]}
          />
        )}
      </View>
      {page.hasFailed ? (
        <ScreenScrollView>
          <EmptyState
            icon="globe-outline"
            tone="warning"
            title={t('activity.originalPage.failedTitle')}
            message={t(isOnline ? 'activity.originalPage.failedMessage' : 'errors.network')}
          >
            <Button label={t('common.retry')} icon="refresh" onPress={reloadPage} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <WebView {...webViewProps} containerStyle={{ marginBottom }} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  host: { flex: 1, textAlign: 'center' },
  track: { height: 3, backgroundColor: colors.border },
  progress: { height: '100%', backgroundColor: colors.accent },
});
