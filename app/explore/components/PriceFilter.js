import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../common/components/AppText.js';
import FormTextField from '../../common/components/FormTextField.js';
import Section from '../../common/components/Section.js';
import SwitchRow from '../../common/components/SwitchRow.js';
import { colors, spacing } from '../../common/theme.js';

const CURRENCY_SIGN = '€';

export default function PriceFilter({ control }) {
  const { t } = useTranslation();
  const { value: freeOnly, onChange } = useController({ control, name: 'freeOnly' }).field;

  return (
    <Section title={t('explore.filters.price')} style={styles.section}>
      <SwitchRow label={t('explore.freeOnly')} value={freeOnly} onValueChange={onChange} />
      {!freeOnly && (
        <FormTextField
          control={control}
          name="maxPriceEur"
          label={t('explore.filters.maxPrice')}
          placeholder={t('explore.filters.noPriceLimit')}
          inputMode="decimal"
          returnKeyType="done"
          accessory={
            <AppText color={colors.muted} style={styles.currency}>
              {CURRENCY_SIGN}
            </AppText>
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  currency: { paddingHorizontal: spacing.md },
});
