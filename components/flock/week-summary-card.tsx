import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/layout';
import { useDisplay } from '@/context/display-context';
import { useTheme } from '@/context/theme-context';
import { listWeekEndingOn } from '@/lib/dates/calendar-date';
import { formatDatePattern } from '@/lib/dates/date-format';
import type { Egg } from '@/lib/eggs/egg';
import { sumCounts } from '@/lib/statistics/egg-statistics';
import type { DailyColourCount } from '@/lib/storage/egg-table';
import { formatCount, formatInteger } from '@/lib/text/text-format';
import { DayEggsSheet } from './day-eggs-sheet';
import { EGG_STACK_SIZE, EggStack } from './egg-stack';

interface WeekSummaryCardProps {
  query: UseQueryResult<DailyColourCount[]>;
  onOpenEgg(egg: Egg): void;
}

export function WeekSummaryCard({ query, onOpenEgg }: WeekSummaryCardProps): ReactElement {
  const { today } = useDisplay();
  const { colors } = useTheme();
  const [openDay, setOpenDay] = useState<{ date: string; eggCount: number } | null>(null);

  if (query.isError) {
    return (
      <Row wraps spreads>
        <Text color="mutedForeground">Could not load the last 7 days</Text>
        <Button
          label="Try again"
          variant="tinted"
          size="compact"
          onPress={() => void query.refetch()}
        />
      </Row>
    );
  }

  const weekCounts = query.data ?? [];
  const days = listWeekEndingOn(today).map((date) => {
    const colourCounts = weekCounts.filter(({ laidDate }) => laidDate === date);
    return { date, colourCounts, eggCount: sumCounts(colourCounts) };
  });
  const capacity = Math.max(...days.map(({ eggCount }) => eggCount));
  const todayCount = days.find(({ date }) => date === today)?.eggCount ?? 0;

  return (
    <View style={[styles.card, { backgroundColor: colors.summaryBackground }]}>
      <Column accessible gap={0} style={styles.totals}>
        <Text variant="label" color="summaryMutedForeground">
          Today
        </Text>
        <Row wraps gap={6} rowGap={0} style={styles.todayCount}>
          <Text variant="hero" color="summaryForeground">
            {formatInteger(todayCount)}
          </Text>
          <Text variant="bodyStrong" color="summaryMutedForeground">
            {todayCount === 1 ? 'egg' : 'eggs'}
          </Text>
        </Row>
        <Text variant="caption" color="summaryMutedForeground" style={styles.weekCount}>
          {`${formatInteger(sumCounts(days.flatMap((day) => day.colourCounts)))} in 7 days`}
        </Text>
      </Column>
      <Row gap={0} style={styles.week}>
        {days.map((day) => (
          <Touchable
            key={day.date}
            aria-label={`${formatDatePattern(day.date, 'EEEE d MMMM')}, ${formatCount(day.eggCount, 'egg')}`}
            style={[styles.day, day.date === today && { backgroundColor: colors.summaryHighlight }]}
            onPress={() => setOpenDay(day)}
          >
            {day.eggCount > 0 ? (
              <EggStack colourCounts={day.colourCounts} capacity={capacity} />
            ) : (
              <View style={styles.emptyStack}>
                <View
                  style={[styles.emptyMark, { backgroundColor: colors.summaryMutedForeground }]}
                />
              </View>
            )}
            <Text
              variant="label"
              color={day.date === today ? 'summaryForeground' : 'summaryMutedForeground'}
            >
              {formatDatePattern(day.date, 'EEEEE')}
            </Text>
          </Touchable>
        ))}
      </Row>
      {openDay && (
        <DayEggsSheet {...openDay} onOpenEgg={onOpenEgg} onClose={() => setOpenDay(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    padding: 12,
    borderRadius: RADIUS.summary,
  },
  totals: { flexGrow: 1, minWidth: 60, padding: 6, paddingRight: 0 },
  todayCount: { alignItems: 'baseline', marginTop: 4 },
  weekCount: { marginTop: 'auto' },
  week: { flexGrow: 8, flexBasis: 7 * EGG_STACK_SIZE.width },
  day: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: 6, borderRadius: 14 },
  emptyStack: { height: EGG_STACK_SIZE.height, justifyContent: 'flex-end', paddingBottom: 8 },
  emptyMark: { width: 4, height: 4, borderRadius: RADIUS.full, opacity: 0.5 },
});
