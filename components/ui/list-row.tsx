import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { GAP, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends TouchableProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  badge?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown at the end of the row, or under the subtitle when the system text size is large. */
  value?: string | null;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  badge,
  leading,
  trailing,
  value,
  style,
  ...props
}: ListRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const valueText = value ? <Text variant="title">{value}</Text> : null;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {leading}
      <Column fills gap={1}>
        <Row wraps gap={8} rowGap={0}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {badge}
        </Row>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {isLargeText && valueText}
      </Column>
      {!isLargeText && valueText}
      {trailing}
    </Touchable>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" size={18} color="mutedForeground" />;
}

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkmark-circle" size={26} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="inputBorder" />
  );
}

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it is one large target and one accessibility element. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const trackStyle = isOn
    ? [styles.trackOn, { backgroundColor: colors.primary }]
    : { backgroundColor: colors.inputBorder };
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View style={[styles.thumb, { backgroundColor: colors.switchThumb }]} />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 9 },
  track: { width: 46, padding: 3, borderRadius: RADIUS.full },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full },
});
