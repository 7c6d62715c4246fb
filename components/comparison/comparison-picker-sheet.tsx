import { useState, type ReactElement } from 'react';
import { EggRow } from '@/components/eggs/egg-row';
import { NO_EGGS_MESSAGE } from '@/components/eggs/hen-egg-list';
import { HenPickerList } from '@/components/hens/hen-picker-list';
import { Button } from '@/components/ui/button';
import { CardSegment, getSegmentPosition } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/inline-message';
import { Notice } from '@/components/ui/notice';
import { QueryBoundary } from '@/components/ui/query-boundary';
import { Sheet, SheetFooter, SheetHeader } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { getRecordKey, VirtualList } from '@/components/ui/virtual-list';
import { useToggleComparisonId } from '@/hooks/use-comparison';
import { useHenEggsQuery } from '@/hooks/use-eggs';
import {
  formatLimitMessage,
  formatSelectionCount,
  type ComparisonMode,
} from '@/lib/comparison/comparison-draft';
import type { Hen } from '@/lib/hens/hen';

interface EggPickerListProps {
  henId: string;
  selectedIds: string[];
  onToggle(eggId: string): void;
}

function EggPickerList({ henId, selectedIds, onToggle }: EggPickerListProps): ReactElement {
  return (
    <QueryBoundary query={useHenEggsQuery(henId)}>
      {(eggs) => (
        <VirtualList
          data={eggs}
          keyExtractor={getRecordKey}
          renderItem={({ item: egg, index }) => (
            <CardSegment {...getSegmentPosition(index, eggs.length)}>
              <EggRow
                egg={egg}
                isChecked={selectedIds.includes(egg.id)}
                onPress={() => onToggle(egg.id)}
              />
            </CardSegment>
          )}
          ListEmptyComponent={
            <Notice
              icon="egg-outline"
              title={NO_EGGS_MESSAGE}
              message="Go back to choose another hen."
            />
          }
        />
      )}
    </QueryBoundary>
  );
}

interface ComparisonPickerSheetProps {
  mode: ComparisonMode;
  selectedIds: string[];
  onClose(): void;
}

/** In hen mode a list of hens; in egg mode a list of hens, then the chosen hen's eggs. */
export function ComparisonPickerSheet({
  mode,
  selectedIds,
  onClose,
}: ComparisonPickerSheetProps): ReactElement {
  const toggleId = useToggleComparisonId(mode);
  const [openHen, setOpenHen] = useState<Hen | null>(null);
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);
  const handleToggle = (id: string): void => setIsLimitExceeded(!toggleId(id));
  const title = `Choose ${mode}`;

  function renderList(): ReactElement {
    if (mode === 'hens') {
      return (
        <HenPickerList
          role="checkbox"
          selectedHenIds={selectedIds}
          onPress={(hen) => handleToggle(hen.id)}
        />
      );
    }
    if (!openHen) return <HenPickerList role="button" onPress={setOpenHen} />;
    return <EggPickerList henId={openHen.id} selectedIds={selectedIds} onToggle={handleToggle} />;
  }

  return (
    <Sheet label={title} isTall onClose={onClose}>
      <SheetHeader
        title={openHen?.name ?? title}
        subtitle={`${formatSelectionCount(selectedIds)} chosen`}
        onBack={openHen ? () => setOpenHen(null) : undefined}
      />
      <Column fills gap={0}>
        {renderList()}
      </Column>
      <SheetFooter>
        {isLimitExceeded && <InlineMessage tone="warning" message={formatLimitMessage(mode)} />}
        <Button label="Done" onPress={onClose} />
      </SheetFooter>
    </Sheet>
  );
}
