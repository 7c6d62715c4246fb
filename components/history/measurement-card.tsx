import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CHARACTERISTIC_ICONS } from '@/components/eggs/characteristic-icons';
import { Card } from '@/components/ui/card';
import { Metric } from '@/components/ui/metric';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import type { Egg } from '@/lib/eggs/egg';
import { getUnrecordedText } from '@/lib/eggs/egg-format';
import {
  formatMagnitude,
  formatMeasurement,
  formatMeasurementRange,
  type MeasurementUnit,
} from '@/lib/numbers/measurement-unit';
import { summarizeMeasurements } from '@/lib/statistics/egg-statistics';
import { formatProportion } from '@/lib/statistics/statistics-format';
import { capitalizeText } from '@/lib/text/text-format';
import { MeasurementChart } from './measurement-chart';

const MIN_CHART_POINT_COUNT = 2;

const MEASUREMENTS = {
  weight: { field: 'weightG', title: 'Weight', participle: 'weighed' },
  thickness: { field: 'thicknessMm', title: 'Thickness, measured by you', participle: 'measured' },
} as const;

interface MeasurementCardProps {
  name: keyof typeof MEASUREMENTS;
  unit: MeasurementUnit;
  eggs: Egg[];
  onSelectEggs(eggs: Egg[]): void;
}

export function MeasurementCard({
  name,
  unit,
  eggs,
  onSelectEggs,
}: MeasurementCardProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const detailAlignment = isLargeText ? undefined : 'right';
  const { field, title, participle } = MEASUREMENTS[name];
  const summary = useMemo(() => summarizeMeasurements(eggs, field), [eggs, field]);
  const countText = `${formatProportion(summary?.count ?? 0, eggs.length)} ${participle}`;
  const isChartable = summary !== null && summary.count >= MIN_CHART_POINT_COUNT;

  return (
    <Card style={styles.card}>
      <Column gap={2}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        {summary ? (
          <Row wraps spreads gap={4}>
            <Metric value={formatMagnitude(summary.mean, unit)} unit={`${unit.symbol} mean`} />
            <Column gap={0}>
              {isChartable && (
                <Text variant="caption" align={detailAlignment}>
                  {formatMeasurementRange(summary, unit)}
                </Text>
              )}
              <Text variant="caption" align={detailAlignment}>
                {countText}
              </Text>
            </Column>
          </Row>
        ) : (
          <Text color="mutedForeground">{getUnrecordedText(name)}</Text>
        )}
      </Column>
      {isChartable ? (
        <MeasurementChart
          eggs={eggs}
          field={field}
          unit={unit}
          mean={summary.mean}
          name={name}
          summary={`${capitalizeText(name)} chart. Mean ${formatMeasurement(summary.mean, unit)}, range ${formatMeasurementRange(summary, unit)}, ${countText}.`}
          color={colors[CHARACTERISTIC_ICONS[name].accent]}
          onSelectEggs={onSelectEggs}
        />
      ) : (
        <Text
          color="mutedForeground"
          align="center"
          style={[styles.placeholder, { backgroundColor: colors.muted }]}
        >
          Not enough records to chart.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  placeholder: {
    paddingVertical: 28,
    paddingHorizontal: 12,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
  },
});
