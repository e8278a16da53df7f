import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import { colors, radii } from '../../common/theme.js';
import { getInitials } from '../utils/getInitials.js';

export default function Avatar({ displayName }) {
  return (
    <View aria-hidden style={styles.avatar}>
      {displayName ? (
        <AppText variant="section" color={colors.accentText} allowFontScaling={false}>
          {getInitials(displayName)}
        </AppText>
      ) : (
        <Icon name="person" size={22} color={colors.accentText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
});
