import type { Locator, Page } from '@playwright/test';
import { EXPORT_FORMAT_VERSION } from '@/lib/backup/export-format';
import type { JournalRecords } from '@/lib/storage/bulk-write';

type Role = Parameters<Page['getByRole']>[0];

/** Finds the last match, because an open sheet comes after the screen beneath it. */
export function findControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressControl(page: Page, name: string | RegExp, role?: Role): Promise<void> {
  return findControl(page, name, role).click();
}

export function fillField(page: Page, name: string | RegExp, text: string): Promise<void> {
  return findControl(page, name, 'textbox').fill(text);
}

export function serializeRecords(records: JournalRecords): string {
  return JSON.stringify({
    appSchemaVersion: EXPORT_FORMAT_VERSION,
    exportedAt: new Date(),
    ...records,
  });
}

/** Presses "Import records" and picks a file, given as a path or as its content. */
export async function chooseImportFile(page: Page, file: string | Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, /^Import records/);
  await (
    await fileChooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name: 'backup.json', mimeType: 'application/json', buffer: file },
  );
}

/** Merges `file` into the records, from a screen that has "Import records". */
export async function mergeImportFile(page: Page, file: string | Buffer): Promise<void> {
  await chooseImportFile(page, file);
  await pressControl(page, 'Merge');
  await pressControl(page, 'Done');
}
