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

function FilteredList({ userId }) {
  const [statusFilter, setStatusFilter] = useState('all');
  return (
    <>
      <StatusFilter value={statusFilter} onChange={setStatusFilter} />
      <OwnActivityList
        key={statusFilter}
        userId={userId}
        statusFilter={statusFilter}
        onShowAll={() => setStatusFilter('all')}
      />
    </>
  );
}

/** A new param `createdActivityId` resets the filter and the scroll, so that its row is in view. */
export default function MyActivitiesScreen({ route }) {
  const { t } = useTranslation();
  const user = useSessionUser();
  const { createActivity } = useOpenEditor();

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
        <FilteredList key={route.params?.createdActivityId} userId={user.id} />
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
