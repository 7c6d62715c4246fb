import type { ReactElement } from 'react';
import { EggIllustration } from '@/components/eggs/egg-illustration';
import { HenAvatar } from '@/components/hens/hen-avatar';
import { FailureState, LoadingState } from '@/components/ui/query-boundary';
import { Row } from '@/components/ui/stack';
import { NOT_MEASURED } from '@/constants/messages';
import { useDisplay } from '@/context/display-context';
import { useToggleComparisonId } from '@/hooks/use-comparison';
import { useHenEggsQueries } from '@/hooks/use-eggs';
import { useHens } from '@/hooks/use-hens';
import { selectRecordsByIds } from '@/lib/collections/arrays';
import { filterByRange, type RangeDays } from '@/lib/dates/date-range';
import { THICKNESS_UNIT, WEIGHT_UNITS } from '@/lib/eggs/egg-units';
import type { Hen } from '@/lib/hens/hen';
import { formatMeasurement, formatMeasurementRange } from '@/lib/numbers/measurement-unit';
import { calculateEggStatistics, type EggStatistics } from '@/lib/statistics/egg-statistics';
import { formatDefectPercentage, formatProportion } from '@/lib/statistics/statistics-format';
import { capitalizeText, formatCount } from '@/lib/text/text-format';
import { ComparisonRow, ComparisonTable } from './comparison-table';
import { WeightRangeBars } from './weight-range-bars';

function HenComparisonRows({
  columns,
}: {
  columns: (EggStatistics & { hen: Hen })[];
}): ReactElement {
  const unit = WEIGHT_UNITS[useDisplay().weightUnit];
  return (
    <>
      <ComparisonRow
        label="Mean weight"
        isEmphasized
        cells={columns.map(({ weight }) => ({
          text: weight && formatMeasurement(weight.mean, unit),
        }))}
      />
      <ComparisonRow
        label="Min – max weight"
        cells={columns.map(({ weight }) => ({
          text: weight && formatMeasurementRange(weight, unit),
        }))}
      >
        <WeightRangeBars rows={columns} />
      </ComparisonRow>
      <ComparisonRow
        label="Mean thickness"
        isEmphasized
        unrecordedText={NOT_MEASURED}
        cells={columns.map(({ thickness, eggCount }) => ({
          text: thickness && formatMeasurement(thickness.mean, THICKNESS_UNIT),
          caption: thickness && `${formatProportion(thickness.count, eggCount)} measured`,
        }))}
      />
      <ComparisonRow
        label="Most common colour"
        cells={columns.map(({ mostCommonColours }) => ({
          text: mostCommonColours.map(capitalizeText).join(', ') || null,
          picture: (
            <Row wraps gap={2}>
              {mostCommonColours.map((colour) => (
                <EggIllustration key={colour} egg={{ colour }} width={16} />
              ))}
            </Row>
          ),
        }))}
      />
      <ComparisonRow
        label="Defect rate"
        isEmphasized
        cells={columns.map(({ defectRate }) => ({
          text: defectRate && `${formatDefectPercentage(defectRate)}%`,
          caption:
            defectRate && formatProportion(defectRate.defectiveCount, defectRate.checkedCount),
        }))}
      />
    </>
  );
}

interface HenComparisonProps {
  henIds: string[];
  rangeDays: RangeDays;
  onOpenHen(henId: string): void;
}

export function HenComparison({ henIds, rangeDays, onOpenHen }: HenComparisonProps): ReactElement {
  const { today } = useDisplay();
  const toggleHenId = useToggleComparisonId('hens');
  const hens = selectRecordsByIds(useHens(), henIds);
  const queries = useHenEggsQueries(hens.map((hen) => hen.id));

  if (queries.some((query) => query.isError)) {
    return <FailureState onRetry={() => queries.forEach((query) => void query.refetch())} />;
  }
  // A hen that is still loading joins the table when her eggs arrive.
  const columns = hens.flatMap((hen, index) => {
    const eggs = queries[index]?.data;
    return eggs ? [{ hen, ...calculateEggStatistics(filterByRange(eggs, rangeDays, today)) }] : [];
  });
  if (columns.length === 0) return <LoadingState />;

  return (
    <ComparisonTable
      columns={columns.map(({ hen, eggCount }) => ({
        id: hen.id,
        title: hen.name,
        subtitle: formatCount(eggCount, 'egg'),
        picture: <HenAvatar hen={hen} size={44} />,
        onOpen: () => onOpenHen(hen.id),
        onRemove: () => toggleHenId(hen.id),
      }))}
    >
      <HenComparisonRows columns={columns} />
    </ComparisonTable>
  );
}
