import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/components/AppText.js';
import ListGroup from '../common/components/ListGroup.js';
import ListRow from '../common/components/ListRow.js';
import Logo from '../common/components/Logo.js';
import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import Section from '../common/components/Section.js';
import { colors, spacing } from '../common/theme.js';

const DATA_CREDITS = [
  {
    name: 'Generalitat de Catalunya',
    detailKey: 'generalitat',
    url: 'https://agenda.cultura.gencat.cat',
  },
  { name: 'Diputació de Barcelona', detailKey: 'diputacio', url: 'https://dadesobertes.diba.cat' },
  { name: 'Consorci AOC', detailKey: 'aoc', url: 'https://www.aoc.cat' },
  { name: '© Instituto Geográfico Nacional', detailKey: 'ign', url: 'https://www.ign.es' },
  { name: 'GeoNames', detailKey: 'geonames', url: 'https://www.geonames.org' },
  {
    name: 'Countries States Cities Database',
    detailKey: 'countriesStatesCities',
    url: 'https://github.com/dr5hn/countries-states-cities-database',
  },
  {
    name: '© OpenStreetMap contributors',
    detailKey: 'openStreetMap',
    url: 'https://www.openstreetmap.org/copyright',
  },
];

export default function AboutScreen() {
  const { t } = useTranslation();
  const { name, version } = Constants.expoConfig;

  return (
    <Screen title={t('about.title')} exitButton="back">
      <ScreenScrollView>
        <View style={styles.brand}>
          <Logo size={96} />
          <AppText variant="title">{name}</AppText>
          <AppText color={colors.textBody} style={styles.tagline}>
            {t('about.tagline')}
          </AppText>
          <AppText variant="small" color={colors.muted}>
            {t('about.version', { version })}
          </AppText>
        </View>
        <Section title={t('about.dataCredits')}>
          <ListGroup>
            {DATA_CREDITS.map((credit) => (
              <ListRow
                key={credit.url}
                role="link"
                label={credit.name}
                detail={t(`about.credits.${credit.detailKey}`)}
                trailingIcon="open-outline"
                onPress={() => openBrowserAsync(credit.url)}
              />
            ))}
          </ListGroup>
          <AppText variant="small" color={colors.muted}>
            {t('about.dataNote')}
          </AppText>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  tagline: { textAlign: 'center' },
});
