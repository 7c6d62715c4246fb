import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { chooseImportFile, fillField, findControl, pressControl } from '@/scripts/preview-actions';
import { addHen, expectText, launchApp, test } from './fixtures';

async function downloadExport(page) {
  const download = page.waitForEvent('download');
  await pressControl(page, /^Export all records/);
  const filePath = await (await download).path();
  const { hens, eggs } = JSON.parse(await readFile(filePath, 'utf8'));
  return { filePath, hens, eggs };
}

test('six logged weights give 6 eggs and 62.0 g, also after a reload', async ({ page }) => {
  await launchApp(page);
  await addHen(page, 'Pepper');
  await pressControl(page, /^Pepper/);
  for (const weight of ['62', '61', '67', '57', '63', '62']) {
    await pressControl(page, 'Add egg');
    await fillField(page, 'Weight', weight);
    await pressControl(page, 'Save');
  }
  const meanWeightTile = page.getByText('Mean weight').locator('../..');
  await expect(meanWeightTile).toContainText('62.0 g6 of 6 weighed');
  await page.reload();
  await pressControl(page, /^Pepper.*6\seggs/);
  await expect(meanWeightTile).toContainText('62.0 g6 of 6 weighed');
});

test("a keeper's week ends with a restore from a downloaded file", async ({ page }) => {
  await launchApp(page);
  await addHen(page, 'Pepper');
  await addHen(page, 'Chloé 🐔');

  await test.step('log two days', async () => {
    for (const [date, weights] of [
      ['2026-03-01', ['58', '64']],
      ['2026-03-02', ['85', '66']],
    ]) {
      await pressControl(page, 'Log eggs');
      await pressControl(page, 'Laid', 'combobox');
      await fillField(page, 'Laid', date);
      await pressControl(page, 'Done');
      for (const [index, name] of ['Pepper', 'Chloé 🐔'].entries()) {
        await pressControl(page, name, 'checkbox');
        await page.keyboard.type(weights[index]);
      }
      await pressControl(page, 'Save 2 eggs');
    }
  });

  await test.step('correct a weight and retire the hen', async () => {
    await pressControl(page, /^Pepper/);
    await pressControl(page, /85\.0 g/);
    await pressControl(page, 'Edit');
    await fillField(page, 'Weight', '59');
    await pressControl(page, 'Save');
    await expectText(page, '58.5 g');
    await pressControl(page, 'Edit');
    await pressControl(page, 'Retired', 'radio');
    await pressControl(page, 'Save');
    await pressControl(page, 'Back');
  });

  await test.step('compare the hens', async () => {
    await pressControl(page, 'Compare');
    await pressControl(page, 'Hens', 'radio');
    await pressControl(page, /^Choose hens/);
    await pressControl(page, /^Pepper/, 'checkbox');
    await pressControl(page, /^Chloé/, 'checkbox');
    await pressControl(page, 'Done');
    await expect(page.getByLabel('Mean weight. Pepper: 58.5 g. Chloé 🐔: 65.0 g.')).toBeVisible();
    await pressControl(page, 'Back');
  });

  await pressControl(page, 'Settings');
  const backup = await downloadExport(page);
  await pressControl(page, 'Delete all data');
  await fillField(page, 'Type DELETE to confirm', 'delete');
  await pressControl(page, 'Delete');
  await expectText(page, 'No hens yet');
  await chooseImportFile(page, backup.filePath);
  await pressControl(page, /^Replace my records/, 'radio');
  await pressControl(page, 'Replace');
  await expectText(page, 'Added 2 hens and 4 eggs.');
  await pressControl(page, 'Done');
  await pressControl(page, 'Settings');
  expect(await downloadExport(page)).toMatchObject({ hens: backup.hens, eggs: backup.eggs });
});

test('a chosen photo is still shown after a reload', async ({ page }) => {
  await launchApp(page);
  await pressControl(page, 'Add hen');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await findControl(page, 'Change photo').waitFor();
  await fillField(page, 'Name', 'Pepper');
  await pressControl(page, 'Save');
  await expectText(page, 'Hen saved');
  await page.reload();
  await expect(page.getByTestId('hen-photo').locator('img')).toHaveJSProperty('naturalWidth', 512);
});

test('an invalid Save scrolls the error into view', async ({ page }) => {
  await launchApp(page, '?sample');
  await pressControl(page, 'Add egg for Pepper');
  await fillField(page, 'Weight', '500');
  await fillField(page, 'Notes', 'Scrolls to the end of the form');
  await pressControl(page, 'Save');
  await expect(page.getByText('20–120 g')).toBeInViewport();
});

test('?sample does not load over existing records', async ({ page }) => {
  await launchApp(page);
  await addHen(page, 'Fern');
  await page.goto('/?sample');
  await pressControl(page, 'Settings');
  await expectText(page, /1\shen, 0\seggs/);
});

test('a second tab says that the preview is already open', async ({ page, context }) => {
  await launchApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expectText(secondPage, /open in another tab/);
});
