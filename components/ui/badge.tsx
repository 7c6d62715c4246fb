import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { Text } from './text';

interface BadgeProps {
  label: string;
  isTinted?: boolean;
}

export function Badge({ label, isTinted }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: isTinted ? colors.primaryTint : colors.muted }]}>
      <Text variant="option" color={isTinted ? 'primary' : 'mutedForeground'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.full, paddingHorizontal: 8, paddingVertical: 3 },
});
