import { useTranslation } from 'react-i18next';

import Banner from '../../common/components/Banner.js';
import useHasUnsavedEntry from '../hooks/useHasUnsavedEntry.js';

export default function RestoredBanner({ editor, onDiscard }) {
  const { t } = useTranslation();
  const hasUnsavedEntry = useHasUnsavedEntry(editor.id);
  if (!editor.isRestored || !hasUnsavedEntry) return null;
  return (
    <Banner
      icon="time"
      message={t('organiser.unsaved.restored')}
      action={{ label: t('organiser.discard.short'), onPress: onDiscard }}
    />
  );
}
