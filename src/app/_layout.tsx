import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TamaguiProvider } from 'tamagui';

import { colors } from '@/constants/theme';
import { useStageReturn } from '@/features/sets/stage/use-stage-return';
import { AnalysisQueue } from '@/screens/analysis-queue';
import { Toasts } from '@/screens/toasts';
import { useAppReady } from '@/screens/use-app-ready';

import { tamaguiConfig } from '../../tamagui.config';

void preventAutoHideAsync();

// A screen opened by a link has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

function Screens() {
  useStageReturn();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
      <Stack.Screen name="(tabs)" />
      {/* A swipe there goes back one song, and must not leave the stage. */}
      <Stack.Screen name="stage/[id]" options={{ gestureEnabled: false, animation: 'fade' }} />
    </Stack>
  );
}

export default function RootLayout() {
  const { hasFonts, ready } = useAppReady();
  // The providers' libraries load while the songs are still being read.
  if (!hasFonts) return null;
  return (
    <GestureHandlerRootView>
      <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
        {ready && (
          <ThemeProvider value={navigationTheme}>
            <Screens />
            <AnalysisQueue />
            <Toasts />
            <StatusBar style="light" />
          </ThemeProvider>
        )}
      </TamaguiProvider>
    </GestureHandlerRootView>
  );
}
