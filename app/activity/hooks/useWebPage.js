import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import useHardwareBack from '../../common/hooks/useHardwareBack.js';
import { showDeviceFailure } from '../utils/showDeviceFailure.js';
import { getDisplayHost, getNewWindowHandler, getUrlHandler } from '../utils/webViewPolicy.js';
import useOpenBrowser from './useOpenBrowser.js';

/** `url` follows the user's navigation. The WebView reloads when sourceUrl changes. */
function createPage(url) {
  return {
    sourceUrl: url,
    url,
    progress: 0.05,
    canGoBack: false,
    hasLoaded: false,
    hasFailed: false,
  };
}

/** Returns the state of the in-app browser, and the props that connect a WebView to it. */
export default function useWebPage(initialUrl) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openBrowser = useOpenBrowser();
  const webViewRef = useRef(null);
  const [page, setPage] = useState(() => createPage(initialUrl));
  const updatePage = (changes) => setPage((currentPage) => ({ ...currentPage, ...changes }));
  const handleFailure = () => updatePage({ hasFailed: true, progress: 1 });
  useHardwareBack(page.canGoBack && !page.hasFailed ? () => webViewRef.current.goBack() : null);

  function openExternally(url, handler) {
    if (handler === 'browser') openBrowser(url);
    if (handler === 'system') {
      Linking.openURL(url).catch((error) =>
        showDeviceFailure(t('activity.originalPage.linkFailed'), error),
      );
    }
  }

  function handleLoadRequest(request) {
    const handler = getUrlHandler(request);
    openExternally(request.url, handler);
    // The first page redirected to the browser, so this screen would stay blank.
    if (handler === 'browser' && !page.hasLoaded) navigation.goBack();
    return handler === 'webView';
  }

  function handleNavigation({ url, canGoBack }) {
    // A WebView reports about:blank before its first page.
    if (getDisplayHost(url)) updatePage({ url, canGoBack });
  }

  return {
    page,
    reloadPage: () => setPage(createPage(page.url)),
    openInBrowser: () => openBrowser(page.url),
    webViewProps: {
      ref: webViewRef,
      source: { uri: page.sourceUrl },
      // The library hands a URL outside this list to the system, without handleLoadRequest.
      originWhitelist: ['*'],
      mediaCapturePermissionGrantType: 'deny',
      allowsBackForwardNavigationGestures: true,
      onShouldStartLoadWithRequest: handleLoadRequest,
      // Otherwise Android gives a target="_blank" link to a detached WebView that has no policy.
      onOpenWindow: ({ nativeEvent: { targetUrl } }) =>
        openExternally(targetUrl, getNewWindowHandler(targetUrl)),
      onNavigationStateChange: handleNavigation,
      onLoadProgress: ({ nativeEvent }) => updatePage({ progress: nativeEvent.progress }),
      onLoad: () => updatePage({ hasLoaded: true }),
      onError: handleFailure,
      onRenderProcessGone: handleFailure,
      onContentProcessDidTerminate: handleFailure,
    },
  };
}
