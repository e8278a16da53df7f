import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import useSessionUser from '../auth/hooks/useSessionUser.js';
import Screen from '../common/components/Screen.js';
import useServices from '../common/hooks/useServices.js';
import ActivityFormScreen from './ActivityFormScreen.js';
import ActivityLocationScreen from './ActivityLocationScreen.js';
import FormSkeleton from './components/FormSkeleton.js';
import useEditor from './hooks/useEditor.js';
import usePreviousMutations from './hooks/usePreviousMutations.js';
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
 * Mounts the form once nothing else can change its unsaved work. It outlives an expired session,
 * and closes if another user signs in or a pending deletion succeeds.
 */
function EditorLoader({ navigation, routeParams }) {
  const { t } = useTranslation();
  const currentUserId = useSessionUser()?.id;
  const [userId] = useState(currentUserId);
  const isFocused = useIsFocused();
  const isHydrated = useStore(useServices().unsavedWork.store, (state) => state.isHydrated);
  const { isPending, activity = routeParams.activity } = usePreviousMutations(routeParams.id);
  const hasUserChanged = Boolean(currentUserId) && currentUserId !== userId;
  const shouldClose = hasUserChanged || activity === null;

  useEffect(() => {
    if (shouldClose && isFocused) navigation.goBack();
  }, [isFocused, navigation, shouldClose]);

  if (!isHydrated || shouldClose) return <Screen />;
  if (isPending) {
    return (
      <Screen title={t('organiser.editor.savingTitle')} exitButton="back">
        <FormSkeleton />
      </Screen>
    );
  }
  return <EditorStack routeParams={{ ...routeParams, activity }} userId={userId} />;
}

/**
 * Three screens around one form. The route's params are the activity's `id`, and the stored
 * `activity` to edit or the `sourceActivity` to duplicate. Unsaved work of that id is restored.
 */
export default function ActivityEditorScreen({ navigation, route }) {
  return <EditorLoader key={route.params.id} navigation={navigation} routeParams={route.params} />;
}
