// Writes every scene to screenshots/<layout>-<scheme>/. An argument filters scenes by name pattern.
import { chromium, type Browser } from '@playwright/test';
import { generateRecords, generateSampleRecords } from '@/dev/sample-records';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { MAX_NAME_LENGTH } from '@/lib/hens/hen';
import type { JournalRecords } from '@/lib/storage/bulk-write';
import { getChromiumOptions } from './chromium';
import { mergeImportFile, pressControl, serializeRecords } from './preview-actions';
import { startPreviewServer } from './preview-server';
import { EMPTY_SCENES, openScene, SAMPLE_SCENES } from './scenes';

const today = toCalendarDate(new Date());
const scenePattern = new RegExp(process.argv[2] ?? '');

/** The sample flock with names of the maximum length, in a flock that lays about 60 eggs a day. */
function createCrowdedRecords(): JournalRecords {
  const sample = generateSampleRecords(today);
  const others = generateRecords({ henCount: 78, eggCount: 400, today, seed: 3 });
  const nameSuffix = ' Featherstonehaugh of the Upper Orchards';
  return {
    ...sample,
    hens: [
      ...sample.hens.map((hen) => ({
        ...hen,
        name: (hen.name + nameSuffix).slice(0, MAX_NAME_LENGTH),
      })),
      ...others.hens.map((hen, index) => ({ ...hen, name: `Ring ${index + 1}` })),
    ],
    eggs: [...sample.eggs, ...others.eggs],
  };
}

const LAYOUTS = [
  { name: 'regular', width: 390, height: 844, fontScale: 1, records: generateSampleRecords(today) },
  { name: 'small', width: 320, height: 568, fontScale: 1, records: createCrowdedRecords() },
  {
    name: 'large-text',
    width: 390,
    height: 844,
    fontScale: 2,
    records: generateSampleRecords(today),
  },
];

async function captureLayout(
  browser: Browser,
  baseURL: string,
  { name, width, height, fontScale, records }: (typeof LAYOUTS)[number],
): Promise<void> {
  for (const scenes of [EMPTY_SCENES, SAMPLE_SCENES]) {
    const page = await browser.newPage({
      baseURL,
      viewport: { width, height },
      deviceScaleFactor: 2,
      locale: 'en-GB',
    });
    if (scenes === SAMPLE_SCENES) {
      await page.goto('/');
      await pressControl(page, 'Get started');
      await mergeImportFile(page, Buffer.from(serializeRecords(records)));
    }
    // The empty scenes build on each other, so none is skipped.
    for (const scene of scenes.filter(
      (each) => scenes === EMPTY_SCENES || scenePattern.test(each.name),
    )) {
      await openScene(page, scene, fontScale);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(150);
        await page.screenshot({ path: `screenshots/${name}-${colorScheme}/${scene.name}.png` });
      }
    }
    await page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getChromiumOptions());
  try {
    await Promise.all(LAYOUTS.map((layout) => captureLayout(browser, server.url, layout)));
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots();
