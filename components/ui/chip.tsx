import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import { CHIP_HEIGHT, CHIP_HIT_SLOP, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

/** Returns the background and border colors of a selectable surface. */
export function useSelectionStyle(isSelected: boolean): ViewStyle {
  const { colors } = useTheme();
  return isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };
}

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Replaced by the check mark while the chip is selected. */
  leading?: ReactNode;
  onPress(): void;
}

export function Chip({ label, role, isSelected, leading, onPress }: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={CHIP_HIT_SLOP}
      style={[styles.chip, useSelectionStyle(isSelected)]}
      onPress={onPress}
    >
      {isSelected ? <Icon name="checkmark" size={15} color="primary" /> : leading}
      <Text variant="captionStrong" color={isSelected ? 'primary' : 'mutedForeground'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The row gap leaves room for the hit slop of each chip. */
export function ChipGroup(props: ViewProps): ReactElement {
  return <Row wraps gap={8} rowGap={2 * CHIP_HIT_SLOP} style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 13,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
  group: { flexShrink: 1 },
});
