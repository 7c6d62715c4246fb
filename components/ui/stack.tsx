import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

interface StackProps extends ViewProps {
  gap?: number;
  /** The vertical gap, where it differs from `gap`. */
  rowGap?: number;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({
  gap = GAP,
  rowGap = gap,
  fills,
  style,
  ...props
}: StackProps): ReactElement {
  return <View style={[{ columnGap: gap, rowGap }, fills && styles.fill, style]} {...props} />;
}

interface RowProps extends StackProps {
  wraps?: boolean;
  /** Pushes the first and last child to opposite ends. */
  spreads?: boolean;
}

export function Row({ wraps, spreads, style, ...props }: RowProps): ReactElement {
  const rowStyle = [styles.row, wraps && styles.wrap, spreads && styles.spread, style];
  return <Column style={rowStyle} {...props} />;
}

/** Children side by side at equal height, or stacked when the system text size is large. */
export function AdaptiveRow({ style, ...props }: StackProps): ReactElement {
  const { isLargeText } = useTheme();
  return <Column style={[!isLargeText && styles.adaptiveRow, style]} {...props} />;
}

/** Returns the style of an AdaptiveRow child that takes `share` parts of the width. */
export function useAdaptiveItemStyle(share = 1): ViewProps['style'] {
  return useTheme().isLargeText ? null : { flex: share };
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  adaptiveRow: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
