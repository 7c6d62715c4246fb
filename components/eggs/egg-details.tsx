import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { Card, RowCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Metric } from '@/components/ui/metric';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SHELL_COLORS, SHELL_SHADOW_COLOR } from '@/constants/egg-artwork';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useDisplay } from '@/context/display-context';
import { formatDate } from '@/lib/dates/date-format';
import type { Egg } from '@/lib/eggs/egg';
import {
  appendLaidTime,
  CHARACTERISTICS,
  formatCharacteristics,
  getCharacteristicNote,
  getUnrecordedText,
  type Characteristic,
} from '@/lib/eggs/egg-format';
import { WEIGHT_UNITS } from '@/lib/eggs/egg-units';
import { formatMagnitude } from '@/lib/numbers/measurement-unit';
import { capitalizeText } from '@/lib/text/text-format';
import { CHARACTERISTIC_ICONS } from './characteristic-icons';
import { EggIllustration } from './egg-illustration';

interface GradientEllipseProps {
  color: string;
  width: number;
  height: number;
  top: number;
}

function GradientEllipse({ color, width, height, top }: GradientEllipseProps): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[styles.ellipse, { top }]}>
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0.2} stopColor={color} stopOpacity={0.26} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx="50%" cy="50%" rx="50%" ry="50%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

interface EggDetailsProps {
  egg: Egg;
  henName: string;
  onOpenHen(): void;
}

function EggSummaryCard({ egg, henName, onOpenHen }: EggDetailsProps): ReactElement {
  const { weightUnit, dateFormat } = useDisplay();
  return (
    <Card style={styles.summaryCard}>
      {egg.colour && (
        <>
          <GradientEllipse color={SHELL_COLORS[egg.colour]} width={300} height={280} top={-36} />
          <GradientEllipse color={SHELL_SHADOW_COLOR} width={110} height={18} top={176} />
        </>
      )}
      <View style={styles.illustration}>
        <EggIllustration egg={egg} width={134} />
      </View>
      {egg.weightG !== null && (
        <Metric
          variant="display"
          value={formatMagnitude(egg.weightG, WEIGHT_UNITS[weightUnit])}
          unit={weightUnit}
        />
      )}
      <Touchable role="link" style={styles.henLink} onPress={onOpenHen}>
        <Text variant="caption" align="center">
          <Text variant="captionStrong" color="primary">
            {henName}
          </Text>
          {` · ${appendLaidTime(formatDate(egg.laidDate, dateFormat), egg)}`}
        </Text>
      </Touchable>
    </Card>
  );
}

interface CharacteristicRowProps {
  characteristic: Characteristic;
  value: string | null;
  note: string | null;
}

function CharacteristicRow({ characteristic, value, note }: CharacteristicRowProps): ReactElement {
  return (
    <Row accessible style={styles.row}>
      <IconTile {...CHARACTERISTIC_ICONS[characteristic]} />
      <Column fills gap={2}>
        <Row wraps spreads rowGap={0}>
          <Text color="mutedForeground">{capitalizeText(characteristic)}</Text>
          <Text
            variant={value ? 'bodyStrong' : 'body'}
            color={value ? 'foreground' : 'mutedForeground'}
          >
            {value ?? getUnrecordedText(characteristic)}
          </Text>
        </Row>
        {note && <Text variant="caption">{note}</Text>}
      </Column>
    </Row>
  );
}

export function EggDetails(props: EggDetailsProps): ReactElement {
  const { egg } = props;
  const values = formatCharacteristics(egg, useDisplay().weightUnit);
  // A recorded weight is shown in EggSummaryCard.
  const listedCharacteristics = CHARACTERISTICS.filter(
    (name) => name !== 'weight' || !values.weight,
  );
  return (
    <>
      <EggSummaryCard {...props} />
      <RowCard>
        {listedCharacteristics.map((name) => (
          <CharacteristicRow
            key={name}
            characteristic={name}
            value={values[name]}
            note={getCharacteristicNote(egg, name)}
          />
        ))}
      </RowCard>
      {egg.notes !== '' && (
        <Card style={styles.notes}>
          <Text variant="label">Notes</Text>
          <Text selectable>{egg.notes}</Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summaryCard: { alignItems: 'center', paddingTop: 18, paddingBottom: 0, overflow: 'hidden' },
  ellipse: { position: 'absolute' },
  illustration: { marginBottom: 14 },
  henLink: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -10,
    paddingVertical: 10,
  },
  row: { minHeight: 52, paddingVertical: 10 },
  notes: { gap: 6 },
});
