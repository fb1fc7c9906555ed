import { expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker');
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 34 }) }));

const PICKED_DAY = new Date(2026, 5, 8, 12, 0);
const PICKED_TIME = new Date(2026, 5, 8, 7, 30);

function renderPicker(platform, mode) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    mode,
    value: new Date(2026, 5, 10, 12, 0),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<DatePicker {...props} />);
  return props;
}

function getOpenAndroidDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('Android confirms a date after one dialog', () => {
  const { onConfirm } = renderPicker('android', 'date');
  getOpenAndroidDialog().onValueChange({}, PICKED_DAY);
  expect(onConfirm).toHaveBeenCalledWith(PICKED_DAY);
});

test('Android asks for the time on the picked day', () => {
  const { onConfirm } = renderPicker('android', 'datetime');
  getOpenAndroidDialog().onValueChange({}, PICKED_DAY);
  expect(getOpenAndroidDialog()).toMatchObject({ mode: 'time', value: PICKED_DAY });
  getOpenAndroidDialog().onValueChange({}, PICKED_TIME);
  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

test('a render does not reopen the Android dialog', () => {
  const props = renderPicker('android', 'date');
  screen.rerender(<DatePicker {...props} onCancel={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('iOS confirms only the value that is selected when OK is pressed', async () => {
  const { onConfirm } = renderPicker('ios', 'datetime');
  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DAY));
  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_TIME));
  await userEvent.press(screen.getByRole('button', { name: 'OK' }));
  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});
