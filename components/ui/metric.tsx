import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TEXT_STYLES } from '@/constants/typography';
import { Text } from './text';

interface MetricProps {
  value: string;
  unit?: string;
  variant?: 'metric' | 'display';
}

/** A large number followed by a smaller unit. */
export function Metric({ value, unit, variant = 'metric' }: MetricProps): ReactElement {
  return (
    <Text variant={variant}>
      {value}
      {unit && (
        <Text variant="bodyStrong" color="mutedForeground" style={unitStyles[variant]}>
          {unit === '%' ? unit : ` ${unit}`}
        </Text>
      )}
    </Text>
  );
}

// On Android the line height of a nested span applies to the whole line and would clip the number.
const unitStyles = StyleSheet.create({
  metric: { letterSpacing: 0, lineHeight: TEXT_STYLES.metric.lineHeight },
  display: { letterSpacing: 0, lineHeight: TEXT_STYLES.display.lineHeight },
});
