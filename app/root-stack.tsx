import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '@/context/theme-context';
import { AboutScreen } from './about-screen';
import { CompareScreen } from './compare-screen';
import { EggDetailScreen } from './egg-detail-screen';
import { EditEggScreen, NewEggScreen } from './egg-form-screen';
import { FlockScreen } from './flock-screen';
import { HenDetailScreen } from './hen-detail-screen';
import { HenFormScreen } from './hen-form-screen';
import { HenHistoryScreen } from './hen-history-screen';
import { LogEggsScreen } from './log-eggs-screen';
import type { RootStackParams } from './routes';
import { SettingsScreen } from './settings-screen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactElement {
  const { scheme, colors } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Shellbook', animation }}>
        <Stack.Screen name="Flock" component={FlockScreen} />
        <Stack.Screen name="HenForm" component={HenFormScreen} />
        <Stack.Screen name="HenDetail" component={HenDetailScreen} />
        <Stack.Screen name="HenHistory" component={HenHistoryScreen} />
        <Stack.Screen name="NewEgg" component={NewEggScreen} />
        <Stack.Screen name="EditEgg" component={EditEggScreen} />
        <Stack.Screen name="EggDetail" component={EggDetailScreen} />
        <Stack.Screen name="LogEggs" component={LogEggsScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
