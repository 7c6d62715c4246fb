import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/app/app';
import { createTestJournal, WRITE_STATEMENT } from '../fakes/journal';
import { createFakeServices } from '../fakes/services';
import {
  expectText,
  flushUpdates,
  getControl,
  mountApp,
  openHen,
  pressButton,
  renderApp,
  selectOption,
} from '../support/app-driver';
import { createEggFixture, PEPPER } from '../support/records';

test('the splash screen stays until the database has been read', async () => {
  const { services } = createFakeServices(createTestJournal().repository);
  render(<App services={services} />);
  expect(services.hideSplashScreen).not.toHaveBeenCalled();
  await flushUpdates();
  expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('a database that cannot be opened offers "Try again"', async () => {
  const journal = createTestJournal();
  journal.failStatements(/PRAGMA/);
  await mountApp(createFakeServices(journal.repository).services);
  expectText('Could not open your records');
  journal.stopFailing();
  await pressButton('Try again');
  expectText('Get started');
});

test('a database from a newer version asks for an update', async () => {
  const journal = createTestJournal();
  journal.database.pragma('user_version = 99');
  await mountApp(createFakeServices(journal.repository).services);
  expectText(/saved by a newer version of Shellbook/);
});

test('a render error shows the error boundary, which can retry', async () => {
  jest.mocked(console.error).mockImplementation(() => undefined);
  const createId = jest.fn(() => {
    throw new Error('Injected render failure');
  });
  await renderApp({ services: { createId } });
  await pressButton('Add hen');
  expectText('Something went wrong');
  await pressButton('Try again');
  expectText('No hens yet');
});

test('a failed write does not block the first-launch screen', async () => {
  const app = await renderApp({ isFirstLaunch: true });
  app.failStatements(WRITE_STATEMENT);
  await pressButton('Get started');
  expectText('No hens yet');
});

test('a failed read offers "Try again"', async () => {
  const app = await renderApp({ hens: [PEPPER] });
  app.failStatements(/FROM eggs/);
  await openHen('Pepper');
  expectText('Could not load your records');
  app.stopFailing();
  await pressButton('Try again');
  expectText('No eggs recorded for this hen.');
});

test('a launch deletes cached exports and unreferenced photos', async () => {
  const app = await renderApp({ hens: [{ ...PEPPER, photoUri: 'pepper.jpg' }] });
  app.photoFileNames.add('orphan.jpg');
  app.cachedFiles.set('old.json', '{}');
  await app.restartApp();
  expect([[...app.photoFileNames], app.cachedFiles.size]).toEqual([['pepper.jpg'], 0]);
});

test.each(['Ounces (oz)', '2027-01-31', 'Dark'])(
  'the %s setting survives a restart',
  async (option) => {
    const app = await renderApp();
    await pressButton('Settings');
    await selectOption(option);
    await app.restartApp();
    await pressButton('Settings');
    expect(getControl(option, 'radio')).toBeChecked();
  },
);

test('a setting that cannot be written is reported and not applied', async () => {
  const app = await renderApp();
  await pressButton('Settings');
  app.failStatements(WRITE_STATEMENT);
  await selectOption('Ounces (oz)');
  expect(screen.getByText('Could not save, please try again')).toBeOnTheScreen();
  expect(getControl('Grams (g)', 'radio')).toBeChecked();
});

test('About says where the records are', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About these records');
  expectText(
    /^Records are not health diagnoses/,
    /only in a file that you export, or in your own iPhone backup or phone transfer/,
  );
});

describe('today', () => {
  test('advances at midnight while the app stays open', async () => {
    jest.setSystemTime(new Date(2027, 0, 11, 23, 59));
    await renderApp({ hens: [PEPPER], eggs: [createEggFixture()] });
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushUpdates();
    expectText('Last egg yesterday');
  });

  test('advances on return to the foreground', async () => {
    await renderApp({ hens: [PEPPER], eggs: [createEggFixture()] });
    jest.setSystemTime(new Date(2027, 0, 12, 7));
    act(() =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener('active')),
    );
    await flushUpdates();
    expectText('Last egg yesterday');
  });
});
