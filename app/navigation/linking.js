import { APP_SCHEME } from '@cercavila/functions/domain';

/** `cercavila://activities/<id>` opens the detail, with Explore beneath it. */
export const linking = {
  prefixes: [`${APP_SCHEME}://`],
  config: {
    screens: {
      Tabs: {
        screens: {
          ExploreTab: {
            initialRouteName: 'Explore',
            screens: { ActivityDetail: 'activities/:id' },
          },
        },
      },
    },
  },
};
