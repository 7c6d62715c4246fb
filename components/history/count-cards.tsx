import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EggIllustration } from '@/components/eggs/egg-illustration';
import { Bar } from '@/components/ui/bar';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { NOT_RECORDED } from '@/constants/messages';
import { useTheme } from '@/context/theme-context';
import type { Egg } from '@/lib/eggs/egg';
import {
  calculateDefectRate,
  countColours,
  countDefects,
  countTextures,
  sumCounts,
  type ValueCount,
} from '@/lib/statistics/egg-statistics';
import { formatDefectCounts } from '@/lib/statistics/statistics-format';
import { capitalizeText, formatInteger } from '@/lib/text/text-format';

interface CountCardProps<Value> {
  title: string;
  caption?: string;
  counts: ValueCount<Value>[];
  eggCount: number;
  /** Defaults to the sum of `counts`. */
  recordedCount?: number;
  renderLeading?(value: Value | null): ReactElement;
}

function CountCard<Value extends string>(props: CountCardProps<Value>): ReactElement {
  const {
    title,
    caption,
    counts,
    eggCount,
    recordedCount = sumCounts(counts),
    renderLeading,
  } = props;
  const { colors, fontScale, isLargeText } = useTheme();
  const rows = [...counts, { value: null, count: eggCount - recordedCount }].filter(
    ({ count }) => count > 0,
  );
  const countWidth = formatInteger(eggCount).length * 10 * fontScale;
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row wraps spreads gap={4}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        {caption && <Text variant="caption">{caption}</Text>}
      </Row>
      {rows.map(({ value, count }) => (
        <Row key={value} accessible wraps={isLargeText} gap={8}>
          <Row gap={8} style={isLargeText ? styles.fullWidthName : styles.name}>
            {renderLeading?.(value)}
            <Text color={value ? 'foreground' : 'mutedForeground'}>
              {capitalizeText(value ?? NOT_RECORDED)}
            </Text>
          </Row>
          <Bar
            end={count / eggCount}
            color={value ? colors.primary : colors.inputBorder}
            style={styles.bar}
          />
          <Text variant="bodyStrong" align="right" style={{ minWidth: countWidth }}>
            {formatInteger(count)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

/** The colour, texture and defect tables of a non-empty list of eggs. */
export const CountCards = memo(function CountCards({ eggs }: { eggs: Egg[] }): ReactElement {
  const defectRate = calculateDefectRate(eggs);
  return (
    <>
      <CountCard
        title="Colour"
        counts={countColours(eggs)}
        eggCount={eggs.length}
        renderLeading={(colour) => <EggIllustration egg={{ colour }} width={18} />}
      />
      <CountCard title="Texture" counts={countTextures(eggs)} eggCount={eggs.length} />
      <CountCard
        title="Defects"
        caption={defectRate ? `On ${formatDefectCounts(defectRate)}` : undefined}
        counts={countDefects(eggs)}
        eggCount={eggs.length}
        recordedCount={defectRate?.checkedCount ?? 0}
      />
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8 },
  name: { width: '44%' },
  fullWidthName: { width: '100%' },
  bar: { flex: 1 },
});
