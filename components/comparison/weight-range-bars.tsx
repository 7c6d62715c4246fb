import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, BAR_HEIGHT, toPercentage } from '@/components/ui/bar';
import { useCardWidth } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { createLinearScale } from '@/lib/charts/scale';
import type { Hen } from '@/lib/hens/hen';
import type { MeasurementSummary } from '@/lib/statistics/egg-statistics';

const MEAN_MARKER_SIZE = 12;
const MAX_INLINE_NAME_LENGTH = 10;
const RANGE_FILL_ALPHA = '66';

interface WeightRangeBarsProps {
  rows: { hen: Hen; weight: MeasurementSummary | null }[];
}

/** Each hen's weight range and mean on one scale. The cells above give the same values as text. */
export function WeightRangeBars({ rows }: WeightRangeBarsProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { amber } = colors;
  const isStacked = isLargeText || rows.some(({ hen }) => hen.name.length > MAX_INLINE_NAME_LENGTH);
  const bounds = rows.flatMap(({ weight }) => (weight ? [weight.minimum, weight.maximum] : []));
  const scaleWeight = createLinearScale([Math.min(...bounds), Math.max(...bounds)], [0.04, 0.96]);
  return (
    <Column aria-hidden gap={4} style={[styles.bars, { maxWidth: useCardWidth() }]}>
      {rows.map(
        ({ hen, weight }) =>
          weight && (
            <Row key={hen.id} wraps gap={8} rowGap={2}>
              <Text variant="caption" style={isStacked ? styles.fullWidthName : styles.name}>
                {hen.name}
              </Text>
              <Bar
                start={scaleWeight(weight.minimum)}
                end={scaleWeight(weight.maximum)}
                color={amber + RANGE_FILL_ALPHA}
                style={styles.bar}
              >
                <View
                  style={[
                    styles.meanMarker,
                    { left: toPercentage(scaleWeight(weight.mean)), backgroundColor: amber },
                  ]}
                />
              </Bar>
            </Row>
          ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: { paddingHorizontal: 12, paddingTop: 4 },
  name: { width: '26%' },
  fullWidthName: { width: '100%' },
  bar: { flex: 1 },
  meanMarker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MEAN_MARKER_SIZE) / 2,
    width: MEAN_MARKER_SIZE,
    height: MEAN_MARKER_SIZE,
    marginLeft: -MEAN_MARKER_SIZE / 2,
    borderRadius: RADIUS.full,
  },
});
