import { formatCount } from '@/lib/text/text-format';

export interface RecordCounts {
  henCount: number;
  eggCount: number;
}

/** "2 hens and 4 eggs". Omits a zero count, and returns an empty string when both are zero. */
export function formatRecordCounts({ henCount, eggCount }: RecordCounts): string {
  return [
    henCount > 0 && formatCount(henCount, 'hen'),
    eggCount > 0 && formatCount(eggCount, 'egg'),
  ]
    .filter(Boolean)
    .join(' and ');
}
