import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import {
  CHIP_HEIGHT,
  CHIP_HIT_SLOP,
  CONTROL_HEIGHT,
  RADIUS,
  TOUCH_TARGET_SIZE,
} from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { Icon, type IconName } from './icon';
import { useAdaptiveItemStyle } from './stack';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', text: 'primaryForeground' },
  secondary: { background: 'card', border: 'border', text: 'foreground' },
  destructive: { background: 'destructive', border: 'destructive', text: 'destructiveForeground' },
  tinted: { background: 'primaryTint', border: 'primaryTint', text: 'primary' },
  link: { background: null, border: null, text: 'primary' },
} satisfies Record<string, Record<string, ColorName | null>>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  /** Parts of the width that the button takes inside an AdaptiveRow. */
  share?: number;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  share,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const shareStyle = useAdaptiveItemStyle(share);
  const { background, border, text } = VARIANTS[variant];
  const isCompact = size === 'compact';
  const surfaceStyle = background
    ? { backgroundColor: colors[background], borderColor: colors[border] }
    : styles.link;
  return (
    <Touchable
      aria-label={label}
      hitSlop={isCompact ? CHIP_HIT_SLOP : undefined}
      style={[styles.button, styles[size], surfaceStyle, share !== undefined && shareStyle, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={isCompact ? 16 : 20} color={text} />}
      <Text variant={isCompact ? 'captionStrong' : 'button'} color={text} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  label,
  icon,
  color,
  iconSize = 24,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  regular: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.button,
    paddingHorizontal: 10,
    paddingVertical: 4,
    gap: 8,
  },
  compact: { minHeight: CHIP_HEIGHT, borderRadius: RADIUS.full, paddingHorizontal: 12, gap: 5 },
  link: { borderWidth: 0, paddingHorizontal: 0 },
  iconButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
