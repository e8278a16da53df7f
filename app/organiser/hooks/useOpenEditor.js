import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

/** Returns the ways to open ActivityEditorScreen. */
export default function useOpenEditor() {
  const navigation = useNavigation();
  const openEditor = (params) => navigation.navigate('ActivityEditor', params);
  return {
    createActivity: () => openEditor({ id: randomUUID() }),
    editActivity: (activity) => openEditor({ id: activity.id, activity }),
    duplicateActivity: (sourceActivity) => openEditor({ id: randomUUID(), sourceActivity }),
    resumeEntry: ({ id }) => openEditor({ id }),
  };
}
