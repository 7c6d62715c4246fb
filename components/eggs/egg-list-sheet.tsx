import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardSegment, getSegmentPosition } from '@/components/ui/card';
import { Sheet, SheetBody, SheetHeader } from '@/components/ui/sheet';
import { getRecordKey, VirtualList } from '@/components/ui/virtual-list';
import type { Egg } from '@/lib/eggs/egg';
import { formatCount } from '@/lib/text/text-format';
import { EggRow } from './egg-row';

/** A longer list gets a tall, virtualized sheet. */
const MAX_COMPACT_EGG_COUNT = 8;

export function isLongEggList(eggCount: number): boolean {
  return eggCount > MAX_COMPACT_EGG_COUNT;
}

interface EggChoiceListProps {
  eggs: Egg[];
  getTitle?(egg: Egg): string;
  onSelect(egg: Egg): void;
}

export function EggChoiceList({ eggs, getTitle, onSelect }: EggChoiceListProps): ReactElement {
  const renderEgg = (egg: Egg, index: number): ReactElement => (
    <CardSegment {...getSegmentPosition(index, eggs.length)}>
      <EggRow egg={egg} title={getTitle?.(egg)} onPress={() => onSelect(egg)} />
    </CardSegment>
  );
  if (isLongEggList(eggs.length)) {
    return (
      <VirtualList
        data={eggs}
        keyExtractor={getRecordKey}
        renderItem={({ item, index }) => renderEgg(item, index)}
      />
    );
  }
  return (
    <SheetBody>
      <View>
        {eggs.map((egg, index) => (
          <Fragment key={egg.id}>{renderEgg(egg, index)}</Fragment>
        ))}
      </View>
    </SheetBody>
  );
}

interface EggListSheetProps extends EggChoiceListProps {
  title: string;
  onClose(): void;
}

export function EggListSheet({ title, onClose, ...listProps }: EggListSheetProps): ReactElement {
  const eggCount = listProps.eggs.length;
  return (
    <Sheet label={title} isTall={isLongEggList(eggCount)} onClose={onClose}>
      <SheetHeader title={title} subtitle={formatCount(eggCount, 'egg')} onClose={onClose} />
      <EggChoiceList {...listProps} />
    </Sheet>
  );
}
