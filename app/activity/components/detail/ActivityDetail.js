import { getDisplayStatus, getLocalisedText } from '@cercavila/functions/domain';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import AppText from '../../../common/components/AppText.js';
import useServices from '../../../common/hooks/useServices.js';
import { colors } from '../../../common/theme.js';
import useActivityActions from '../../hooks/useActivityActions.js';
import OverlayButton from '../OverlayButton.js';
import DetailButtons from './DetailButtons.js';
import DetailDescription from './DetailDescription.js';
import DetailFacts from './DetailFacts.js';
import DetailFooter from './DetailFooter.js';
import DetailHeading from './DetailHeading.js';
import DetailLocation from './DetailLocation.js';
import DetailModeration from './DetailModeration.js';
import DetailNotice from './DetailNotice.js';
import DetailPicture from './DetailPicture.js';
import DetailScrollView from './DetailScrollView.js';

const SHARE_ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

export default function ActivityDetail({ activity, refreshError, onRetry }) {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const actions = useActivityActions(activity);
  const { title, description } = getLocalisedText(activity, i18n.language);
  const displayStatus = getDisplayStatus(activity, clock.now());
  const handleOpenOriginalPage = activity.sourceUrl ? actions.openOriginalPage : null;

  const shareButton = activity.status === 'published' && (
    <OverlayButton
      icon={SHARE_ICON}
      label={t('activity.detail.share')}
      onPress={actions.shareActivity}
    />
  );

  return (
    <View style={styles.screen}>
      <DetailScrollView
        title={title}
        picture={<DetailPicture activity={activity} title={title} />}
        headerAction={shareButton}
      >
        <DetailHeading title={title} category={activity.category} setting={activity.setting} />
        <DetailNotice
          activity={activity}
          displayStatus={displayStatus}
          refreshError={refreshError}
          onRetry={onRetry}
        />
        <DetailFacts activity={activity} />
        <DetailButtons
          onAddToCalendar={displayStatus === 'published' ? actions.addToCalendar : null}
          onOpenOriginalPage={handleOpenOriginalPage}
        />
        <DetailDescription description={description} />
        <DetailLocation activity={activity} onOpenMapsApp={actions.openMapsApp} />
        <DetailModeration activity={activity} title={title} />
        {activity.attribution && (
          <AppText variant="small" color={colors.muted}>
            {t('activity.detail.source', { attribution: activity.attribution })}
          </AppText>
        )}
      </DetailScrollView>
      <DetailFooter activity={activity} onOpenOriginalPage={handleOpenOriginalPage} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
