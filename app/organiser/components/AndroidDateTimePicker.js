import { TIME_ZONE } from '@cercavila/functions/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

const MONDAY = 1;

// The library's component opens its dialog again whenever a callback changes, so this uses its
// imperative API.
export default function AndroidDateTimePicker({ mode, initialDate, onConfirm, onDismiss }) {
  const initialMs = initialDate.getTime();
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(initialMs),
      timeZoneName: TIME_ZONE,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError(error) {
        console.error(`Failed to open the ${mode} picker`, error);
        handleDismiss();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [initialMs, mode]);

  return null;
}
