// The screens, sheets and states that the screenshots and the accessibility tests visit.
import type { Page } from '@playwright/test';
import { generateRecords } from '@/dev/sample-records';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { pressControl, serializeRecords } from './preview-actions';
import {
  enterText,
  importText,
  pressButton,
  scrollDown,
  scrollToHeading,
  searchHens,
  selectOption,
  toggleCheckbox,
  toggleSwitch,
  waitForText,
  type Step,
} from './scene-steps';

interface Scene {
  name: string;
  /** The preview's `fail` option. */
  failure?: string;
  steps: Step[];
}

const EGG_ROW = /^(Today|Yesterday|\d\d\/\d\d\/\d{4})/;
const COMPARED_HENS = ['Pepper', 'Juniper', 'Cocoa', 'Olive'];
const OTHER_BACKUP = serializeRecords(
  generateRecords({ henCount: 2, eggCount: 67, today: toCalendarDate(new Date()), seed: 5 }),
);

const OPEN_HEN = [searchHens('Pepper'), pressButton(/^Pepper/), waitForText('Mean weight')];
const OPEN_EGG = [
  ...OPEN_HEN,
  scrollDown(400),
  (page: Page) => page.getByRole('button', { name: EGG_ROW }).first().click(),
];
const OPEN_EGG_FORM = [searchHens('Pepper'), pressButton(/^Add egg for Pepper/)];
const OPEN_HISTORY = [...OPEN_HEN, pressButton('History')];
const OPEN_BATCH = [
  pressButton('Log eggs'),
  toggleSwitch(/^No defects/),
  toggleCheckbox(/^Cocoa/),
  enterText(/^Weight for Cocoa/, '66'),
];
const CHOOSE_EGGS = COMPARED_HENS.flatMap((name): Step[] => [
  searchHens(name),
  pressButton(new RegExp(`^${name}`)),
  (page) => page.getByRole('checkbox', { name: EGG_ROW }).first().click(),
  pressButton('Back'),
]);
const CHOOSE_HENS = [
  pressButton('Compare'),
  selectOption('Hens'),
  pressButton(/^Choose hens/),
  ...COMPARED_HENS.flatMap((name) => [searchHens(name), toggleCheckbox(new RegExp(`^${name}`))]),
];
const OPEN_IMPORT = [
  pressButton('Settings'),
  importText(OTHER_BACKUP),
  waitForText('Merge with my records'),
];

/** In order, from a fresh install. */
export const EMPTY_SCENES: Scene[] = [
  { name: 'database-error', failure: 'open', steps: [waitForText('Could not open')] },
  { name: 'first-launch', steps: [waitForText('Get started')] },
  { name: 'flock-empty', steps: [pressButton('Get started'), waitForText('No hens yet')] },
  { name: 'compare-no-hens', steps: [pressButton('Compare')] },
  { name: 'hen-form-invalid', steps: [pressButton('Add hen'), pressButton('Save')] },
  {
    name: 'hen-form-photo-denied',
    failure: 'photo',
    steps: [pressButton('Add hen'), pressButton('Choose photo')],
  },
  {
    name: 'flock-all-retired',
    steps: [
      pressButton('Add hen'),
      enterText('Name', 'Wren'),
      selectOption('Retired'),
      pressButton('Save'),
      waitForText('Hen saved'),
    ],
  },
  {
    name: 'retired-prompt',
    steps: [toggleCheckbox('Show retired'), pressButton('Add egg for Wren')],
  },
  { name: 'hen-detail-empty', steps: [pressButton(/^Wren/)] },
  { name: 'history-empty', steps: [pressButton(/^Wren/), pressButton('History')] },
  { name: 'day-empty', steps: [toggleCheckbox('Show retired'), pressButton(/^Sunday/)] },
];

