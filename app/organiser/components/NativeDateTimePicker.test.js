import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import NativeDateTimePicker from './NativeDateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../../common/components/Sheet.js', () => 'Sheet');
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: (key) => key, i18n: { language: 'en' } }),
}));

const INITIAL_DATE = new Date('2027-04-03T09:00:00Z');
const PICKED_DATE = new Date('2027-04-03T10:30:00Z');

function createPicker(onConfirm) {
  return (
    <NativeDateTimePicker
      mode="time"
      initialDate={new Date(INITIAL_DATE)}
      onConfirm={onConfirm}
      onDismiss={() => {}}
    />
  );
}

test('iOS shows Madrid time, and confirms only on Done', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  expect(picker.props).toMatchObject({ value: INITIAL_DATE, timeZoneName: 'Europe/Madrid' });

  fireEvent(picker, 'valueChange', {}, PICKED_DATE);
  expect(onConfirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'common.done' }));

  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});

test('Android opens one dialog in Madrid time, which calls the latest onConfirm', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onConfirm = jest.fn();
  render(createPicker(() => {}));
  screen.rerender(createPicker(onConfirm));

  expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
    [{ mode: 'time', value: INITIAL_DATE, timeZoneName: 'Europe/Madrid' }],
  ]);
  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, PICKED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});
