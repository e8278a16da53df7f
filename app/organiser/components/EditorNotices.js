import { useTranslation } from 'react-i18next';

import Banner from '../../common/components/Banner.js';
import useHasUnsavedEntry from '../hooks/useHasUnsavedEntry.js';

export default function EditorNotices({ editor, onDiscard }) {
  const { t } = useTranslation();
  const hasUnsavedEntry = useHasUnsavedEntry(editor.id);
  return (
    <>
      {editor.activity?.isTakenDown && (
        <Banner
          tone="danger"
          title={t('errors.activity_taken_down')}
          message={t('organiser.editor.takenDown')}
        />
      )}
      {editor.isRestored && hasUnsavedEntry && (
        <Banner
          icon="time"
          message={t('organiser.unsaved.restored')}
          action={{ label: t('organiser.discard.short'), onPress: onDiscard }}
        />
      )}
    </>
  );
}
