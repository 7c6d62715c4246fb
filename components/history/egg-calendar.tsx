import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EggIllustration } from '@/components/eggs/egg-illustration';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/context/app-services';
import { useDisplay } from '@/context/display-context';
import { getMonthKey } from '@/lib/dates/calendar-date';
import { formatDatePattern, formatMonth } from '@/lib/dates/date-format';
import { addCalendarMonths, listMonthWeeks } from '@/lib/dates/month-grid';
import type { Egg } from '@/lib/eggs/egg';
import { formatCount } from '@/lib/text/text-format';

/** Widths of the eggs in a day cell, by how many it draws. */
const EGG_WIDTHS = [26, 18, 14, 14];

interface DayCellProps {
  date: string;
  eggs: Egg[];
  onSelectEggs(eggs: Egg[]): void;
}

function DayCell({ date, eggs, onSelectEggs }: DayCellProps): ReactElement {
  const isToday = date === useDisplay().today;
  const dayLabel = (
    <Text variant={isToday ? 'label' : 'axis'} color={isToday ? 'primary' : 'mutedForeground'}>
      {formatDatePattern(date, 'd')}
    </Text>
  );
  if (eggs.length === 0) return <View style={[styles.cell, styles.day]}>{dayLabel}</View>;

  const width = EGG_WIDTHS[eggs.length - 1];
  return (
    <Touchable
      aria-label={`${formatDatePattern(date, 'd MMMM')}, ${formatCount(eggs.length, 'egg')}`}
      style={[styles.cell, styles.day]}
      onPress={() => onSelectEggs(eggs)}
    >
      {dayLabel}
      <Row wraps gap={0} style={styles.eggs}>
        {eggs.slice(0, width ? eggs.length : 2).map((egg) => (
          <EggIllustration key={egg.id} egg={egg} width={width ?? 14} />
        ))}
        {!width && <Text variant="option">{`+${eggs.length - 2}`}</Text>}
      </Row>
    </Touchable>
  );
}

interface EggCalendarProps {
  /** All of the hen's eggs, newest first. */
  eggs: Egg[];
  onSelectEggs(eggs: Egg[]): void;
}

export function EggCalendar({ eggs, onSelectEggs }: EggCalendarProps): ReactElement {
  const { firstWeekday } = useServices();
  const { today } = useDisplay();
  const firstMonthKey = getMonthKey(eggs[eggs.length - 1]?.laidDate ?? today);
  const latestEggMonthKey = getMonthKey(eggs[0]?.laidDate ?? today);
  const [monthKey, setMonthKey] = useState(latestEggMonthKey);
  const monthEggs = eggs.filter((egg) => egg.laidDate.startsWith(monthKey));
  const weeks = listMonthWeeks(monthKey, firstWeekday);

  return (
    <Card>
      <Row gap={0} style={styles.header}>
        <Column fills gap={2}>
          <Text role="heading" variant="label">
            Calendar
          </Text>
          <Row wraps gap={8} rowGap={0} style={styles.title}>
            <Text variant="title">{formatMonth(monthKey)}</Text>
            <Text variant="caption">{formatCount(monthEggs.length, 'egg')}</Text>
          </Row>
        </Column>
        <IconButton
          label="Previous month"
          icon="chevron-back"
          disabled={monthKey <= firstMonthKey}
          onPress={() => setMonthKey(addCalendarMonths(monthKey, -1))}
        />
        <IconButton
          label="Next month"
          icon="chevron-forward"
          disabled={monthKey >= latestEggMonthKey && monthKey >= getMonthKey(today)}
          onPress={() => setMonthKey(addCalendarMonths(monthKey, 1))}
        />
      </Row>
      <Row gap={0} style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="label" align="center" style={styles.cell}>
            {formatDatePattern(date, 'EEEEE')}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={0} style={styles.week}>
          {week.map((date) =>
            date.startsWith(monthKey) ? (
              <DayCell
                key={date}
                date={date}
                eggs={monthEggs.filter((egg) => egg.laidDate === date)}
                onSelectEggs={onSelectEggs}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -10, marginTop: -4 },
  title: { alignItems: 'baseline' },
  weekdays: { marginVertical: 8 },
  week: { alignItems: 'stretch' },
  cell: { flex: 1 },
  day: { minHeight: 52, alignItems: 'center' },
  eggs: { minHeight: 34, maxWidth: 38, justifyContent: 'center', alignContent: 'center' },
});
