import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NoMatchingHens, useHenSearch } from '@/components/hens/hen-search';
import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { getRecordKey, VirtualList } from '@/components/ui/virtual-list';
import { GAP } from '@/constants/layout';
import { usePreferences, useUpdatePreferences } from '@/hooks/use-settings';
import type { Egg } from '@/lib/eggs/egg';
import { isActiveHen, sortHens } from '@/lib/hens/flock';
import type { HenSummary } from '@/lib/hens/hen';
import type { DailyColourCount } from '@/lib/storage/egg-table';
import { HenCard } from './hen-card';
import { WeekSummaryCard } from './week-summary-card';

const SORT_OPTIONS = [
  { value: 'latestEgg', label: 'Latest egg' },
  { value: 'name', label: 'Name' },
] as const;

interface FlockListProps {
  hens: HenSummary[];
  weekQuery: UseQueryResult<DailyColourCount[]>;
  onOpenHen(hen: HenSummary): void;
  onAddEgg(hen: HenSummary): void;
  onOpenEgg(egg: Egg): void;
}

export function FlockList({
  hens,
  weekQuery,
  onOpenHen,
  onAddEgg,
  onOpenEgg,
}: FlockListProps): ReactElement {
  const { flockSortOrder, showsRetiredHens } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const sortedHens = useMemo(() => sortHens(hens, flockSortOrder), [hens, flockSortOrder]);
  const { matches, isSearching, input } = useHenSearch(sortedHens);

  const header = (
    <Column style={styles.header}>
      {input}
      {!isSearching && <WeekSummaryCard query={weekQuery} onOpenEgg={onOpenEgg} />}
      <Row wraps spreads gap={8}>
        <ChipGroup role="radiogroup" aria-label="Sort by">
          {SORT_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === flockSortOrder}
              onPress={() => updatePreferences({ flockSortOrder: value })}
            />
          ))}
        </ChipGroup>
        <Chip
          role="checkbox"
          label="Show retired"
          isSelected={showsRetiredHens}
          onPress={() => updatePreferences({ showsRetiredHens: !showsRetiredHens })}
        />
      </Row>
    </Column>
  );

  const retiredNotice = (
    <Notice
      icon="leaf-outline"
      title={isSearching ? 'Only retired hens match' : 'All your hens are retired'}
      message="Retired hens are hidden from this list."
    >
      <Button
        label="Show retired hens"
        variant="tinted"
        onPress={() => updatePreferences({ showsRetiredHens: true })}
      />
    </Notice>
  );

  return (
    <VirtualList
      data={showsRetiredHens ? matches : matches.filter(isActiveHen)}
      keyExtractor={getRecordKey}
      keyboardDismissMode="on-drag"
      renderItem={({ item: hen }) => (
        <HenCard hen={hen} onOpen={() => onOpenHen(hen)} onAddEgg={() => onAddEgg(hen)} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={matches.length > 0 ? retiredNotice : NoMatchingHens}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: GAP },
});
