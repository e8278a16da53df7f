import { Platform } from 'react-native';

import AndroidDateTimePicker from './AndroidDateTimePicker.js';
import IosDateTimePicker from './IosDateTimePicker.js';

/**
 * The system's picker in Madrid time, open while it is mounted. Mode `date` keeps the time of
 * initialDate, and mode `time` keeps its day.
 *
 * @param {{ mode: 'date' | 'time', title: string, initialDate: Date,
 *   onConfirm: (date: Date) => void, onDismiss: () => void }} props
 */
export default function NativeDateTimePicker(props) {
  const Picker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
  return <Picker {...props} />;
}
