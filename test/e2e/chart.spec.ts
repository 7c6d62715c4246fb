import { expect } from '@playwright/test';
import { mergeImportFile, pressControl } from '@/scripts/preview-actions';
import { expectText, launchApp, test } from './fixtures';

/** Opens Pepper's whole history and returns the page coordinates of her second weight, 61.2 g. */
async function locateSecondPoint(page) {
  await launchApp(page);
  await mergeImportFile(page, 'test/fixtures/export-v1.json');
  await pressControl(page, /^Pepper/);
  await pressControl(page, 'History');
  await pressControl(page, 'All', 'radio');
  const chart = page.getByRole('img', { name: /^Weight chart.*5 of 6/ });
  const dotPath = await chart.locator('path').last().getAttribute('d');
  const [, x, y] = [...dotPath.matchAll(/M([\d.]+) ([\d.]+)/g)][1];
  const box = await chart.boundingBox();
  return { x: box.x + Number(x), y: box.y + Number(y) };
}

test('a tap near a chart point lands on that egg', async ({ page }) => {
  const { x, y } = await locateSecondPoint(page);
  await page.mouse.click(x + 8, y + 8);
  await expect(page.getByRole('link', { name: 'Pepper · 14/10/2026' })).toBeVisible();
});

test('press and hold shows a readout and opens nothing', async ({ page }) => {
  const { x, y } = await locateSecondPoint(page);
  await page.mouse.move(x + 5, y + 40);
  await page.mouse.down();
  await expectText(page, /^14\/10\/2026\s· 61\.2\sg$/);
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Pepper’s history' })).toBeVisible();
});
