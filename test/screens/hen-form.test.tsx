import { screen } from '@testing-library/react-native';
import { WRITE_STATEMENT } from '../fakes/journal';
import {
  enterText,
  expectNoText,
  expectScreen,
  expectText,
  openHen,
  pickDateTime,
  pressButton,
  pressButtonTwice,
  renderApp,
  selectOption,
  toggleCheckbox,
} from '../support/app-driver';
import { createEggFixture, createHenFixture, PEPPER } from '../support/records';

async function openNewHenForm(options?) {
  const app = await renderApp(options);
  await pressButton('Add hen');
  await enterText('Name', 'Fern');
  return app;
}

async function openPepperForm(options) {
  const app = await renderApp(options);
  await openHen('Pepper');
  await pressButton('Edit');
  return app;
}

test('every field is stored, with the name trimmed', async () => {
  const app = await openNewHenForm();
  await enterText('Name', '  Fern ');
  await pickDateTime('Hatch date', '2026-04-01');
  await selectOption('Retired');
  await enterText('Notes', 'Blue ring');
  await pressButton('Save');
  expect((await app.readRecords()).hens).toMatchObject([
    { name: 'Fern', breed: null, hatchDate: '2026-04-01', status: 'retired', notes: 'Blue ring' },
  ]);
});

test('a rename shows on Hen detail', async () => {
  await openPepperForm({ hens: [PEPPER] });
  await enterText('Name', 'Salt');
  await pressButton('Save');
  expectScreen('Salt');
});

test('a duplicate name warns and still saves', async () => {
  const app = await openNewHenForm({ hens: [PEPPER] });
  await enterText('Name', 'pepper');
  expectText('You already have an active hen called Pepper.');
  await pressButton('Save');
  expect((await app.readRecords()).hens).toHaveLength(2);
});

test('the duplicate warning appears when a retired hen becomes active', async () => {
  await renderApp({ hens: [PEPPER, createHenFixture({ name: 'PEPPER', status: 'retired' })] });
  await toggleCheckbox('Show retired');
  await openHen('PEPPER');
  await pressButton('Edit');
  expectNoText(/already have/);
  await selectOption('Active');
  expectText(/already have/);
});

test('a hatch date after the first egg names that date', async () => {
  await openPepperForm({ hens: [PEPPER], eggs: [createEggFixture({ laidDate: '2026-10-13' })] });
  await pickDateTime('Hatch date', '2026-11-01');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/first egg was laid on 13\/10\/2026/);
});

test('a breed suggestion fills the field', async () => {
  await openNewHenForm({ hens: [PEPPER] });
  await pressButton('Sussex');
  expect(screen.getByLabelText('Breed')).toHaveDisplayValue('Sussex');
});

test('a counter appears near the limit', async () => {
  await openNewHenForm();
  expectNoText(/\/40$/);
  await enterText('Name', 'a'.repeat(35));
  expectText('35/40');
});

test('a double tap on Save creates one hen', async () => {
  const app = await openNewHenForm();
  await pressButtonTwice('Save');
  expect((await app.readRecords()).hens).toHaveLength(1);
});

test('a failed write shows the message and keeps the form', async () => {
  const app = await openNewHenForm();
  app.failStatements(WRITE_STATEMENT);
  await pressButton('Save');
  expectText('Could not save, please try again');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fern');
});

describe('Cancel', () => {
  test('leaves an unedited form at once', async () => {
    await openPepperForm({ hens: [PEPPER] });
    await pressButton('Cancel');
    expectScreen('Pepper');
  });

  test('asks first, and "Keep editing" keeps the text', async () => {
    await openNewHenForm();
    await pressButton('Cancel');
    expectText('Discard changes?');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fern');
  });

  test('then "Discard" leaves without saving', async () => {
    await openNewHenForm();
    await pressButton('Cancel');
    await pressButton('Discard');
    expectText('No hens yet');
  });
});

describe('photo', () => {
  const photographedFlock = { hens: [{ ...PEPPER, photoUri: 'old.jpg' }] };

  test('is not requested until it is chosen', async () => {
    const { services } = await openNewHenForm();
    expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();
  });

  test('denial shows the message, and the hen saves without a photo', async () => {
    const app = await openNewHenForm();
    app.services.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await pressButton('Choose photo');
    expectText('Photo access is off; you can enable it in Settings');
    await pressButton('Save');
    expect((await app.readRecords()).hens).toMatchObject([{ photoUri: null }]);
  });

  test("denial offers the phone's settings", async () => {
    const { services } = await openNewHenForm();
    services.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await pressButton('Choose photo');
    await pressButton('Open phone settings');
    expect(services.photoPicker.openPermissionSettings).toHaveBeenCalledTimes(1);
  });

  test('replacement leaves only the new file', async () => {
    const app = await openPepperForm(photographedFlock);
    await pressButton('Change photo');
    await pressButton('Save');
    const { photoUri } = (await app.readRecords()).hens[0];
    expect(photoUri).not.toBe('old.jpg');
    expect([...app.photoFileNames]).toEqual([photoUri]);
  });

  test('removal leaves no file', async () => {
    const app = await openPepperForm(photographedFlock);
    await pressButton('Remove photo');
    await pressButton('Save');
    expect([...app.photoFileNames]).toEqual([]);
  });

  test('replacement that fails to save and is discarded leaves only the old file', async () => {
    const app = await openPepperForm(photographedFlock);
    await pressButton('Change photo');
    app.failStatements(WRITE_STATEMENT);
    await pressButton('Save');
    await pressButton('Cancel');
    await pressButton('Discard');
    expect([...app.photoFileNames]).toEqual(['old.jpg']);
  });
});
