import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useSessionUser from '../auth/hooks/useSessionUser.js';
import EmptyState from '../common/components/EmptyState.js';
import IconButton from '../common/components/IconButton.js';
import Screen from '../common/components/Screen.js';
import { colors, spacing } from '../common/theme.js';
import OwnActivityList from './components/OwnActivityList.js';
import SignInButton from './components/SignInButton.js';
import StatusFilter from './components/StatusFilter.js';
import useOpenEditor from './hooks/useOpenEditor.js';

export default function MyActivitiesScreen() {
  const { t } = useTranslation();
  const user = useSessionUser();
  const { createActivity } = useOpenEditor();
  const [statusFilter, setStatusFilter] = useState('all');

  const createButton = user && (
    <IconButton
      icon="add"
      label={t('organiser.list.create')}
      style={styles.createButton}
      onPress={createActivity}
    />
  );

  return (
    <Screen title={t('organiser.list.title')} exitButton="back" actions={createButton}>
      {user ? (
        <>
          <StatusFilter value={statusFilter} onChange={setStatusFilter} />
          <OwnActivityList
            key={statusFilter}
            userId={user.id}
            statusFilter={statusFilter}
            onShowAll={() => setStatusFilter('all')}
          />
        </>
      ) : (
        <EmptyState icon="lock-closed-outline" tone="neutral" title={t('organiser.list.signedOut')}>
          <SignInButton />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  createButton: { marginRight: spacing.sm, backgroundColor: colors.accent },
});
