import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CHARACTERISTIC_ICONS, type AccentIcon } from '@/components/eggs/characteristic-icons';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Metric } from '@/components/ui/metric';
import { AdaptiveRow, Column, Row, useAdaptiveItemStyle } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { NOT_MEASURED, NOT_RECORDED } from '@/constants/messages';
import { useDisplay } from '@/context/display-context';
import type { Egg } from '@/lib/eggs/egg';
import { THICKNESS_UNIT, WEIGHT_UNITS } from '@/lib/eggs/egg-units';
import type { HenSummary } from '@/lib/hens/hen';
import { formatLastEgg } from '@/lib/hens/hen-format';
import { formatMagnitude } from '@/lib/numbers/measurement-unit';
import { calculateEggStatistics } from '@/lib/statistics/egg-statistics';
import {
  formatDefectCounts,
  formatDefectPercentage,
  formatProportion,
} from '@/lib/statistics/statistics-format';
import { formatInteger } from '@/lib/text/text-format';

interface StatisticTileProps {
  label: string;
  icon: AccentIcon;
  statistic: { value: string; unit?: string; caption: string } | null;
  unrecordedText?: string;
}

function StatisticTile({
  label,
  icon,
  statistic,
  unrecordedText = NOT_RECORDED,
}: StatisticTileProps): ReactElement {
  return (
    <Card accessible style={[styles.tile, useAdaptiveItemStyle()]}>
      <Row spreads gap={4}>
        <Text variant="label">{label}</Text>
        <IconTile {...icon} size={26} />
      </Row>
      {statistic ? (
        <>
          <Metric value={statistic.value} unit={statistic.unit} />
          <Text variant="caption">{statistic.caption}</Text>
        </>
      ) : (
        <Text color="mutedForeground" style={styles.unrecorded}>
          {unrecordedText}
        </Text>
      )}
    </Card>
  );
}

export function HenStatistics({ hen, eggs }: { hen: HenSummary; eggs: Egg[] }): ReactElement {
  const display = useDisplay();
  const { eggCount, weight, thickness, defectRate } = useMemo(
    () => calculateEggStatistics(eggs),
    [eggs],
  );
  return (
    <Column gap={10}>
      <AdaptiveRow gap={10}>
        <StatisticTile
          label="Eggs"
          icon={CHARACTERISTIC_ICONS.shape}
          statistic={{ value: formatInteger(eggCount), caption: formatLastEgg(hen, display) }}
        />
        <StatisticTile
          label="Mean weight"
          icon={CHARACTERISTIC_ICONS.weight}
          statistic={
            weight && {
              value: formatMagnitude(weight.mean, WEIGHT_UNITS[display.weightUnit]),
              unit: display.weightUnit,
              caption: `${formatProportion(weight.count, eggCount)} weighed`,
            }
          }
        />
      </AdaptiveRow>
      <AdaptiveRow gap={10}>
        <StatisticTile
          label="Mean thickness"
          icon={CHARACTERISTIC_ICONS.thickness}
          unrecordedText={NOT_MEASURED}
          statistic={
            thickness && {
              value: formatMagnitude(thickness.mean, THICKNESS_UNIT),
              unit: THICKNESS_UNIT.symbol,
              caption: `${formatProportion(thickness.count, eggCount)} measured`,
            }
          }
        />
        <StatisticTile
          label="With defects"
          icon={CHARACTERISTIC_ICONS.defects}
          statistic={
            defectRate && {
              value: formatDefectPercentage(defectRate),
              unit: '%',
              caption: formatDefectCounts(defectRate),
            }
          }
        />
      </AdaptiveRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 12 },
  unrecorded: { paddingVertical: 5 },
});
