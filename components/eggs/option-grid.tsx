import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { toPercentage } from '@/components/ui/bar';
import { useSelectionStyle } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { RADIUS, SCREEN_PADDING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

/** Returns how many tiles fit in a row, given the width that their longest caption needs. */
export function useColumnCount(captionWidth: number, maxColumnCount: number): number {
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const fittingCount = Math.floor(availableWidth / (captionWidth * useTheme().fontScale));
  return Math.max(1, Math.min(maxColumnCount, fittingCount));
}

export function OptionGrid({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

interface OptionTileProps extends TouchableProps {
  label: string;
  columnCount: number;
  /** Omit for a tile that is a button. */
  isSelected?: boolean;
  children: ReactNode;
}

export function OptionTile({
  label,
  columnCount,
  isSelected,
  children,
  ...props
}: OptionTileProps): ReactElement {
  const selectedStyle = useSelectionStyle(true);
  // Rounded down, so that floating-point error cannot wrap the last tile of a row.
  const width = toPercentage(Math.floor(1000 / columnCount) / 1000);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tile, { width }, isSelected && selectedStyle]}
      {...props}
    >
      <View style={styles.picture}>{children}</View>
      <Text variant="option" align="center" color={isSelected ? 'primary' : 'mutedForeground'}>
        {label}
      </Text>
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon name="checkmark" size={12} color="primary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  picture: { height: 38, justifyContent: 'center' },
  checkMark: { position: 'absolute', top: 3, right: 3 },
});
