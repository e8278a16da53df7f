import { selectionAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Chip from '../../common/components/Chip.js';
import IconButton from '../../common/components/IconButton.js';
import useServices from '../../common/hooks/useServices.js';
import { colors, spacing } from '../../common/theme.js';
import useIsNarrow from '../../common/hooks/useIsNarrow.js';
import { countActiveFilters } from '../utils/searchQuery.js';
import DateChips from './DateChips.js';
import DebouncedSearchField from './DebouncedSearchField.js';
import FiltersButton from './FiltersButton.js';
import OriginChip from './OriginChip.js';

/** On a narrow screen, the icon buttons and Free only each move one row down. */
export default function ExploreHeader({ query, isMapShown, onToggleMap, onOpenFilters }) {
  const { t } = useTranslation();
  const { updateQuery } = useServices().search;
  const isNarrow = useIsNarrow();
  const handleTextCommit = useCallback((searchText) => updateQuery({ searchText }), [updateQuery]);

  function handleChipChange(fields) {
    selectionAsync();
    updateQuery(fields);
  }

  const freeOnlyChip = (
    <Chip
      icon={query.freeOnly ? 'checkmark' : 'pricetag'}
      iconColor={colors.successText}
      label={t('explore.freeOnly')}
      isSelected={query.freeOnly}
      style={!isNarrow && styles.fullHeightChip}
      onPress={() => handleChipChange({ freeOnly: !query.freeOnly })}
    />
  );
  const iconButtons = (
    <>
      <IconButton
        isFilled
        icon={isMapShown ? 'list' : 'map-outline'}
        label={t(isMapShown ? 'explore.showList' : 'explore.showMap')}
        onPress={onToggleMap}
      />
      <FiltersButton activeCount={countActiveFilters(query)} onPress={onOpenFilters} />
    </>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <OriginChip isCompact={isNarrow} />
        {!isNarrow && iconButtons}
      </View>
      <View style={[styles.row, styles.searchRow]}>
        <DebouncedSearchField
          label={t('explore.search')}
          placeholder={t(isNarrow ? 'explore.searchShort' : 'explore.search')}
          value={query.searchText}
          style={styles.searchField}
          onCommit={handleTextCommit}
        />
        {isNarrow ? iconButtons : freeOnlyChip}
      </View>
      <ScrollView
        // Scrolls back to the start, where the chip of a new dateRange is.
        key={JSON.stringify(query.dateRange)}
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={[styles.row, styles.chipRow]}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <DateChips query={query} onChange={handleChipChange} />
        {isNarrow && freeOnlyChip}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  searchRow: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  searchField: { flex: 1 },
  fullHeightChip: { alignSelf: 'stretch', flexDirection: 'row', paddingVertical: 0 },
  chipRow: { flexGrow: 1 },
});
