import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/theme-context';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

const TONES = {
  error: { icon: 'alert-circle', color: 'destructive', variant: 'captionStrong' },
  warning: { icon: 'information-circle', color: 'amber', variant: 'caption' },
  information: { icon: 'information-circle', color: 'mutedForeground', variant: 'caption' },
} as const;

interface InlineMessageProps {
  message: string;
  tone?: keyof typeof TONES;
}

export function InlineMessage({ message, tone = 'error' }: InlineMessageProps): ReactElement {
  const { icon, color, variant } = TONES[tone];
  const lineHeight = TEXT_STYLES[variant].lineHeight * useTheme().fontScale;

  // iOS has no live regions, so the alert role alone announces nothing.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Row gap={6} style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text role="alert" variant={variant} color={color}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  icon: { justifyContent: 'center' },
});
