import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { ACTION_BAR_HEIGHT, GAP } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { Icon } from './icon';
import { textStyles } from './text';

const TOAST_DURATION_MS = 2500;

export function ToastHost(): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="bottom-center"
      offset={insets.bottom + ACTION_BAR_HEIGHT + GAP}
      duration={TOAST_DURATION_MS}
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
