import type { Page } from '@playwright/test';
import { chooseImportFile, fillField, findControl, pressControl } from './preview-actions';

export type Step = (page: Page) => Promise<unknown>;

export const pressButton =
  (name: string | RegExp): Step =>
  (page) =>
    pressControl(page, name);
export const selectOption =
  (name: string | RegExp): Step =>
  (page) =>
    pressControl(page, name, 'radio');
export const toggleCheckbox =
  (name: string | RegExp): Step =>
  (page) =>
    pressControl(page, name, 'checkbox');
export const toggleSwitch =
  (name: RegExp): Step =>
  (page) =>
    pressControl(page, name, 'switch');
export const enterText =
  (name: string | RegExp, text: string): Step =>
  (page) =>
    fillField(page, name, text);
export const waitForText =
  (text: string): Step =>
  (page) =>
    page.getByText(text).last().waitFor();
export const importText =
  (text: string): Step =>
  (page) =>
    chooseImportFile(page, Buffer.from(text));
export const scrollToHeading =
  (name: string): Step =>
  (page) =>
    findControl(page, name, 'heading').evaluate((heading) => heading.scrollIntoView());
export const searchHens =
  (text: string): Step =>
  async (page) => {
    const input = findControl(page, 'Search hens', 'textbox');
    await findControl(page, 'Done').or(findControl(page, 'Add hen')).last().waitFor();
    if (await input.isVisible()) await input.fill(text);
  };
export const scrollDown =
  (distance: number): Step =>
  async (page) => {
    await page.mouse.move(8, 300);
    await page.mouse.wheel(0, distance);
  };
