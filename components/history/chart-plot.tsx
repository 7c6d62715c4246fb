import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { TEXT_STYLES } from '@/constants/typography';
import { useDisplay } from '@/context/display-context';
import { useTheme } from '@/context/theme-context';
import type { ChartLayout, PlotArea } from '@/lib/charts/chart-layout';
import { toDayNumber } from '@/lib/dates/calendar-date';
import { formatDatePattern } from '@/lib/dates/date-format';

/** Width of a time label at the default text size. */
export const TIME_LABEL_WIDTH = 56;

interface ChartPlotProps {
  layout: ChartLayout;
  area: PlotArea;
  width: number;
  /** In the unit of the value axis. */
  mean: number;
  color: string;
}

/** Draws a chart with five paths, whatever the number of eggs, and text labels around them. */
export function ChartPlot({ layout, area, width, mean, color }: ChartPlotProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { dateFormat } = useDisplay();
  const { valueAxis, timeAxis, scaleX, scaleY, dotPath } = layout;
  const isDense = layout.meanPeriod !== null;
  const labelWidth = TIME_LABEL_WIDTH * fontScale;
  const labelHeight = TEXT_STYLES.axis.lineHeight * fontScale;
  const timePatterns = {
    day: dateFormat === 'mdy' ? 'MMM d' : 'd MMM',
    month: 'MMM yyyy',
    year: 'yyyy',
  };
  const createRulePath = (value: number): string => `M${area.left - 6} ${scaleY(value)}H${width}`;

  return (
    <View aria-hidden style={styles.plot}>
      <Svg
        width={width}
        height={area.bottom + 8}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={valueAxis.ticks.map(createRulePath).join('')} stroke={colors.border} />
        {isDense && <Path d={dotPath} stroke={color} strokeWidth={3} strokeOpacity={0.25} />}
        <Path d={createRulePath(mean)} stroke={colors.mutedForeground} strokeDasharray={[3, 4]} />
        <Path d={layout.linePath} stroke={color} strokeWidth={isDense ? 2.5 : 2} />
        {!isDense && <Path d={dotPath} stroke={color} strokeWidth={8.5} />}
        {!isDense && <Path d={dotPath} stroke={colors.card} strokeWidth={4.5} />}
      </Svg>
      {valueAxis.ticks.map((tick) => (
        <Text
          key={tick}
          variant="axis"
          align="right"
          style={[styles.label, { top: scaleY(tick) - labelHeight / 2, width: area.left - 11 }]}
        >
          {tick.toFixed(valueAxis.decimalCount)}
        </Text>
      ))}
      {timeAxis.ticks.map((date) => (
        <Text
          key={date}
          variant="axis"
          align="center"
          style={[
            styles.label,
            {
              top: area.bottom + 8,
              left: Math.min(scaleX(toDayNumber(date)) - labelWidth / 2, width + 12 - labelWidth),
              width: labelWidth,
            },
          ]}
        >
          {formatDatePattern(date, timePatterns[timeAxis.unit])}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none' },
  label: { position: 'absolute' },
});
