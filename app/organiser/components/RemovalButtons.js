import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import useSessionUser from '../../auth/hooks/useSessionUser.js';
import Button from '../../common/components/Button.js';
import useIsOnline from '../../common/hooks/useIsOnline.js';
import useHasUnsavedEntry from '../hooks/useHasUnsavedEntry.js';

export default function RemovalButtons({ editor, isDeleting, onDiscard, onDelete }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const user = useSessionUser();
  const hasUnsavedEntry = useHasUnsavedEntry(editor.id);
  return (
    <View>
      {hasUnsavedEntry && (
        <Button
          label={t('organiser.discard.action')}
          icon="arrow-undo-outline"
          variant="text"
          onPress={onDiscard}
        />
      )}
      {editor.activity && (
        <Button
          label={t('organiser.delete.action')}
          icon="trash-outline"
          variant="dangerText"
          isLoading={isDeleting}
          disabled={!isOnline || !user}
          onPress={onDelete}
        />
      )}
    </View>
  );
}
