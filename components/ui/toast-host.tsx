import type { ReactElement } from 'react';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { ACTION_BAR_HEIGHT, GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { Icon } from './icon';
import { textStyles } from './text';

const TOAST_DURATION_MS = 2500;
const TOAST_ANIMATION = { enter: FadeIn, exit: FadeOut };

export function ToastHost(): ReactElement {
  const { colors, scheme, isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  // With large text the action bar stacks its two buttons.
  const actionBarHeight = ACTION_BAR_HEIGHT * (isLargeText ? 2 : 1);
  return (
    <Toaster
      position="bottom-center"
      offset={insets.bottom + actionBarHeight + GAP}
      duration={TOAST_DURATION_MS}
      animation={TOAST_ANIMATION}
      visibleToasts={1}
      theme={scheme}
      icons={{
        success: <Icon name="checkmark-circle" color="background" />,
        error: <Icon name="alert-circle" color="background" />,
        info: <Icon name="information-circle" color="background" />,
      }}
      toastOptions={{
        style: { backgroundColor: colors.foreground },
        titleStyle: { ...textStyles.bodyStrong, fontWeight: 'normal', color: colors.background },
      }}
    />
  );
}
