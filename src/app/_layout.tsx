import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TamaguiProvider } from 'tamagui';

import { colors } from '@/constants/theme';
import { Toasts } from '@/screens/toasts';
import { useAppReady } from '@/screens/use-app-ready';

import { tamaguiConfig } from '../../tamagui.config';

void preventAutoHideAsync();

// A screen opened by a link has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

export default function RootLayout() {
  if (!useAppReady()) return null;
  return (
    <GestureHandlerRootView>
      <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
        <ThemeProvider value={navigationTheme}>
          <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
          <Toasts />
          <StatusBar style="light" />
        </ThemeProvider>
      </TamaguiProvider>
    </GestureHandlerRootView>
  );
}
