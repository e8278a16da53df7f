import { useTranslation } from 'react-i18next';

import AppText from '../common/components/AppText.js';
import Button from '../common/components/Button.js';
import EmptyState from '../common/components/EmptyState.js';
import ListGroup from '../common/components/ListGroup.js';
import ListRow from '../common/components/ListRow.js';
import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import { colors } from '../common/theme.js';
import useHiddenOrganisers from './hooks/useHiddenOrganisers.js';

export default function HiddenOrganisersScreen() {
  const { t } = useTranslation();
  const { organisers, showOrganiser } = useHiddenOrganisers();

  return (
    <Screen title={t('activity.hiddenOrganisers.title')} exitButton="back">
      <ScreenScrollView>
        {organisers.length === 0 ? (
          <EmptyState
            icon="eye-outline"
            title={t('activity.hiddenOrganisers.emptyTitle')}
            message={t('activity.hiddenOrganisers.emptyMessage')}
          />
        ) : (
          <>
            <AppText color={colors.muted}>{t('activity.hiddenOrganisers.introduction')}</AppText>
            <ListGroup>
              {organisers.map((organiser) => (
                <ListRow key={organiser.id} label={organiser.name}>
                  <Button
                    variant="text"
                    label={t('activity.hiddenOrganisers.show')}
                    aria-label={t('activity.hiddenOrganisers.showNamed', { name: organiser.name })}
                    onPress={() => showOrganiser(organiser)}
                  />
                </ListRow>
              ))}
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
