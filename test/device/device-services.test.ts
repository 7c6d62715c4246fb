import { impactAsync, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';
import { createDeviceServices } from '@/device/device-services';
import { createSqliteConnection, openDatabase } from '../fakes/sqlite-connection';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([{ regionCode: 'US' }]);
  getCalendars.mockReturnValue([{ firstWeekday: 1 }]);
  openDatabaseAsync.mockResolvedValue(createSqliteConnection(openDatabase()));
});

test('concurrent repository calls open one connection', async () => {
  const { repository } = createDeviceServices();
  await Promise.all([repository.getSettings(), repository.listHenSummaries()]);
  expect(openDatabaseAsync.mock.calls).toEqual([['shellbook.db']]);
});

test("the first date format follows the phone's region", async () => {
  expect(await createDeviceServices().repository.getSettings()).toEqual({
    weightUnit: 'g',
    dateFormat: 'mdy',
  });
});

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('calendar firstWeekday %p is weekday index %i', (firstWeekday, expectedIndex) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(createDeviceServices().firstWeekday).toBe(expectedIndex);
});

test('the splash screen is held until hideSplashScreen', () => {
  const services = createDeviceServices();
  expect([preventAutoHideAsync.mock.calls.length, hide.mock.calls.length]).toEqual([1, 0]);
  services.hideSplashScreen();
  expect(hide).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('appearance %s sets the native scheme to %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createDeviceServices().setNativeAppearance(appearance);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('haptics are a selection tick and a light impact', () => {
  const { haptics } = createDeviceServices();
  haptics.playSelection();
  haptics.playSuccess();
  expect([selectionAsync.mock.calls, impactAsync.mock.calls]).toEqual([[[]], [['light']]]);
});
