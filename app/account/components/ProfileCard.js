import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Badge from '../../common/components/Badge.js';
import IconButton from '../../common/components/IconButton.js';
import ListGroup from '../../common/components/ListGroup.js';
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
  const badgeKey = email.endsWith(APPLE_RELAY_DOMAIN) ? 'emailHidden' : 'emailVerified';

  return (
    <ListGroup>
      <View style={styles.nameRow}>
        <Avatar displayName={displayName} />
        {isLoading && !displayName ? (
          <Skeleton style={styles.name}>
            <SkeletonBlock width="60%" height={24} />
          </Skeleton>
        ) : (
          <AppText variant="section" numberOfLines={2} style={styles.name}>
            {displayName || t('account.profile.unnamed')}
          </AppText>
        )}
        <IconButton
          icon="pencil"
          label={t('account.profile.editName')}
          color={colors.muted}
          onPress={() => navigation.navigate('DisplayName')}
        />
      </View>
      {email !== '' && (
        <View style={styles.emailRow}>
          <AppText variant="small" color={colors.textBody} style={styles.email}>
            {email}
          </AppText>
          {isEmailVerified && <Badge tone="success" label={t(`account.profile.${badgeKey}`)} />}
        </View>
      )}
    </ListGroup>
  );
}

const row = {
  flexDirection: 'row',
  alignItems: 'center',
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
};

const styles = StyleSheet.create({
  nameRow: { ...row, paddingRight: spacing.xs },
  name: { flex: 1, minWidth: 0, marginLeft: spacing.md },
  emailRow: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  email: { maxWidth: '100%' },
});
