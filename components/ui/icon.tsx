import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccentName, ColorName } from '@/constants/colors';
import { useTheme } from '@/context/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the adjacent text or the enclosing control provides the accessible name. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  accent?: AccentName;
  size?: number;
}

export function IconTile({ name, accent = 'primary', size = 32 }: IconTileProps): ReactElement {
  const backgroundColor = useTheme().colors[`${accent}Tint`];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.54)} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
