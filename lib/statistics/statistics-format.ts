import { roundHalfUp } from '@/lib/numbers/decimal';
import { formatInteger } from '@/lib/text/text-format';
import type { DefectRate } from './egg-statistics';

/** Whole percent without the sign. A partial rate never displays as 0 or 100. */
export function formatDefectPercentage({ defectiveCount, checkedCount }: DefectRate): string {
  const percentage = roundHalfUp((100 * defectiveCount) / checkedCount, 0);
  if (percentage === 0 && defectiveCount > 0) return '<1';
  if (percentage === 100 && defectiveCount < checkedCount) return '>99';
  return String(percentage);
}

/** "2 of 3". */
export function formatProportion(count: number, totalCount: number): string {
  return `${formatInteger(count)} of ${formatInteger(totalCount)}`;
}

/** "12 of the 198 checked". */
export function formatDefectCounts({ defectiveCount, checkedCount }: DefectRate): string {
  return `${formatInteger(defectiveCount)} of the ${formatInteger(checkedCount)} checked`;
}
