import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppServicesContext } from '@/context/app-services';
import { ThemeProvider } from '@/context/theme-context';
import { DateTimePicker } from '@/device/date-time-picker';
import { createFakeServices } from '../fakes/services';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the platform's picker and returns one interface to both implementations. */
function openPicker(props) {
  const callbacks = { onPick: jest.fn(), onDismiss: jest.fn() };
  render(
    <SafeAreaProvider>
      <AppServicesContext value={createFakeServices(null).services}>
        <ThemeProvider appearance="light">
          <DateTimePicker
            mode="date"
            title="Laid"
            value="2027-01-05"
            maximumDate="2027-01-11"
            {...callbacks}
            {...props}
          />
        </ThemeProvider>
      </AppServicesContext>
    </SafeAreaProvider>,
  );
  const isAndroid = Platform.OS === 'android';
  const nativeProps = isAndroid
    ? DateTimePickerAndroid.open.mock.calls[0][0]
    : screen.UNSAFE_getByType('NativeDateTimePicker').props;
  return {
    ...callbacks,
    nativeProps,
    confirmDate(date) {
      act(() => nativeProps.onValueChange({}, date));
      if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    cancelPicker: () =>
      isAndroid
        ? nativeProps.onDismiss()
        : fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  };
}

test.each([
  [{ mode: 'date' }, '2026-12-30'],
  [{ mode: 'time', value: '07:40' }, '20:25'],
])('a picker with %p reports the local value %s', (props, expectedValue) => {
  const picker = openPicker(props);
  picker.confirmDate(new Date(2026, 11, 30, 20, 25));
  expect(picker.onPick.mock.calls).toEqual([[expectedValue]]);
});

test('cancelling picks nothing', () => {
  const picker = openPicker();
  picker.cancelPicker();
  expect([picker.onDismiss.mock.calls.length, picker.onPick.mock.calls.length]).toEqual([1, 0]);
});

test('a minimumDate and a value after maximumDate are clamped', () => {
  const { nativeProps } = openPicker({ minimumDate: '2030-01-01', value: '2031-01-01' });
  const endOfToday = new Date(2027, 0, 11, 23, 59, 59, 999);
  expect(nativeProps).toMatchObject({
    minimumDate: endOfToday,
    value: endOfToday,
    maximumDate: endOfToday,
  });
});
