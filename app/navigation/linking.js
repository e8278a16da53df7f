import { APP_SCHEME } from '@cercavila/functions/domain';
import { Linking } from 'react-native';

/** `cercavila://activities/<id>` opens the detail over the current screen, which keeps its state. */
export const linking = {
  prefixes: [`${APP_SCHEME}://`],
  // The library's default drops the URL after 150 ms, which a cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  config: { initialRouteName: 'Tabs', screens: { ActivityDetail: 'activities/:id' } },
};
