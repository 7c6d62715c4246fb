import { createContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/colors';
import { LARGE_FONT_SCALE } from '@/constants/layout';
import type { AppearancePreference } from '@/lib/settings/preferences';
import { useServices } from './app-services';
import { useRequiredContext } from './use-required-context';

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  fontScale: number;
  isLargeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);
ThemeContext.displayName = 'ThemeContext';

interface ThemeProviderProps {
  appearance: AppearancePreference;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const { setNativeAppearance, useFontScale } = useServices();
  const fontScale = useFontScale();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);

  const theme = useMemo<Theme>(
    () => ({
      scheme,
      colors: THEME_COLORS[scheme],
      fontScale,
      isLargeText: fontScale >= LARGE_FONT_SCALE,
    }),
    [scheme, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}
