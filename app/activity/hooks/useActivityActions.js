import { getLocalisedText, joinParts } from '@cercavila/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';

import useServices from '../../common/hooks/useServices.js';
import { showToast } from '../../common/utils/showToast.js';
import { buildCalendarEvent } from '../utils/buildCalendarEvent.js';
import { buildMapsUrl } from '../utils/buildMapsUrl.js';
import { showDeviceFailure } from '../utils/showDeviceFailure.js';
import { canOpenInWebView } from '../utils/webViewPolicy.js';
import useFormatContext from './useFormatContext.js';
import useOpenBrowser from './useOpenBrowser.js';

/** Returns the actions that hand the activity to the share sheet, calendar, maps app or browser. */
export default function useActivityActions(activity) {
  const { apiBaseUrl, calendar, shareSheet } = useServices();
  const { language, today, t } = useFormatContext();
  const navigation = useNavigation();
  const openBrowser = useOpenBrowser();
  const url = `${apiBaseUrl}/activities/${activity.id}`;

  function shareActivity() {
    const { title } = getLocalisedText(activity, language);
    shareSheet
      .shareLink({ title, text: joinParts([title, activity.town]), url })
      .catch((error) => showDeviceFailure(t('activity.detail.shareFailed'), error));
  }

  async function addToCalendar() {
    const event = buildCalendarEvent(activity, { language, today, url });
    try {
      if (await calendar.openEventDialog(event)) return;
      showToast(t('activity.detail.calendarDenied'), {
        tone: 'warning',
        action: { label: t('common.openSettings'), onPress: () => Linking.openSettings() },
      });
    } catch (error) {
      showDeviceFailure(t('activity.detail.calendarFailed'), error);
    }
  }

  function openMapsApp() {
    Linking.openURL(buildMapsUrl(activity, Platform.OS)).catch((error) =>
      showDeviceFailure(t('activity.detail.mapsFailed'), error),
    );
  }

  async function openOriginalPage() {
    const { sourceUrl } = activity;
    if (await canOpenInWebView(sourceUrl)) navigation.navigate('OriginalPage', { url: sourceUrl });
    else await openBrowser(sourceUrl);
  }

  return { shareActivity, addToCalendar, openMapsApp, openOriginalPage };
}
