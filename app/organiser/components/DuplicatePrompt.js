import { formatMediumDay, toMadridWallClock } from '@cercavila/functions/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import useFormatContext from '../../activity/hooks/useFormatContext.js';
import Banner from '../../common/components/Banner.js';
import Button from '../../common/components/Button.js';
import { spacing } from '../../common/theme.js';

/** Asks for the dates of a duplicate, and offers proposedStartAt with one press. */
export default function DuplicatePrompt({ control, proposedStartAt, onAccept }) {
  const context = useFormatContext();
  const { t } = context;
  const title = useWatch({ control, name: 'title' }) || t('organiser.untitled');
  const { day, time } = toMadridWallClock(proposedStartAt);
  return (
    <View style={styles.prompt}>
      <Banner icon="copy" title={title} message={t('organiser.schedule.duplicatePrompt')} />
      <Button
        label={t('organiser.schedule.repeatOn', { day: formatMediumDay(day, context), time })}
        icon="repeat"
        variant="secondary"
        onPress={onAccept}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm },
});
