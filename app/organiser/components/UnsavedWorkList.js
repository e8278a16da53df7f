import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '../../common/components/AppText.js';
import ListGroup from '../../common/components/ListGroup.js';
import ListRow from '../../common/components/ListRow.js';
import useServices from '../../common/hooks/useServices.js';
import { colors, spacing } from '../../common/theme.js';
import useOpenEditor from '../hooks/useOpenEditor.js';

export default function UnsavedWorkList({ userId }) {
  const { t } = useTranslation();
  const { resumeEntry } = useOpenEditor();
  const allEntries = useStore(useServices().unsavedWork.store, (state) => state.entries);
  const entries = allEntries.filter((entry) => entry.userId === userId);
  if (entries.length === 0) return null;

  return (
    <View style={styles.list}>
      <AppText role="heading" variant="label" color={colors.warningText}>
        {t('organiser.unsaved.heading')}
      </AppText>
      <ListGroup>
        {entries.map((entry) => {
          const title = entry.values.title.trim() || t('organiser.untitled');
          return (
            <ListRow
              key={entry.id}
              aria-label={t('organiser.unsaved.resumeNamed', { title })}
              icon="create-outline"
              label={title}
              detail={t(`organiser.unsaved.${entry.baseActivity ? 'changes' : 'newActivity'}`)}
              onPress={() => resumeEntry(entry)}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginBottom: spacing.lg },
});
