import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import AppText from '../../common/components/AppText.js';
import Button from '../../common/components/Button.js';
import IconButton from '../../common/components/IconButton.js';
import ScreenFooter from '../../common/components/ScreenFooter.js';
import ScreenScrollView from '../../common/components/ScreenScrollView.js';
import useBottomInset from '../../common/hooks/useBottomInset.js';
import { colors, spacing } from '../../common/theme.js';
import { filtersFormSchema, toFiltersFormValues } from '../utils/filtersForm.js';
import { DEFAULT_FILTERS } from '../utils/searchQuery.js';
import ApplyButton from './ApplyButton.js';
import CategoryFilter from './CategoryFilter.js';
import DateRangeFilter from './DateRangeFilter.js';
import DistanceFilter from './DistanceFilter.js';
import PriceFilter from './PriceFilter.js';
import SettingFilter from './SettingFilter.js';

// Keeps the price field and its error above the footer, which sits on the keyboard.
const KEYBOARD_CLEARANCE = 160;

/** Edits a copy of the query's filters. Nothing changes until `onApply(filters)`. */
export default function FiltersForm({ searchParameters, onApply, onClose }) {
  const { t, i18n } = useTranslation();
  const { query } = searchParameters;
  const scrollViewRef = useRef(null);
  // The keyboard covers this part of the footer.
  const bottomInset = useBottomInset();
  const { control, handleSubmit, reset } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(filtersFormSchema),
    defaultValues: toFiltersFormValues(query, i18n.language),
  });

  return (
    <View style={styles.form}>
      <View style={styles.header}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
          {t('explore.filters.title')}
        </AppText>
        <Button
          variant="text"
          label={t('explore.filters.reset')}
          style={styles.resetButton}
          onPress={() => reset(toFiltersFormValues(DEFAULT_FILTERS, i18n.language))}
        />
      </View>
      <ScreenScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={styles.fields}
      >
        <CategoryFilter control={control} />
        <DistanceFilter control={control} />
        <DateRangeFilter
          control={control}
          dateShortcut={query.dateShortcut}
          onCalendarShown={({ y }) => scrollViewRef.current.scrollTo({ y: y - spacing.lg })}
        />
        <PriceFilter control={control} />
        <SettingFilter control={control} />
      </ScreenScrollView>
      <KeyboardStickyView offset={{ opened: Math.max(0, bottomInset - spacing.sm) }}>
        <ScreenFooter>
          <ApplyButton
            control={control}
            searchParameters={searchParameters}
            onPress={handleSubmit(onApply)}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flexGrow: 1, paddingHorizontal: spacing.sm },
  resetButton: { flexShrink: 1 },
  fields: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
});
