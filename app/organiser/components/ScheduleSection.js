import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Section from '../../common/components/Section.js';
import useServices from '../../common/hooks/useServices.js';
import { colors, spacing } from '../../common/theme.js';
import { getNextWeeklyStart, moveSchedule, proposeEnd, proposeStart } from '../utils/schedule.js';
import DateTimeField from './DateTimeField.js';
import DuplicatePrompt from './DuplicatePrompt.js';
import InlineAction from './InlineAction.js';

export default function ScheduleSection({ editor: { form, setValues } }) {
  const { t } = useTranslation();
  const now = useServices().clock.now();
  const { control } = form;
  const [startAt, endAt, sourceSchedule] = useWatch({
    control,
    name: ['startAt', 'endAt', 'sourceSchedule'],
  });
  const proposedStartAt = sourceSchedule
    ? getNextWeeklyStart(sourceSchedule.startAt, now)
    : proposeStart(now);
  const needsNewDates = Boolean(sourceSchedule) && !startAt;

  function handleStartChange(nextStartAt) {
    setValues(moveSchedule(needsNewDates ? sourceSchedule : { startAt, endAt }, nextStartAt));
  }

  return (
    <Section title={t('organiser.editor.sections.schedule')}>
      {needsNewDates && (
        <DuplicatePrompt
          control={control}
          proposedStartAt={proposedStartAt}
          onAccept={() => handleStartChange(proposedStartAt)}
        />
      )}
      <DateTimeField
        control={control}
        name="startAt"
        defaultInstant={proposedStartAt}
        onChange={handleStartChange}
      />
      {endAt && (
        <DateTimeField
          control={control}
          name="endAt"
          onChange={(nextEndAt) => setValues({ endAt: nextEndAt })}
        />
      )}
      {startAt && (
        <View style={styles.footer}>
          <AppText variant="small" color={colors.muted} style={styles.note}>
            {t(endAt ? 'organiser.schedule.timeZone' : 'organiser.schedule.noEnd')}
          </AppText>
          <InlineAction
            label={t(endAt ? 'organiser.schedule.removeEnd' : 'organiser.schedule.addEnd')}
            onPress={() => setValues({ endAt: endAt ? null : proposeEnd(startAt) })}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  note: { flexGrow: 1, flexBasis: 170 },
});
