import { useTranslation } from 'react-i18next';

import useMemberAction from '../auth/hooks/useMemberAction.js';
import useSessionUser from '../auth/hooks/useSessionUser.js';
import Button from '../common/components/Button.js';
import EmptyState from '../common/components/EmptyState.js';
import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import FavouriteList from './components/FavouriteList.js';

export default function FavouritesScreen() {
  const { t } = useTranslation();
  const user = useSessionUser();
  const runMemberAction = useMemberAction();

  return (
    <Screen title={t('common.tabs.favourites')}>
      {user ? (
        <FavouriteList key={user.id} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="heart"
            title={t('favourites.visitor.title')}
            message={t('favourites.visitor.message')}
          >
            <Button
              label={t('favourites.visitor.signIn')}
              onPress={() => runMemberAction({ type: 'none' })}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
