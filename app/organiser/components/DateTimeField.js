import { formatMediumDay, toMadridWallClock } from '@cercavila/functions/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import useFormatContext from '../../activity/hooks/useFormatContext.js';
import Field from '../../common/components/Field.js';
import useServices from '../../common/hooks/useServices.js';
import { applyPickedDate } from '../utils/schedule.js';
import ButtonRow from './ButtonRow.js';
import FieldAnchor from './FieldAnchor.js';
import SelectButton from './SelectButton.js';

const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' };

function formatByMode(instant, context) {
  if (!instant) return {};
  const { day, time } = toMadridWallClock(instant);
  return { date: formatMediumDay(day, context), time };
}

/** The day and time in Madrid of the field `name`. While it is empty, pickers open at defaultInstant. */
export default function DateTimeField({ control, name, defaultInstant, onChange }) {
  const context = useFormatContext();
  const { t } = context;
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [pickerMode, setPickerMode] = useState(null);
  const initialInstant = field.value ?? defaultInstant;
  const textByMode = formatByMode(field.value, context);

  function openPicker(mode) {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function handleConfirm(date) {
    setPickerMode(null);
    onChange(applyPickedDate(initialInstant, pickerMode, date));
  }

  return (
    <FieldAnchor name={name}>
      <Field label={t(`organiser.fields.${name}`)} errorKey={fieldState.error?.message}>
        <ButtonRow>
          {Object.entries(MODE_ICONS).map(([mode, icon]) => (
            <SelectButton
              key={mode}
              aria-label={t(`organiser.schedule.${name}.${mode}`)}
              icon={icon}
              value={textByMode[mode]}
              placeholder={t(`organiser.schedule.placeholders.${mode}`)}
              isInvalid={fieldState.invalid}
              onPress={() => openPicker(mode)}
            />
          ))}
        </ButtonRow>
      </Field>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={t(`organiser.schedule.${name}.${pickerMode}`)}
          initialDate={new Date(initialInstant)}
          onConfirm={handleConfirm}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </FieldAnchor>
  );
}
