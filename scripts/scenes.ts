// The screens, sheets and states that the screenshots and the accessibility tests visit.
import type { Page } from '@playwright/test';
import { generateRecords } from '@/dev/sample-records';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import {
  chooseImportFile,
  fillField,
  findControl,
  pressControl,
  serializeRecords,
} from './preview-actions';

type Step = (page: Page) => Promise<unknown>;

interface Scene {
  name: string;
  /** The preview's `fail` option. */
  failure?: string;
  steps: Step[];
}

const press =
  (name: string | RegExp): Step =>
  (page) =>
    pressControl(page, name);
const select =
  (name: string | RegExp): Step =>
  (page) =>
    pressControl(page, name, 'radio');
const check =
  (name: string | RegExp): Step =>
  (page) =>
    pressControl(page, name, 'checkbox');
const toggle =
  (name: RegExp): Step =>
  (page) =>
    pressControl(page, name, 'switch');
const fill =
  (name: string | RegExp, text: string): Step =>
  (page) =>
    fillField(page, name, text);
const waitForText =
  (text: string): Step =>
  (page) =>
    page.getByText(text).last().waitFor();
const importText =
  (text: string): Step =>
  (page) =>
    chooseImportFile(page, Buffer.from(text));
const scrollToHeading =
  (name: string): Step =>
  (page) =>
    findControl(page, name, 'heading').evaluate((heading) => heading.scrollIntoView());
const search =
  (text: string): Step =>
  async (page) => {
    const input = findControl(page, 'Search hens', 'textbox');
    await findControl(page, 'Done').or(findControl(page, 'Add hen')).last().waitFor();
    if (await input.isVisible()) await input.fill(text);
  };
const scrollDown =
  (distance: number): Step =>
  async (page) => {
    await page.mouse.move(8, 300);
    await page.mouse.wheel(0, distance);
  };

const EGG_ROW = /^(Today|Yesterday|\d\d\/\d\d\/\d{4})/;
const COMPARED_HENS = ['Pepper', 'Juniper', 'Cocoa', 'Olive'];
const OTHER_BACKUP = serializeRecords(
  generateRecords({ henCount: 2, eggCount: 67, today: toCalendarDate(new Date()), seed: 5 }),
);

const openHen = [search('Pepper'), press(/^Pepper/), waitForText('Mean weight')];
const openEgg = [
  ...openHen,
  scrollDown(400),
  (page: Page) => page.getByRole('button', { name: EGG_ROW }).first().click(),
];
const openEggForm = [search('Pepper'), press(/^Add egg for Pepper/)];
const openHistory = [...openHen, press('History')];
const openBatch = [
  press('Log eggs'),
  toggle(/^No defects/),
  check(/^Cocoa/),
  fill(/^Weight for Cocoa/, '66'),
];
const chooseEggs = COMPARED_HENS.flatMap((name): Step[] => [
  search(name),
  press(new RegExp(`^${name}`)),
  (page) => page.getByRole('checkbox', { name: EGG_ROW }).first().click(),
  press('Back'),
]);
const chooseHens = [
  press('Compare'),
  select('Hens'),
  press(/^Choose hens/),
  ...COMPARED_HENS.flatMap((name) => [search(name), check(new RegExp(`^${name}`))]),
];
const openImport = [
  press('Settings'),
  importText(OTHER_BACKUP),
  waitForText('Merge with my records'),
];

/** In order, from a fresh install. */
export const EMPTY_SCENES: Scene[] = [
  { name: 'database-error', failure: 'open', steps: [waitForText('Could not open')] },
  { name: 'first-launch', steps: [waitForText('Get started')] },
  { name: 'flock-empty', steps: [press('Get started'), waitForText('No hens yet')] },
  { name: 'compare-no-hens', steps: [press('Compare')] },
  { name: 'hen-form-invalid', steps: [press('Add hen'), press('Save')] },
  {
    name: 'hen-form-photo-denied',
    failure: 'photo',
    steps: [press('Add hen'), press('Choose photo')],
  },
  {
    name: 'flock-all-retired',
    steps: [
      press('Add hen'),
      fill('Name', 'Wren'),
      select('Retired'),
      press('Save'),
      waitForText('Hen saved'),
    ],
  },
  { name: 'retired-prompt', steps: [check('Show retired'), press('Add egg for Wren')] },
  { name: 'hen-detail-empty', steps: [press(/^Wren/)] },
  { name: 'history-empty', steps: [press(/^Wren/), press('History')] },
  { name: 'day-empty', steps: [check('Show retired'), press(/^Sunday/)] },
];

