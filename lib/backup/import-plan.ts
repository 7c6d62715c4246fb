import { formatRecordCounts, type RecordCounts } from '@/lib/records/record-counts';
import type { ImportMode, RecordOverlap, TableOverlap } from '@/lib/storage/bulk-write';
import { capitalizeText } from '@/lib/text/text-format';

interface ImportChanges {
  added: RecordCounts;
  updated: RecordCounts;
  removed: RecordCounts;
}

/** Replace overwrites every matched record; merge only those that are newer in the file. */
export function calculateImportChanges(overlap: RecordOverlap, mode: ImportMode): ImportChanges {
  const countRecords = (getCount: (table: TableOverlap) => number): RecordCounts => ({
    henCount: getCount(overlap.hens),
    eggCount: getCount(overlap.eggs),
  });
  const isMerge = mode === 'merge';
  return {
    added: countRecords((table) => table.incomingCount - table.matchedCount),
    updated: countRecords((table) => (isMerge ? table.newerCount : table.matchedCount)),
    removed: countRecords((table) => (isMerge ? 0 : table.storedCount - table.matchedCount)),
  };
}

function formatClauses(clauses: [verb: string, counts: RecordCounts][]): string {
  const text = clauses
    .filter(([, counts]) => counts.henCount + counts.eggCount > 0)
    .map(([verb, counts]) => `${verb} ${formatRecordCounts(counts)}`)
    .join(', ');
  return text && `${capitalizeText(text)}.`;
}

export function formatImportPlan(changes: ImportChanges, mode: ImportMode): string {
  const summary = formatClauses([
    ['adds', changes.added],
    [mode === 'merge' ? 'updates' : 'overwrites', changes.updated],
  ]);
  const removedText = formatRecordCounts(changes.removed);
  return [
    summary || 'Nothing to add or update.',
    removedText ? `Removes ${removedText} found only on this phone.` : 'Nothing is removed.',
    ...(mode === 'replace' ? ['Uses the file’s settings.'] : []),
  ].join(' ');
}

export function formatImportResult(changes: ImportChanges, mode: ImportMode): string {
  const summary = formatClauses([
    ['added', changes.added],
    [mode === 'merge' ? 'updated' : 'overwrote', changes.updated],
    ['removed', changes.removed],
  ]);
  return summary || 'Your records were already up to date.';
}
