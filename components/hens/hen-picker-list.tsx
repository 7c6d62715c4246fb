import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment, getSegmentPosition } from '@/components/ui/card';
import { CheckMark, Chevron, ListRow } from '@/components/ui/list-row';
import { getRecordKey, VirtualList } from '@/components/ui/virtual-list';
import { GAP, SCREEN_PADDING } from '@/constants/layout';
import { useHens } from '@/hooks/use-hens';
import { isActiveHen, sortHensByName } from '@/lib/hens/flock';
import type { HenSummary } from '@/lib/hens/hen';
import { formatBreedAndEggCount } from '@/lib/hens/hen-format';
import { HenAvatar } from './hen-avatar';
import { NoMatchingHens, useHenSearch } from './hen-search';
import { HenStatusBadge } from './hen-status-badge';

interface HenPickerListProps {
  role: 'button' | 'radio' | 'checkbox';
  selectedHenIds?: string[];
  onPress(hen: HenSummary): void;
}

/** Every hen in name order, retired ones included. */
export function HenPickerList({ role, selectedHenIds, onPress }: HenPickerListProps): ReactElement {
  const hens = useHens();
  const { matches, input } = useHenSearch(useMemo(() => sortHensByName(hens), [hens]));

  function renderHen({ item: hen, index }: { item: HenSummary; index: number }): ReactElement {
    const isChecked = selectedHenIds?.includes(hen.id);
    return (
      <CardSegment {...getSegmentPosition(index, matches.length)}>
        <ListRow
          role={role}
          aria-checked={isChecked}
          title={hen.name}
          subtitle={formatBreedAndEggCount(hen)}
          badge={!isActiveHen(hen) && <HenStatusBadge hen={hen} />}
          leading={<HenAvatar hen={hen} size={42} />}
          trailing={isChecked === undefined ? <Chevron /> : <CheckMark isChecked={isChecked} />}
          onPress={() => onPress(hen)}
        />
      </CardSegment>
    );
  }

  return (
    <>
      {input && <View style={styles.search}>{input}</View>}
      <VirtualList
        data={matches}
        keyExtractor={getRecordKey}
        renderItem={renderHen}
        ListEmptyComponent={NoMatchingHens}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingTop: GAP },
});
