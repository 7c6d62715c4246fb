import type { ProgressListener } from '@/lib/storage/bulk-write';
import type { JournalSnapshot } from '@/lib/storage/snapshot';
import { EXPORT_FORMAT_VERSION, type AppendText } from './export-format';

/** Writes the export file in batches, so memory use does not grow with the number of eggs. */
export async function writeJsonExport(
  snapshot: JournalSnapshot,
  exportedAt: Date,
  appendText: AppendText,
  onProgress: ProgressListener,
): Promise<void> {
  const headerJson = JSON.stringify({
    appSchemaVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    settings: { ...snapshot.settings, schemaVersion: EXPORT_FORMAT_VERSION },
    hens: snapshot.hens.map((hen) => ({ ...hen, photoUri: null })),
  });
  // The header's closing brace is written after the eggs.
  await appendText(`${headerJson.slice(0, -1)},"eggs":[`);
  let separator = '';
  await snapshot.forEachEggBatch(async (eggJsonTexts, completedFraction) => {
    await appendText(separator + eggJsonTexts.join(','));
    separator = ',';
    onProgress(completedFraction);
  });
  await appendText(']}');
}
