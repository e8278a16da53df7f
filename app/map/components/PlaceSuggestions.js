import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import AppText from '../../common/components/AppText.js';
import Banner from '../../common/components/Banner.js';
import ListRow from '../../common/components/ListRow.js';
import useBottomInset from '../../common/hooks/useBottomInset.js';
import { colors, spacing } from '../../common/theme.js';
import usePlaceSuggestions from '../hooks/usePlaceSuggestions.js';

const KIND_ICONS = {
  municipality: 'location-outline',
  neighbourhood: 'home-outline',
  locality: 'trail-sign-outline',
  venue: 'business-outline',
  address: 'pin-outline',
  coordinates: 'compass-outline',
};

/** Covers its parent with the places that match searchText, scrollable above the keyboard. */
export default function PlaceSuggestions({ searchText, onSelect, onClose }) {
  const { t } = useTranslation();
  const { suggestions, isFetching, areVenuesUnavailable } = usePlaceSuggestions(searchText);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(keyboardHeight, useBottomInset());
  const isEmpty = suggestions.length === 0;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.cover}
      contentContainerStyle={{ paddingBottom }}
    >
      <View role="list" aria-label={t('map.picker.suggestions')}>
        {suggestions.map((suggestion) => (
          <ListRow
            key={JSON.stringify(suggestion)}
            icon={KIND_ICONS[suggestion.kind]}
            label={suggestion.label}
            detail={suggestion.detail}
            trailingIcon={null}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </View>
      {isEmpty && isFetching && (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={colors.muted}
          style={styles.note}
        />
      )}
      {isEmpty && !isFetching && (
        <AppText role="alert" color={colors.muted} style={styles.note}>
          {t('map.picker.noMatches')}
        </AppText>
      )}
      <ListRow
        icon="map-outline"
        label={t('map.picker.showMap')}
        color={colors.accentText}
        trailingIcon={null}
        onPress={onClose}
      />
      {areVenuesUnavailable && (
        <Banner
          tone="neutral"
          icon="cloud-offline"
          message={t('map.picker.venuesUnavailable')}
          style={styles.note}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  note: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