/** In any order, with the sample flock loaded. None changes a record. */
export const SAMPLE_SCENES: Scene[] = [
  { name: 'flock', steps: [waitForText('in 7 days')] },
  { name: 'flock-scrolled', steps: [waitForText('in 7 days'), scrollDown(420)] },
  { name: 'flock-search', steps: [search('no such hen')] },
  { name: 'day-eggs', steps: [press(/^Sunday/)] },
  { name: 'hen-form', steps: [press('Add hen'), fill('Name', 'Pepper')] },
  {
    name: 'date-picker',
    steps: [press('Add hen'), (page) => pressControl(page, 'Hatch date', 'combobox')],
  },
  { name: 'discard-prompt', steps: [press('Add hen'), fill('Name', 'Fern'), press('Cancel')] },
  { name: 'hen-detail', steps: openHen },
  { name: 'hen-detail-scrolled', steps: [...openHen, scrollDown(800)] },
  { name: 'hen-detail-loading', failure: 'stall', steps: openHen.slice(0, -1) },
  { name: 'hen-detail-failed', failure: 'read', steps: openHen.slice(0, -1) },
  { name: 'hen-delete', steps: [...openHen, press('Delete')] },
  { name: 'egg-filter', steps: [...openHen, press('Filter'), check('Light brown')] },
  {
    name: 'egg-filter-applied',
    steps: [...openHen, press('Filter'), check('Rough'), press(/^Show \d/), scrollDown(200)],
  },
  {
    name: 'egg-filter-no-match',
    steps: [...openHen, press('Filter'), check('Blue'), press(/^Show \d/), scrollDown(2000)],
  },
  {
    name: 'egg-form',
    steps: [...openEggForm, press('Same as last egg'), fill('Weight', '58.4'), scrollDown(-2000)],
  },
  { name: 'egg-form-empty-error', steps: [...openEggForm, press('Save')] },
  {
    name: 'egg-form-invalid',
    steps: [
      ...openEggForm,
      check('Calcium deposits'),
      fill(/^Thickness/, '1.5'),
      scrollDown(-2000),
      press('Save'),
    ],
  },
  {
    name: 'egg-form-save-failed',
    failure: 'write',
    steps: [...openEggForm, fill('Weight', '58.4'), press('Save')],
  },
  { name: 'egg-form-hen-picker', steps: [press('Compare'), press('Add egg'), press('Choose hen')] },
  { name: 'egg-edit', steps: [...openEgg, press('Edit')] },
  { name: 'egg-detail', steps: openEgg },
  { name: 'egg-detail-added', steps: [...openEgg, press('Add to comparison'), scrollDown(2000)] },
  { name: 'egg-not-found', failure: 'missing', steps: openEgg },
  { name: 'egg-delete', steps: [...openEgg, press('Delete')] },
  { name: 'history', steps: openHistory },
  { name: 'history-dense', steps: [...openHistory, select('All')] },
  { name: 'history-counts', steps: [...openHistory, select('1 year'), scrollToHeading('Colour')] },
  {
    name: 'history-calendar',
    steps: [...openHistory, press('Previous month'), scrollToHeading('Calendar')],
  },
  { name: 'history-egg-list', steps: [...openHistory, press('List eggs of the weight chart')] },
  { name: 'compare-empty', steps: [press('Compare')] },
  {
    name: 'compare-egg-picker',
    steps: [press('Compare'), press(/^Choose eggs/), ...chooseEggs.slice(0, 3)],
  },
  {
    name: 'compare-eggs',
    steps: [press('Compare'), press(/^Choose eggs/), ...chooseEggs, press('Done')],
  },
  { name: 'compare-limit', steps: [...chooseHens, search('Dot'), check(/^Dot/)] },
  { name: 'compare-hens', steps: [...chooseHens, press('Done')] },
  { name: 'compare-hens-scrolled', steps: [...chooseHens, press('Done'), scrollDown(2000)] },
  {
    name: 'log-eggs',
    steps: [
      ...openBatch,
      toggle(/^Same as last egg/),
      check(/^Dot/),
      fill(/^Weight for Dot/, '61.5'),
    ],
  },
  {
    name: 'log-eggs-invalid',
    steps: [...openBatch, fill(/^Weight for Cocoa/, '660'), press('Save 1 egg')],
  },
  { name: 'log-eggs-details', steps: [...openBatch, press(/^Details for Cocoa/)] },
  { name: 'settings', steps: [press('Settings')] },
  { name: 'about', steps: [press('Settings'), press('About these records')] },
  {
    name: 'export-progress',
    failure: 'stall',
    steps: [press('Settings'), press(/^Export all records/)],
  },
  {
    name: 'export-failed',
    failure: 'write',
    steps: [press('Settings'), press(/^Export all records/)],
  },
  { name: 'import-merge', steps: openImport },
  { name: 'import-replace', steps: [...openImport, select(/^Replace/)] },
  { name: 'import-progress', failure: 'stall', steps: [...openImport, press('Merge')] },
  { name: 'import-rejected', steps: [press('Settings'), importText('{"hens": [')] },
  {
    name: 'import-finished',
    steps: [
      press('Settings'),
      importText(
        serializeRecords({ settings: { weightUnit: 'g', dateFormat: 'dmy' }, hens: [], eggs: [] }),
      ),
      press('Merge'),
    ],
  },
  { name: 'delete-all', steps: [press('Settings'), press('Delete all data')] },
];

/** Longer than the sheet animation and the spinner delay. */
const SETTLE_MS = 450;

export async function openScene(page: Page, scene: Scene, fontScale = 1): Promise<void> {
  await page.goto(`/?fontScale=${fontScale}&fail=${scene.failure ?? ''}`);
  for (const step of scene.steps) await step(page);
  await page.waitForTimeout(SETTLE_MS);
}
