import { readImportFile } from '@/lib/backup/import-file';
import { writeJsonExport } from '@/lib/backup/json-export';
import type { JournalRepository } from '@/lib/storage/journal-repository';

const EXPORTED_AT = '2027-01-11T08:00:00.000Z';

export function createImportSource(text: string) {
  return { byteCount: Buffer.byteLength(text), readText: async () => text };
}

/** Returns a format 1 file without records, overlaid with `overrides`. */
export function createExportText(overrides: object): string {
  const settings = { weightUnit: 'g', dateFormat: 'dmy', schemaVersion: 1 };
  return JSON.stringify({
    appSchemaVersion: 1,
    exportedAt: EXPORTED_AT,
    settings,
    hens: [],
    eggs: [],
    ...overrides,
  });
}

export function readImportText(text: string) {
  return readImportFile(createImportSource(text));
}

export async function exportToText(repository: JournalRepository): Promise<string> {
  let text = '';
  const appendText = async (chunk: string) => void (text += chunk);
  await repository.readSnapshot((snapshot) =>
    writeJsonExport(snapshot, new Date(EXPORTED_AT), appendText, () => undefined),
  );
  return text;
}
