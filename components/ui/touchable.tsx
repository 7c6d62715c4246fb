import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '@/context/app-services';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A Pressable with pressed and disabled states. A control with a checked state plays a haptic. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    if (props['aria-checked'] !== undefined) haptics.playSelection();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
