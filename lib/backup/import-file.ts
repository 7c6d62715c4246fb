import { z } from 'zod';
import { eggSchema } from '@/lib/eggs/egg';
import { portableHenSchema } from '@/lib/hens/hen';
import { timestampSchema } from '@/lib/records/record-metadata';
import { settingsSchema } from '@/lib/settings/settings';
import type { JournalRecords, ProgressListener } from '@/lib/storage/bulk-write';
import { BATCH_SIZE } from '@/lib/storage/sql-connection';
import { formatInteger } from '@/lib/text/text-format';
import { EXPORT_FORMAT_VERSION, MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from './export-format';
import { createValidationError, ImportFileError } from './import-error';

export interface ImportSource {
  byteCount: number;
  readText(): Promise<string>;
}

export interface ImportFile extends JournalRecords {
  exportedAt: string;
}

// Checked first, because the rest of another format may differ.
const versionSchema = z.object({ appSchemaVersion: z.json() });

// The elements are validated separately, in batches.
const recordListSchema = z.custom<unknown[]>(Array.isArray);

const envelopeSchema = z.object({
  exportedAt: timestampSchema,
  settings: settingsSchema,
  hens: recordListSchema,
  eggs: recordListSchema,
});

async function readJson(source: ImportSource): Promise<unknown> {
  if (source.byteCount > MAX_IMPORT_BYTES) {
    throw new ImportFileError(`It is larger than ${MAX_IMPORT_MEGABYTES} MB.`);
  }
  const fileText = await source.readText().catch((cause: unknown) => {
    throw new ImportFileError('It could not be opened as text.', { cause });
  });
  // trim() also removes a byte order mark, which File.text() keeps on Android.
  const text = fileText.trim();
  if (text === '') throw new ImportFileError('It is empty.');
  try {
    return JSON.parse(text);
  } catch (cause) {
    const userMessage = text.startsWith('{')
      ? 'It is incomplete or damaged.'
      : 'It is not a Shellbook backup. Choose a .json file made by “Export all records”.';
    throw new ImportFileError(userMessage, { cause });
  }
}

function parseEnvelope(json: unknown): z.infer<typeof envelopeSchema> {
  const version = versionSchema.safeParse(json).data?.appSchemaVersion;
  if (version === undefined) throw new ImportFileError('It is not a Shellbook backup.');
  if (typeof version !== 'number') throw new ImportFileError('Its format version is not a number.');
  if (version !== EXPORT_FORMAT_VERSION) {
    throw new ImportFileError(
      `It uses backup format ${version}, and this version of Shellbook reads format ${EXPORT_FORMAT_VERSION}.`,
    );
  }
  const result = envelopeSchema.safeParse(json);
  if (!result.success) throw createValidationError('It', result.error);
  return result.data;
}

/** Yields to the event loop, so that the UI can render progress and handle input. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function parseRecords<Item extends { id: string }>(
  values: unknown[],
  schema: z.ZodType<Item>,
  noun: 'Hen' | 'Egg',
  onProgress?: ProgressListener,
): Promise<Item[]> {
  const compiledSchema = z.compile(schema);
  const records: Item[] = [];
  const ids = new Set<string>();
  const formatSubject = (): string => `${noun} ${formatInteger(records.length + 1)}`;
  for (const value of values) {
    if (records.length % BATCH_SIZE === 0) {
      onProgress?.(records.length / values.length);
      await yieldToEventLoop();
    }
    const result = compiledSchema.safeParse(value);
    if (!result.success) throw createValidationError(formatSubject(), result.error);
    if (ids.has(result.data.id)) {
      throw new ImportFileError(`${formatSubject()} has the same ID as an earlier one.`);
    }
    ids.add(result.data.id);
    records.push(result.data);
  }
  return records;
}

/** Validates the whole file without writing anything. Rejects with an ImportFileError. */
export async function readImportFile(
  source: ImportSource,
  onProgress?: ProgressListener,
): Promise<ImportFile> {
  const envelope = parseEnvelope(await readJson(source));
  const hens = await parseRecords(envelope.hens, portableHenSchema, 'Hen');
  const henIds = new Set(hens.map((hen) => hen.id));
  const ownedEggSchema = eggSchema.refine(
    (egg) => henIds.has(egg.henId),
    'belongs to a hen that is not in the file',
  );
  const eggs = await parseRecords(envelope.eggs, ownedEggSchema, 'Egg', onProgress);
  return { ...envelope, hens, eggs };
}
