import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Badge from '../../common/components/Badge.js';
import Card from '../../common/components/Card.js';
import IconButton from '../../common/components/IconButton.js';
import Skeleton from '../../common/components/Skeleton.js';
import SkeletonBlock from '../../common/components/SkeletonBlock.js';
import { colors, spacing } from '../../common/theme.js';
import useDisplayName from '../hooks/useDisplayName.js';
import Avatar from './Avatar.js';

const APPLE_RELAY_DOMAIN = '@privaterelay.appleid.com';

export default function ProfileCard({ email, isEmailVerified, isLoading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const displayName = useDisplayName();
  const isEmailHidden = email.endsWith(APPLE_RELAY_DOMAIN);

  return (
    <Card style={styles.card}>
      <Avatar displayName={displayName} />
      <View style={styles.texts}>
        {isLoading && !displayName ? (
          <Skeleton>
            <SkeletonBlock width="60%" height={24} />
          </Skeleton>
        ) : (
          <AppText variant="section">{displayName || t('account.profile.unnamed')}</AppText>
        )}
        <AppText variant="small" color={colors.muted} selectable>
          {email}
        </AppText>
        {isEmailVerified && (
          <Badge
            tone="success"
            label={t(
              isEmailHidden ? 'account.profile.emailHidden' : 'account.profile.emailVerified',
            )}
          />
        )}
      </View>
      <IconButton
        icon="pencil"
        label={t('account.profile.editName')}
        color={colors.muted}
        onPress={() => navigation.navigate('DisplayName')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xs, marginLeft: spacing.md },
});
