import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Linking } from 'react-native';

import { showDeviceFailure } from '../utils/showDeviceFailure.js';
import { getDisplayHost, getUrlHandler } from '../utils/webViewPolicy.js';
import useOpenBrowser from './useOpenBrowser.js';

const INITIAL_STATE = { progress: 0.05, canGoBack: false, hasFailed: false };

/** Returns the state of the in-app browser, and the props that connect a WebView to it. */
export default function useWebPage(initialUrl) {
  const { t } = useTranslation();
  const openBrowser = useOpenBrowser();
  const webViewRef = useRef(null);
  const [page, setPage] = useState({ ...INITIAL_STATE, url: initialUrl });
  const updatePage = (changes) => setPage((currentPage) => ({ ...currentPage, ...changes }));
  const handleFailure = () => updatePage({ hasFailed: true, progress: 1 });

  useEffect(() => {
    if (!page.canGoBack || page.hasFailed) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [page.canGoBack, page.hasFailed]);

  function handleLoadRequest(request) {
    const handler = getUrlHandler(request);
    if (handler === 'browser') openBrowser(request.url);
    if (handler === 'system') {
      Linking.openURL(request.url).catch((error) =>
        showDeviceFailure(t('activity.originalPage.linkFailed'), error),
      );
    }
    return handler === 'webView';
  }

  function handleNavigation({ url, canGoBack }) {
    // A WebView reports about:blank before its first page.
    if (getDisplayHost(url)) updatePage({ url, canGoBack });
  }

  return {
    page,
    reloadPage: () => setPage({ ...INITIAL_STATE, url: initialUrl }),
    openInBrowser: () => openBrowser(page.url),
    webViewProps: {
      ref: webViewRef,
      source: { uri: initialUrl },
      // The library hands a URL outside this list to the system, without handleLoadRequest.
      originWhitelist: ['*'],
      mediaCapturePermissionGrantType: 'deny',
      allowsBackForwardNavigationGestures: true,
      onShouldStartLoadWithRequest: handleLoadRequest,
      onNavigationStateChange: handleNavigation,
      onLoadProgress: ({ nativeEvent }) => updatePage({ progress: nativeEvent.progress }),
      onError: handleFailure,
      onRenderProcessGone: handleFailure,
      onContentProcessDidTerminate: handleFailure,
    },
  };
}
