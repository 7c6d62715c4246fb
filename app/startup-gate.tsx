import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ToastHost } from '@/components/ui/toast-host';
import { FONT_FAMILY } from '@/constants/typography';
import { useServices } from '@/context/app-services';
import { DisplayProvider } from '@/context/display-context';
import { ThemeProvider, useTheme } from '@/context/theme-context';
import { useFlockQuery } from '@/hooks/use-hens';
import { useLaunchCleanup } from '@/hooks/use-file-cleanup';
import { usePreferences, usePreferencesQuery, useSettingsQuery } from '@/hooks/use-settings';
import type { Settings } from '@/lib/settings/settings';
import { CrashScreen, DatabaseErrorScreen } from './error-screens';
import { FirstLaunchScreen } from './first-launch-screen';
import { RootStack } from './root-stack';

const FONTS = {
  [FONT_FAMILY.regular]: Inter_400Regular,
  [FONT_FAMILY.semiBold]: Inter_600SemiBold,
  [FONT_FAMILY.extraBold]: Inter_800ExtraBold,
  ...Ionicons.font,
};

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

function Journal({ settings }: { settings: Settings }): ReactElement {
  const { isDisclaimerAcknowledged } = usePreferences();
  useLaunchCleanup();

  return (
    <DisplayProvider settings={settings}>
      {isDisclaimerAcknowledged ? <RootStack /> : <FirstLaunchScreen />}
    </DisplayProvider>
  );
}

/** Keeps the splash screen until the fonts, the theme and the first reads are ready. */
export function StartupGate(): ReactElement | null {
  const { hideSplashScreen } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const settings = useSettingsQuery();
  const preferences = usePreferencesQuery();
  const flock = useFlockQuery();
  const canRender =
    (areFontsLoaded || fontError !== null) && settings.isFetched && preferences.isFetched;
  // The navigator mounts under the splash screen while the flock is still being read.
  const isReady = canRender && flock.isFetched;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady, hideSplashScreen]);

  if (!canRender) return null;
  return (
    <ThemeProvider appearance={preferences.data?.appearance ?? 'system'}>
      <ThemedStatusBar />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {settings.data && preferences.data ? (
          <Journal settings={settings.data} />
        ) : (
          <DatabaseErrorScreen
            error={settings.error ?? preferences.error}
            onRetry={() => [settings, preferences, flock].forEach((query) => void query.refetch())}
          />
        )}
        <ToastHost />
      </ErrorBoundary>
    </ThemeProvider>
  );
}
