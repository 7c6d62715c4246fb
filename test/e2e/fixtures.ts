import { test as baseTest, expect, type Page } from '@playwright/test';
import { fillField, pressControl } from '@/scripts/preview-actions';

/** Fails any test whose page logs an error or sends a request beyond the preview server. */
export const test = baseTest.extend({
  page: async ({ page, context, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(error.message));
    page.on('console', (message) => message.type() === 'error' && violations.push(message.text()));
    context.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(`${baseURL}/`) && !url.startsWith('data:'))
        violations.push(`Request to ${url}`);
    });
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

export async function launchApp(page: Page, query = '') {
  await page.goto(`/${query}`);
  await pressControl(page, 'Get started');
}

export async function addHen(page: Page, name: string) {
  await pressControl(page, 'Add hen');
  await fillField(page, 'Name', name);
  await pressControl(page, 'Save');
  await expectText(page, name);
}

export async function expectText(page: Page, text: string | RegExp) {
  await expect(
    page.getByText(text, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
}
