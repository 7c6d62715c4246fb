import type { FlashListRef } from '@shopify/flash-list';
import { forwardRef, useState, type ReactElement, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { CardSegment, getSegmentPosition } from '@/components/ui/card';
import { KEYBOARD_CLEARANCE } from '@/components/ui/form-scroll-view';
import { getRecordKey, VirtualList } from '@/components/ui/virtual-list';
import type { BatchStore } from '@/context/batch-store';
import { useEggsByDateQuery } from '@/hooks/use-eggs';
import type { BatchOptions } from '@/lib/eggs/batch-entry';
import type { HenSummary } from '@/lib/hens/hen';
import { BatchDetailsSheet } from './batch-details-sheet';
import { BatchOptionsForm } from './batch-options-form';
import { BatchRow } from './batch-row';

// forwardRef is needed: FlashList treats a plain function as a render callback and drops its ref.
const KeyboardAwareList = forwardRef<KeyboardAwareScrollViewRef, ScrollViewProps>(
  function KeyboardAwareList(props, ref) {
    return <KeyboardAwareScrollView ref={ref} bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
  },
);

interface BatchListProps {
  hens: HenSummary[];
  store: BatchStore;
  options: BatchOptions;
  listRef: Ref<FlashListRef<HenSummary>>;
  onChangeOptions(changes: Partial<BatchOptions>): void;
}

export function BatchList({
  hens,
  store,
  options,
  listRef,
  onChangeOptions,
}: BatchListProps): ReactElement {
  const existingEggs = useEggsByDateQuery(options.laidDate).data ?? [];
  const [detailsHen, setDetailsHen] = useState<HenSummary | null>(null);

  return (
    <>
      <VirtualList
        ref={listRef}
        data={hens}
        keyExtractor={getRecordKey}
        renderScrollComponent={KeyboardAwareList}
        ListHeaderComponent={<BatchOptionsForm options={options} onChange={onChangeOptions} />}
        renderItem={({ item: hen, index }) => (
          <CardSegment {...getSegmentPosition(index, hens.length)}>
            {/* The key stops a focused input from being recycled for another hen. */}
            <BatchRow
              key={hen.id}
              hen={hen}
              store={store}
              options={options}
              existingEggCount={existingEggs.filter((egg) => egg.henId === hen.id).length}
              onOpenDetails={() => setDetailsHen(hen)}
            />
          </CardSegment>
        )}
      />
      {detailsHen && (
        <BatchDetailsSheet
          hen={detailsHen}
          store={store}
          options={options}
          onClose={() => setDetailsHen(null)}
        />
      )}
    </>
  );
}
