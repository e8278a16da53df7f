import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AboutScreen from '../account/AboutScreen.js';
import AccountScreen from '../account/AccountScreen.js';
import HiddenOrganisersScreen from '../activity/HiddenOrganisersScreen.js';
import Icon from '../common/components/Icon.js';
import { colors, TAB_LABEL_STYLE } from '../common/theme.js';
import ExploreScreen from '../explore/ExploreScreen.js';
import FavouritesScreen from '../favourites/FavouritesScreen.js';
import useReopenInterruptedEditor from '../organiser/hooks/useReopenInterruptedEditor.js';
import MyActivitiesScreen from '../organiser/MyActivitiesScreen.js';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

/** Returns a tab's stack: `screens` by route name, the first one initial. */
function createTabStack(screens) {
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    );
  };
}

const TABS = [
  {
    name: 'ExploreTab',
    labelKey: 'common.tabs.explore',
    icon: 'compass',
    component: createTabStack({ Explore: ExploreScreen }),
  },
  {
    name: 'FavouritesTab',
    labelKey: 'common.tabs.favourites',
    icon: 'heart',
    component: createTabStack({ Favourites: FavouritesScreen }),
  },
  {
    name: 'AccountTab',
    labelKey: 'common.tabs.account',
    icon: 'person-circle',
    component: createTabStack({
      Account: AccountScreen,
      MyActivities: MyActivitiesScreen,
      HiddenOrganisers: HiddenOrganisersScreen,
      About: AboutScreen,
    }),
  },
];

export default function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useReopenInterruptedEditor();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TAB_LABEL_STYLE,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, labelKey, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ color, focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
