import type { ReactElement } from 'react';
import { EggIllustration } from '@/components/eggs/egg-illustration';
import { QueryBoundary } from '@/components/ui/query-boundary';
import { useDisplay } from '@/context/display-context';
import { useToggleComparisonId } from '@/hooks/use-comparison';
import { useEggsByIdsQuery } from '@/hooks/use-eggs';
import { useHenNameLookup } from '@/hooks/use-hens';
import { selectRecordsByIds } from '@/lib/collections/arrays';
import { compareEggs } from '@/lib/comparison/egg-comparison';
import { formatDate } from '@/lib/dates/date-format';
import type { Egg } from '@/lib/eggs/egg';
import { getUnrecordedText } from '@/lib/eggs/egg-format';
import { capitalizeText } from '@/lib/text/text-format';
import { ComparisonRow, ComparisonTable } from './comparison-table';

interface EggComparisonProps {
  eggIds: string[];
  onOpenEgg(eggId: string): void;
}

export function EggComparison({ eggIds, onOpenEgg }: EggComparisonProps): ReactElement {
  const { weightUnit, dateFormat } = useDisplay();
  const getHenName = useHenNameLookup();
  const toggleEggId = useToggleComparisonId('eggs');

  function renderTable(eggs: Egg[]): ReactElement | null {
    if (eggs.length === 0) return null;
    const columns = eggs.map((egg) => ({
      id: egg.id,
      title: getHenName(egg.henId),
      subtitle: formatDate(egg.laidDate, dateFormat),
      picture: <EggIllustration egg={egg} width={eggs.length > 3 ? 54 : 66} />,
      onOpen: () => onOpenEgg(egg.id),
      onRemove: () => toggleEggId(egg.id),
    }));
    return (
      <ComparisonTable columns={columns}>
        {compareEggs(eggs, weightUnit).map(({ characteristic, cells, hasDifference }) => (
          <ComparisonRow
            key={characteristic}
            label={capitalizeText(characteristic)}
            cells={cells}
            unrecordedText={getUnrecordedText(characteristic)}
            isHighlighted={hasDifference}
          />
        ))}
      </ComparisonTable>
    );
  }

  return (
    <QueryBoundary query={useEggsByIdsQuery(eggIds)}>
      {(eggs) => renderTable(selectRecordsByIds(eggs, eggIds))}
    </QueryBoundary>
  );
}
