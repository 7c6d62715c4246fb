import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { Text } from './text';
import { Touchable } from './touchable';

const TRACK_INSET = 4;

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isLargeText } = useTheme();
  const selectedStyle = { backgroundColor: colors.selectedSegment, borderColor: colors.border };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.muted, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_INSET, bottom: TRACK_INSET }}
            style={[
              styles.segment,
              isLargeText ? styles.wrappingSegment : styles.equalSegment,
              isSelected && [styles.selectedSegment, selectedStyle],
            ]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="captionStrong"
              align="center"
              color={isSelected ? 'primary' : 'mutedForeground'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_INSET - 1,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  segment: {
    minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_INSET,
    justifyContent: 'center',
    borderRadius: RADIUS.button - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  equalSegment: { flex: 1 },
  wrappingSegment: { flexGrow: 1, minWidth: '45%', paddingHorizontal: 10 },
  selectedSegment: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.1)' },
});
