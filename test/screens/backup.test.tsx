import { screen } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectScreen,
  expectText,
  getControl,
  press,
  pressTwice,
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
  await press('Settings');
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
      await press(label);
      expect(app.sharedFiles).toMatchObject([{ name }]);
      expectText(expectedText);
    },
  );

  test('cannot be started twice', async () => {
    const app = await openSettings();
    await pressTwice('Export all records');
    expect(app.sharedFiles).toHaveLength(1);
  });

  test('shows progress while it runs', async () => {
    const app = await openSettings();
    jest.spyOn(app.repository, 'readSnapshot').mockReturnValue(new Promise(() => undefined));
    await press('Export all records');
    expect(screen.getByRole('progressbar', { name: 'Creating the file' })).toBeVisible();
  });

  test('keeps Settings open while it runs', async () => {
    const app = await openSettings();
    jest.spyOn(app.repository, 'readSnapshot').mockReturnValue(new Promise(() => undefined));
    await press('Export all records');
    await press('Back');
    expectScreen('Settings');
  });

  test('that fails says so and shares nothing', async () => {
    const app = await openSettings();
    app.failStatements(/FROM eggs/);
    await press('Export all records');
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
    await press('Export all records');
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
    await press('Merge');
    expectText('Added 4 hens and 11 eggs.');
    await press('Done');
    expectText('Your records · 5 hens, 13 eggs');
  });

  test('cannot be confirmed twice', async () => {
    const app = await openSettings();
    const importSpy = jest.spyOn(app.repository, 'importRecords');
    await app.importText(fixtureText);
    await pressTwice('Merge');
    expect(importSpy).toHaveBeenCalledTimes(1);
  });

  test('with Replace deletes the photo of a removed hen', async () => {
    const app = await openSettings();
    await app.importText(fixtureText);
    await selectOption(/^Replace/);
    await press('Replace');
    expect([...app.photoFileNames]).toEqual([]);
  });

  test('with Replace offers "Export first"', async () => {
    const app = await openSettings();
    await app.importText(fixtureText);
    await selectOption(/^Replace/);
    await press('Export first');
    expect(JSON.parse(app.sharedFiles[0].text).eggs).toHaveLength(2);
  });

  test('that fails to write says so and keeps records and photos', async () => {
    const app = await openSettings();
    const expectedRecords = await app.readRecords();
    await app.importText(fixtureText);
    await selectOption(/^Replace/);
    app.failStatements(/INSERT INTO eggs/);
    await press('Replace');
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
    await press('Import records');
    expect(deleteCachedCopy).toHaveBeenCalledTimes(1);
  });

  test('shows no error when the picker is cancelled', async () => {
    await openSettings();
    await press('Import records');
    expectNoText('This file could not be read');
    expectScreen('Settings');
  });
});

describe('Delete all data', () => {
  async function typeConfirmation(text) {
    await press('Delete all data');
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
    await press('Export first');
    expect(app.cachedFiles.size).toBe(1);
    await press('Delete');
    expect(await app.readRecords()).toEqual({
      settings: { weightUnit: 'g', dateFormat: 'dmy' },
      hens: [],
      eggs: [],
    });
    expect([app.photoFileNames.size, app.cachedFiles.size]).toEqual([0, 0]);
  });

  test('resets the comparison draft', async () => {
    await renderApp({ hens: [PEPPER] });
    await press('Compare');
    await selectOption('Hens');
    await press('Back');
    await press('Settings');
    await typeConfirmation('DELETE');
    await press('Delete');
    await press('Compare');
    expect(getControl('Eggs', 'radio')).toBeChecked();
  });

  test('that fails says so and keeps the photos', async () => {
    const app = await openSettings();
    await typeConfirmation('DELETE');
    app.failStatements(/DELETE FROM settings/);
    await press('Delete');
    expectText('Could not save, please try again');
    expect([...app.photoFileNames]).toEqual(['pepper.jpg']);
  });
});
