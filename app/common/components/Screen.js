import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

const EXIT_ICONS = { back: 'arrow-back', close: 'close' };

/**
 * The frame of every screen: background, top inset and, given a title or exitButton, the header.
 * @param {object} props
 * @param {'back' | 'close'} [props.exitButton] Omitted on the first screen of a tab.
 * @param {Function} [props.onExit] Replaces navigation.goBack.
 * @param {React.ReactNode} [props.actions] Buttons at the end of the header.
 */
export default function Screen({ title, exitButton, onExit, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {Boolean(title || exitButton) && (
        <View style={styles.header}>
          {exitButton && (
            <IconButton
              icon={EXIT_ICONS[exitButton]}
              label={t(`common.${exitButton}`)}
              onPress={onExit ?? (() => navigation.goBack())}
            />
          )}
          <View style={styles.title}>
            {Boolean(title) && (
              <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} numberOfLines={2}>
                {title}
              </AppText>
            )}
          </View>
          {actions}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
