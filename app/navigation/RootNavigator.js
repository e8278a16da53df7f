import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import DeleteAccountScreen from '../account/DeleteAccountScreen.js';
import DisplayNameScreen from '../account/DisplayNameScreen.js';
import SuggestionScreen from '../account/SuggestionScreen.js';
import ActivityDetailScreen from '../activity/ActivityDetailScreen.js';
import OriginalPageScreen from '../activity/OriginalPageScreen.js';
import PhotoViewerScreen from '../activity/PhotoViewerScreen.js';
import ReportActivityScreen from '../activity/ReportActivityScreen.js';
import SignInScreen from '../auth/SignInScreen.js';
import { colors } from '../common/theme.js';
import MapPickerScreen from '../explore/MapPickerScreen.js';
import ActivityEditorScreen from '../organiser/ActivityEditorScreen.js';
import OrganiserProfileScreen from '../organiser/OrganiserProfileScreen.js';
import { linking } from './linking.js';
import TabNavigator from './TabNavigator.js';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentText,
    background: colors.background,
    card: colors.tabBar,
    text: colors.text,
    border: colors.border,
  },
};

// Modals slide up inside the stack: a native iOS modal would cover the root's toasts and sheets.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
};

export default function RootNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} linking={linking}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} />
          <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          <Stack.Screen name="Suggestion" component={SuggestionScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="OrganiserProfile" component={OrganiserProfileScreen} />
          <Stack.Screen name="ActivityEditor" component={ActivityEditorScreen} />
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="MapPicker" component={MapPickerScreen} />
            <Stack.Screen name="OriginalPage" component={OriginalPageScreen} />
            <Stack.Screen name="ReportActivity" component={ReportActivityScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ animation: 'fade' }}
            />
          </Stack.Group>
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
