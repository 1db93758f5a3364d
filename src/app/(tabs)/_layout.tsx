import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { enableScreens, screensEnabled } from 'react-native-screens';

import { Dock, DockShade } from '@/components/ui/dock';
import { Floating } from '@/components/ui/floating';
import { AnalyzePill } from '@/features/analyze/analyze-pill';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';

// Off by default in a browser, where the keyboard would then reach the tabs that do not show.
if (!screensEnabled()) enableScreens();

const TABS = [
  { route: 'index', title: 'songs.title', icon: 'musical-notes' },
  { route: 'sets', title: 'sets.title', icon: 'list' },
  { route: 'pedal', title: 'pedal.title', icon: 'footsteps' },
  { route: 'settings', title: 'settings.title', icon: 'settings' },
] as const;

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabsFoot {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

function TabsFoot({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const current = state.routes[state.index].name;
  if (useKeyboardOpen()) return null;
  return (
    <>
      <DockShade />
      <Floating>
        {(current === 'index' || current === 'sets') && <AnalyzePill />}
        <Dock
          tabs={TABS.map(({ route, title, icon }) => ({
            label: t(title),
            icon,
            chosen: route === current,
            onPress: () => navigation.navigate(route),
          }))}
        />
      </Floating>
    </>
  );
}
