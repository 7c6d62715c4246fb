import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { useCardWidth } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { CARD_PADDING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useDisplay } from '@/context/display-context';
import { useTheme } from '@/context/theme-context';
import { layoutChart } from '@/lib/charts/chart-layout';
import { createSeries } from '@/lib/charts/measurement-series';
import type { Egg } from '@/lib/eggs/egg';
import { formatLaidDate } from '@/lib/eggs/egg-format';
import type { MeasurementField } from '@/lib/eggs/egg-units';
import {
  convertFromStoredUnit,
  formatMeasurement,
  type MeasurementUnit,
} from '@/lib/numbers/measurement-unit';
import { joinDetails } from '@/lib/text/text-format';
import { ChartGestures } from './chart-gestures';
import { ChartPlot, TIME_LABEL_WIDTH } from './chart-plot';

const PLOT_HEIGHT = 132;
const VALUE_LABEL_WIDTH = 28;

interface MeasurementChartProps {
  /** Newest first, with at least one non-null `field` value. */
  eggs: Egg[];
  field: MeasurementField;
  unit: MeasurementUnit;
  /** In the stored unit. */
  mean: number;
  name: string;
  summary: string;
  color: string;
  onSelectEggs(eggs: Egg[]): void;
}

export function MeasurementChart(props: MeasurementChartProps): ReactElement {
  const { eggs, field, unit, mean, name, summary, color, onSelectEggs } = props;
  const display = useDisplay();
  const { fontScale } = useTheme();
  const width = useCardWidth() - 2 * CARD_PADDING;

  const { area, layout } = useMemo(() => {
    const top = 8 * fontScale;
    const left = VALUE_LABEL_WIDTH * fontScale + 11;
    const plotArea = {
      left,
      right: width - 8,
      top,
      bottom: top + PLOT_HEIGHT * Math.sqrt(fontScale),
    };
    const maxTimeTickCount = Math.max(
      2,
      Math.floor((width - left) / (TIME_LABEL_WIDTH * fontScale)),
    );
    const options = { decimalCount: unit.decimalCount, maxTimeTickCount };
    return {
      area: plotArea,
      layout: layoutChart(createSeries(eggs, field, unit), plotArea, options),
    };
  }, [eggs, field, unit, width, fontScale]);

  function formatReadout(egg: Egg): string {
    const value = egg[field];
    return joinDetails([
      formatLaidDate(egg, display),
      value !== null && formatMeasurement(value, unit),
    ]);
  }

  return (
    <>
      <ChartGestures
        testId={`${field}-chart`}
        summary={summary}
        points={layout.points}
        area={area}
        height={area.bottom + 8 + TEXT_STYLES.axis.lineHeight * fontScale}
        color={color}
        formatReadout={formatReadout}
        onSelectEggs={onSelectEggs}
      >
        <ChartPlot
          layout={layout}
          area={area}
          width={width}
          mean={convertFromStoredUnit(mean, unit)}
          color={color}
        />
      </ChartGestures>
      <Row spreads style={styles.footer}>
        <Text variant="axis">
          {layout.meanPeriod
            ? `Dots are eggs. The line joins ${layout.meanPeriod}ly means.`
            : 'Tap a point to open its egg.'}
        </Text>
        <Button
          label="List eggs"
          aria-label={`List eggs of the ${name} chart`}
          variant="link"
          size="compact"
          onPress={() => onSelectEggs(eggs.filter((egg) => egg[field] !== null))}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -6, marginBottom: -10 },
});
