import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import useSessionUser from '../auth/hooks/useSessionUser.js';
import Screen from '../common/components/Screen.js';
import useServices from '../common/hooks/useServices.js';
import ActivityFormScreen from './ActivityFormScreen.js';
import ActivityLocationScreen from './ActivityLocationScreen.js';
import useEditor from './hooks/useEditor.js';
import TakenDownScreen from './TakenDownScreen.js';
import TranslationEditorScreen from './TranslationEditorScreen.js';

const Stack = createNativeStackNavigator();

const SCREENS = {
  ActivityForm: ActivityFormScreen,
  ActivityLocation: ActivityLocationScreen,
  TranslationEditor: TranslationEditorScreen,
};

function EditorStack({ routeParams, userId }) {
  const editor = useEditor(routeParams, userId);
  if (editor.activity?.isTakenDown) return <TakenDownScreen editor={editor} />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(SCREENS).map(([name, EditorScreen]) => (
        <Stack.Screen key={name} name={name}>
          {() => <EditorScreen editor={editor} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

/**
 * Three screens around one form. The route's params are the activity's `id`, and the stored
 * `activity` to edit or the `sourceActivity` to duplicate. Unsaved work of that id is restored.
 * The editor outlives an expired session, and closes if another user signs in.
 */
export default function ActivityEditorScreen({ navigation, route }) {
  const currentUserId = useSessionUser()?.id;
  const [userId] = useState(currentUserId);
  const isFocused = useIsFocused();
  const isHydrated = useStore(useServices().unsavedWork.store, (state) => state.isHydrated);
  const hasUserChanged = Boolean(currentUserId) && currentUserId !== userId;

  useEffect(() => {
    if (hasUserChanged && isFocused) navigation.goBack();
  }, [hasUserChanged, isFocused, navigation]);

  if (!isHydrated || hasUserChanged) return <Screen />;
  return <EditorStack key={route.params.id} routeParams={route.params} userId={userId} />;
}
