import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Banner from '../../common/components/Banner.js';
import ErrorBanner from '../../common/components/ErrorBanner.js';
import SkeletonBlock from '../../common/components/SkeletonBlock.js';
import useIsOnline from '../../common/hooks/useIsOnline.js';
import useServices from '../../common/hooks/useServices.js';
import { radii, spacing } from '../../common/theme.js';
import useAccount from '../hooks/useAccount.js';
import OrganiserGroup from './OrganiserGroup.js';
import ProfileCard from './ProfileCard.js';
import VerificationBanner from './VerificationBanner.js';

/** The member's profile and organiser rows, from the stored record when the server is unreachable. */
export default function MemberOverview({ user }) {
  const { t } = useTranslation();
  const { data: account, isLoading, error, refetch } = useAccount();
  const isOnline = useIsOnline();
  const isEmailVerified = useStore(useServices().session.store, (state) => state.isEmailVerified);

  return (
    <View style={styles.overview}>
      {isOnline ? (
        <ErrorBanner error={error} onRetry={refetch} />
      ) : (
        <Banner
          tone="neutral"
          icon="cloud-offline"
          title={t('common.offline')}
          message={t('account.offline')}
        />
      )}
      <ProfileCard email={user.email} isEmailVerified={isEmailVerified} isLoading={isLoading} />
      {isOnline && !isEmailVerified && user.email !== '' && <VerificationBanner user={user} />}
      {isLoading && <SkeletonBlock height={68} borderRadius={radii.card} />}
      {account && <OrganiserGroup account={account} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
});
