import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { Column, Row } from './stack';
import { Text } from './text';

export const BAR_HEIGHT = 8;

export function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

interface BarProps extends ViewProps {
  /** The filled interval, as fractions of the track. */
  start?: number;
  end: number;
  color: string;
  children?: ReactNode;
}

export function Bar({ start = 0, end, color, style, children, ...props }: BarProps): ReactElement {
  const fillStyle = {
    left: toPercentage(start),
    width: toPercentage(end - start),
    backgroundColor: color,
  };
  return (
    <View style={[styles.track, { backgroundColor: useTheme().colors.muted }, style]} {...props}>
      <View style={[styles.fill, fillStyle]} />
      {children}
    </View>
  );
}

export function ProgressBar({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  const percentage = Math.round(progress * 100);
  return (
    <Column
      accessible
      gap={6}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Row spreads>
        <Text variant="caption">{label}</Text>
        <Text variant="captionStrong">{`${percentage}%`}</Text>
      </Row>
      <Bar end={progress} color={useTheme().colors.primary} />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.full },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.full },
});