/** In any order, with the sample flock loaded. None changes a record. */
export const SAMPLE_SCENES: Scene[] = [
  { name: 'flock', steps: [waitForText('in 7 days')] },
  { name: 'flock-scrolled', steps: [waitForText('in 7 days'), scrollDown(420)] },
  { name: 'flock-search', steps: [searchHens('no such hen')] },
  { name: 'day-eggs', steps: [pressButton(/^Sunday/)] },
  { name: 'hen-form', steps: [pressButton('Add hen'), enterText('Name', 'Pepper')] },
  {
    name: 'date-picker',
    steps: [pressButton('Add hen'), (page) => pressControl(page, 'Hatch date', 'combobox')],
  },
  {
    name: 'discard-prompt',
    steps: [pressButton('Add hen'), enterText('Name', 'Fern'), pressButton('Cancel')],
  },
  { name: 'hen-detail', steps: OPEN_HEN },
  { name: 'hen-detail-scrolled', steps: [...OPEN_HEN, scrollDown(800)] },
  { name: 'hen-detail-loading', failure: 'stall', steps: OPEN_HEN.slice(0, -1) },
  { name: 'hen-detail-failed', failure: 'read', steps: OPEN_HEN.slice(0, -1) },
  { name: 'hen-delete', steps: [...OPEN_HEN, pressButton('Delete')] },
  {
    name: 'egg-filter',
    steps: [...OPEN_HEN, pressButton('Filter'), toggleCheckbox('Light brown')],
  },
  {
    name: 'egg-filter-applied',
    steps: [
      ...OPEN_HEN,
      pressButton('Filter'),
      toggleCheckbox('Rough'),
      pressButton(/^Show \d/),
      scrollDown(200),
    ],
  },
  {
    name: 'egg-filter-no-match',
    steps: [
      ...OPEN_HEN,
      pressButton('Filter'),
      toggleCheckbox('Blue'),
      pressButton(/^Show \d/),
      scrollDown(2000),
    ],
  },
  {
    name: 'egg-form',
    steps: [
      ...OPEN_EGG_FORM,
      pressButton('Same as last egg'),
      enterText('Weight', '58.4'),
      scrollDown(-2000),
    ],
  },
  { name: 'egg-form-empty-error', steps: [...OPEN_EGG_FORM, pressButton('Save')] },
  {
    name: 'egg-form-invalid',
    steps: [
      ...OPEN_EGG_FORM,
      toggleCheckbox('Calcium deposits'),
      enterText(/^Thickness/, '1.5'),
      scrollDown(-2000),
      pressButton('Save'),
    ],
  },
  {
    name: 'egg-form-save-failed',
    failure: 'write',
    steps: [...OPEN_EGG_FORM, enterText('Weight', '58.4'), pressButton('Save')],
  },
  {
    name: 'egg-form-hen-picker',
    steps: [pressButton('Compare'), pressButton('Add egg'), pressButton('Choose hen')],
  },
  { name: 'egg-edit', steps: [...OPEN_EGG, pressButton('Edit')] },
  { name: 'egg-detail', steps: OPEN_EGG },
  {
    name: 'egg-detail-added',
    steps: [...OPEN_EGG, pressButton('Add to comparison'), scrollDown(2000)],
  },
  { name: 'egg-not-found', failure: 'missing', steps: OPEN_EGG },
  { name: 'egg-delete', steps: [...OPEN_EGG, pressButton('Delete')] },
  { name: 'history', steps: OPEN_HISTORY },
  { name: 'history-dense', steps: [...OPEN_HISTORY, selectOption('All')] },
  {
    name: 'history-counts',
    steps: [...OPEN_HISTORY, selectOption('1 year'), scrollToHeading('Colour')],
  },
  {
    name: 'history-calendar',
    steps: [...OPEN_HISTORY, pressButton('Previous month'), scrollToHeading('Calendar')],
  },
  {
    name: 'history-egg-list',
    steps: [...OPEN_HISTORY, pressButton('List eggs of the weight chart')],
  },
  { name: 'compare-empty', steps: [pressButton('Compare')] },
  {
    name: 'compare-egg-picker',
    steps: [pressButton('Compare'), pressButton(/^Choose eggs/), ...CHOOSE_EGGS.slice(0, 3)],
  },
  {
    name: 'compare-eggs',
    steps: [
      pressButton('Compare'),
      pressButton(/^Choose eggs/),
      ...CHOOSE_EGGS,
      pressButton('Done'),
    ],
  },
  { name: 'compare-limit', steps: [...CHOOSE_HENS, searchHens('Dot'), toggleCheckbox(/^Dot/)] },
  { name: 'compare-hens', steps: [...CHOOSE_HENS, pressButton('Done')] },
  { name: 'compare-hens-scrolled', steps: [...CHOOSE_HENS, pressButton('Done'), scrollDown(2000)] },
  {
    name: 'log-eggs',
    steps: [
      ...OPEN_BATCH,
      toggleSwitch(/^Same as last egg/),
      toggleCheckbox(/^Dot/),
      enterText(/^Weight for Dot/, '61.5'),
    ],
  },
  {
    name: 'log-eggs-invalid',
    steps: [...OPEN_BATCH, enterText(/^Weight for Cocoa/, '660'), pressButton('Save 1 egg')],
  },
  { name: 'log-eggs-details', steps: [...OPEN_BATCH, pressButton(/^Details for Cocoa/)] },
  { name: 'settings', steps: [pressButton('Settings')] },
  { name: 'about', steps: [pressButton('Settings'), pressButton('About these records')] },
  {
    name: 'export-progress',
    failure: 'stall',
    steps: [pressButton('Settings'), pressButton(/^Export all records/)],
  },
  {
    name: 'export-failed',
    failure: 'write',
    steps: [pressButton('Settings'), pressButton(/^Export all records/)],
  },
  { name: 'import-merge', steps: OPEN_IMPORT },
  { name: 'import-replace', steps: [...OPEN_IMPORT, selectOption(/^Replace/)] },
  { name: 'import-progress', failure: 'stall', steps: [...OPEN_IMPORT, pressButton('Merge')] },
  { name: 'import-rejected', steps: [pressButton('Settings'), importText('{"hens": [')] },
  {
    name: 'import-finished',
    steps: [
      pressButton('Settings'),
      importText(
        serializeRecords({ settings: { weightUnit: 'g', dateFormat: 'dmy' }, hens: [], eggs: [] }),
      ),
      pressButton('Merge'),
    ],
  },
  { name: 'delete-all', steps: [pressButton('Settings'), pressButton('Delete all data')] },
];

/** Longer than the sheet animation and the spinner delay. */
const SETTLE_MS = 450;

export async function openScene(page: Page, scene: Scene, fontScale = 1): Promise<void> {
  await page.goto(`/?fontScale=${fontScale}&fail=${scene.failure ?? ''}`);
  for (const step of scene.steps) await step(page);
  await page.waitForTimeout(SETTLE_MS);
}
