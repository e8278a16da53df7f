import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../common/components/Button.js';

/** Leads from an empty state on any screen to Explore's results. */
export default function ExploreButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('activity.exploreActivities')}
      onPress={() => navigation.popTo('Tabs', { screen: 'ExploreTab' })}
    />
  );
}
