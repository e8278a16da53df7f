import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import Touchable from '../../common/components/Touchable.js';
import { colors, MIN_TOUCH_SIZE } from '../../common/theme.js';
import { overlayStyles } from './overlayStyles.js';

export default function SearchAreaButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable style={[overlayStyles.surface, overlayStyles.pill, styles.button]} onPress={onPress}>
      <Icon name="search" size={16} color={colors.background} />
      <AppText variant="label" color={colors.background} style={overlayStyles.pillText}>
        {t('map.results.searchArea')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // White, since the clusters around it have the accent colour.
  button: { minHeight: MIN_TOUCH_SIZE, backgroundColor: colors.text },
});
