import { TIME_ZONE } from '@cercavila/functions/domain';
import { BottomSheetView } from '@gorhom/bottom-sheet';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Button from '../../common/components/Button.js';
import ScreenFooter from '../../common/components/ScreenFooter.js';
import Sheet from '../../common/components/Sheet.js';
import { colors, spacing } from '../../common/theme.js';

// These regions give a 24-hour clock and weeks that start on Monday.
const LOCALES = { ca: 'ca-ES', es: 'es-ES', en: 'en-GB' };

export default function IosDateTimePicker({ mode, title, initialDate, onConfirm, onDismiss }) {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(initialDate);

  return (
    <Sheet enableContentPanningGesture={false} onDismiss={onDismiss}>
      <BottomSheetView>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          timeZoneName={TIME_ZONE}
          locale={LOCALES[i18n.language]}
          themeVariant="dark"
          accentColor={colors.accentText}
          style={styles.picker}
          onValueChange={(event, date) => setSelectedDate(date)}
        />
        <ScreenFooter>
          <Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />
        </ScreenFooter>
      </BottomSheetView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg },
  picker: { alignSelf: 'center' },
});
