import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/theme-context';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

const MUTED_VARIANTS: TextVariant[] = ['caption', 'label', 'axis', 'option'];

export const textStyles = StyleSheet.create(TEXT_STYLES);

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'mutedForeground' : 'foreground');
  return (
    <NativeText
      style={[
        styles.text,
        textStyles[variant],
        { color: colors[colorName], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const MAX_HEADER_LENGTH = 24;

/** The heading of a screen or a sheet. A long one is set smaller, so that it takes fewer lines. */
export function Title({ children, ...props }: TextProps & { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant={children.length > MAX_HEADER_LENGTH ? 'title' : 'header'}
      {...props}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
