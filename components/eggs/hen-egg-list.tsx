import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { GAP } from '@/constants/layout';
import { getMonthKey } from '@/lib/dates/calendar-date';
import { formatMonth } from '@/lib/dates/date-format';
import type { Egg } from '@/lib/eggs/egg';
import { EMPTY_EGG_FILTER, filterEggs, listFilterCriteria } from '@/lib/eggs/egg-filter';
import { insertMonthHeadings, type EggListItem } from '@/lib/eggs/egg-list-items';
import { capitalizeText, formatCount, formatInteger } from '@/lib/text/text-format';
import { EggFilterSheet } from './egg-filter-sheet';
import { EggRow } from './egg-row';

export const NO_EGGS_MESSAGE = 'No eggs recorded for this hen.';

function MonthHeading({ monthKey }: { monthKey: string }): ReactElement {
  return (
    <Text role="heading" variant="label">
      {formatMonth(monthKey)}
    </Text>
  );
}

interface HenEggListProps {
  /** Newest first. */
  eggs: Egg[];
  header: ReactNode;
  onOpenEgg(egg: Egg): void;
}

/** A hen's eggs under month headings, with their filter. */
export function HenEggList({ eggs, header, onOpenEgg }: HenEggListProps): ReactElement {
  const [filter, setFilter] = useState(EMPTY_EGG_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const criteria = listFilterCriteria(filter);
  const matches = useMemo(() => filterEggs(eggs, filter), [eggs, filter]);
  // The first heading shares its row with the Filter button, in the list header.
  const items = useMemo(() => insertMonthHeadings(matches).slice(1), [matches]);

  function renderItem({ item, index }: { item: EggListItem; index: number }): ReactElement {
    if (typeof item === 'string') {
      return (
        <Row style={styles.monthHeading}>
          <MonthHeading monthKey={item} />
        </Row>
      );
    }
    return (
      <CardSegment
        isFirst={typeof items[index - 1] !== 'object'}
        isLast={typeof items[index + 1] !== 'object'}
      >
        <EggRow egg={item} onPress={() => onOpenEgg(item)} />
      </CardSegment>
    );
  }

  const filterSummary = (
    <Row spreads>
      <Column fills gap={0}>
        <Text variant="bodyStrong">{`${formatInteger(matches.length)} of ${formatCount(eggs.length, 'egg')}`}</Text>
        <Text variant="caption">{capitalizeText(criteria.join(', '))}</Text>
      </Column>
      <Button
        label="Clear filter"
        variant="link"
        size="compact"
        onPress={() => setFilter(EMPTY_EGG_FILTER)}
      />
    </Row>
  );

  const toolbar = (
    <Row spreads>
      <Column fills>
        {matches[0] && <MonthHeading monthKey={getMonthKey(matches[0].laidDate)} />}
      </Column>
      <Button
        label={criteria.length > 0 ? `Filter (${criteria.length})` : 'Filter'}
        icon="options-outline"
        variant={criteria.length > 0 ? 'tinted' : 'secondary'}
        size="compact"
        onPress={() => setIsFilterOpen(true)}
      />
    </Row>
  );

  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column style={styles.header}>
            {header}
            {criteria.length > 0 && filterSummary}
            {eggs.length > 0 && toolbar}
          </Column>
        }
        ListEmptyComponent={
          eggs.length === 0 ? (
            <Notice
              icon="egg-outline"
              title={NO_EGGS_MESSAGE}
              message="Tap “Add egg” when she lays."
            />
          ) : (
            <Notice
              icon="options-outline"
              title="No eggs match"
              message="Change the filter or clear it."
            />
          )
        }
      />
      {isFilterOpen && (
        <EggFilterSheet
          filter={filter}
          matchCount={matches.length}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: GAP },
  monthHeading: { paddingTop: 22, paddingBottom: 10 },
});
