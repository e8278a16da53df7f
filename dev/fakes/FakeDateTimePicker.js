import Button from '@cercavila/app/common/components/Button.js';
import Dialog from '@cercavila/app/common/components/Dialog.js';
import TextField from '@cercavila/app/common/components/TextField.js';
import { toMadridInstant, toMadridWallClock } from '@cercavila/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const INPUTS = {
  date: { part: 'day', label: 'YYYY-MM-DD' },
  time: { part: 'time', label: 'HH:mm' },
};

/** A NativeDateTimePicker whose day or time is typed. */
export default function FakeDateTimePicker({ mode, title, initialDate, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const { part, label } = INPUTS[mode];
  const [wallClock, setWallClock] = useState(() => toMadridWallClock(initialDate));
  const date = toMadridInstant(wallClock.day, wallClock.time);

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <TextField
        label={label}
        value={wallClock[part]}
        onChangeText={(text) => setWallClock({ ...wallClock, [part]: text })}
      />
      <Button
        label={t('common.done')}
        disabled={Number.isNaN(date.getTime())}
        onPress={() => onConfirm(date)}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
    </Dialog>
  );
}
