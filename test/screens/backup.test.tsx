import { screen } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectScreen,
  expectText,
  getControl,
  pressButton,
  pressButtonTwice,
  renderApp,
  selectOption,
} from '../support/app-driver';
import { createDailyEggs, FIXTURE_RECORDS, PEPPER } from '../support/records';

const fixtureText = JSON.stringify(FIXTURE_RECORDS);

async function openSettings(options = {}) {
  const app = await renderApp({
    hens: [{ ...PEPPER, photoUri: 'pepper.jpg' }],
    eggs: createDailyEggs(2),
    ...options,
  });
  await pressButton('Settings');
  return app;
}

test('Settings shows the record counts', async () => {
  await openSettings();
  expectText('Your records · 1 hen, 2 eggs');
});

describe('export', () => {
  test.each([
    ['Export all records', 'shellbook-2027-01-11.json', /Last export created today/],
    ['Export a spreadsheet', 'shellbook-2027-01-11.csv', /No export created yet/],
  ])(
    '"%s" shares %s, and only a backup counts as the last export',
    async (label, name, expectedText) => {
      const app = await openSettings();
      await pressButton(label);
      expect(app.sharedFiles).toMatchObject([{ name }]);
      expectText(expectedText);
    },
  );

  test('cannot be started twice', async () => {
    const app = await openSettings();
    await pressButtonTwice('Export all records');
    expect(app.sharedFiles).toHaveLength(1);
  });

  test('shows progress while it runs', async () => {
    const app = await openSettings();
    jest.spyOn(app.repository, 'readSnapshot').mockReturnValue(new Promise(() => undefined));
    await pressButton('Export all records');
    expect(screen.getByRole('progressbar', { name: 'Creating the file' })).toBeVisible();
  });

  test('keeps Settings open while it runs', async () => {
    const app = await openSettings();
    jest.spyOn(app.repository, 'readSnapshot').mockReturnValue(new Promise(() => undefined));
    await pressButton('Export all records');
    await pressButton('Back');
    expectScreen('Settings');
  });

  test('that fails says so and shares nothing', async () => {
    const app = await openSettings();
    app.failStatements(/FROM eggs/);
    await pressButton('Export all records');
    expectText(/^Could not export/, /No export created yet/);
    expect(app.sharedFiles).toEqual([]);
  });

  test('over the import limit says so', async () => {
    const app = await openSettings();
    const oversizedFile = {
      appendText: jest.fn(),
      getByteCount: () => 100_000_001,
      openShareSheet: jest.fn(),
    };
    jest.spyOn(app.services.fileSharing, 'createExportFile').mockReturnValue(oversizedFile);
    await pressButton('Export all records');
    expectText(/^This file is larger than 100 MB/);
  });
});

describe('import', () => {
  test('states both plans, with Merge preselected', async () => {
    const app = await openSettings();
    await app.importText(fixtureText);
    expect(getControl(/^Merge with my records/, 'radio')).toBeChecked();
    expectText(
      'Adds 4 hens and 11 eggs. Nothing is removed.',
      /Removes 1 hen and 2 eggs found only on this phone/,
    );
  });

  test('with Merge states the result and updates the counts', async () => {
    const app = await openSettings();
    await app.importText(fixtureText);
    await pressButton('Merge');
    expectText('Added 4 hens and 11 eggs.');
    await pressButton('Done');
    expectText('Your records · 5 hens, 13 eggs');
  });

  test('cannot be confirmed twice', async () => {
    const app = await openSettings();
    const importSpy = jest.spyOn(app.repository, 'importRecords');
    await app.importText(fixtureText);
    await pressButtonTwice('Merge');
    expect(importSpy).toHaveBeenCalledTimes(1);
  });

  test('with Replace deletes the photo of a removed hen', async () => {
    const app = await openSettings();
    await app.importText(fixtureText);
    await selectOption(/^Replace/);
    await pressButton('Replace');
    expect([...app.photoFileNames]).toEqual([]);
  });

  test('with Replace offers "Export first"', async () => {
    const app = await openSettings();
    await app.importText(fixtureText);
    await selectOption(/^Replace/);
    await pressButton('Export first');
    expect(JSON.parse(app.sharedFiles[0].text).eggs).toHaveLength(2);
  });

  test('that fails to write says so and keeps records and photos', async () => {
    const app = await openSettings();
    const expectedRecords = await app.readRecords();
    await app.importText(fixtureText);
    await selectOption(/^Replace/);
    app.failStatements(/INSERT INTO eggs/);
    await pressButton('Replace');
    expectText('Could not save, please try again');
    expect([await app.readRecords(), [...app.photoFileNames]]).toEqual([
      expectedRecords,
      ['pepper.jpg'],
    ]);
  });

  test('of a rejected file names the cause and runs no statement', async () => {
    const app = await openSettings();
    app.statements.length = 0;
    await app.importText(fixtureText.slice(0, -20));
    expectText('This file could not be read', 'It is incomplete or damaged.');
    expect(app.statements).toEqual([]);
  });

  test('deletes the cached copy of a rejected file', async () => {
    const { services } = await openSettings();
    const deleteCachedCopy = jest.fn();
    services.filePicker.pickFile.mockResolvedValue({ byteCount: 2e9, deleteCachedCopy });
    await pressButton('Import records');
    expect(deleteCachedCopy).toHaveBeenCalledTimes(1);
  });

  test('shows no error when the picker is cancelled', async () => {
    await openSettings();
    await pressButton('Import records');
    expectNoText('This file could not be read');
    expectScreen('Settings');
  });
});

describe('Delete all data', () => {
  async function typeConfirmation(text) {
    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', text);
  }

  test('is disabled until the word is typed', async () => {
    await openSettings();
    await typeConfirmation('DELET');
    expect(getControl('Delete')).toBeDisabled();
  });

  test('accepts any case, and removes records, photos, cached exports and settings', async () => {
    const app = await openSettings({ settings: { weightUnit: 'oz' } });
    await typeConfirmation('delete ');
    await pressButton('Export first');
    expect(app.cachedFiles.size).toBe(1);
    await pressButton('Delete');
    expect(await app.readRecords()).toEqual({
      settings: { weightUnit: 'g', dateFormat: 'dmy' },
      hens: [],
      eggs: [],
    });
    expect([app.photoFileNames.size, app.cachedFiles.size]).toEqual([0, 0]);
  });

  test('resets the comparison draft', async () => {
    await renderApp({ hens: [PEPPER] });
    await pressButton('Compare');
    await selectOption('Hens');
    await pressButton('Back');
    await pressButton('Settings');
    await typeConfirmation('DELETE');
    await pressButton('Delete');
    await pressButton('Compare');
    expect(getControl('Eggs', 'radio')).toBeChecked();
  });

  test('that fails says so and keeps the photos', async () => {
    const app = await openSettings();
    await typeConfirmation('DELETE');
    app.failStatements(/DELETE FROM settings/);
    await pressButton('Delete');
    expectText('Could not save, please try again');
    expect([...app.photoFileNames]).toEqual(['pepper.jpg']);
  });
});
