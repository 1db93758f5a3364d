import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

import { backUpNow } from '@/data/backup/backup-scheduler';
import { forgetPlaces } from '@/data/backup/open-places';
import type { Song } from '@/data/songs/song';
import { failedWriteStore } from '@/lib/failed-write';
import { loadStores } from '@/screens/start-up';

import { newPhone, phone } from './phone/device';
import { songEntry } from './records';

const ROUTES = './src/app';

// Loaded here, since without Jest's cache that can take longer than a test may.
const routes = getMockContext(ROUTES);
routes.keys().forEach(routes);

/** What a browser forgives and a phone does not: text outside Text, and styles that React Native lacks. */
function webOnlyIn(node, parentType = 'View'): string[] {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [`the bare text "${node}"`];
  const styles = Object.keys(StyleSheet.flatten(node.props.style) ?? {});
  return [
    ...styles.filter((name) => !(name in styleAttributes)),
    ...(node.children ?? []).flatMap((child) => webOnlyIn(child, node.type)),
  ];
}

export async function pass(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expect([screen.toJSON() ?? []].flat().flatMap((node) => webOnlyIn(node))).toEqual([]);
}

/** Opens the app at `path` on a new phone that holds these songs. */
export async function openScreen(path: string, songs: readonly Song[] = []) {
  jest.mocked(AppState.addEventListener).mockClear();
  newPhone();
  for (const song of songs) phone.storage.set(...songEntry(song));
  // Loading the screens afresh for each test would take seconds, so their stores are refilled.
  forgetPlaces();
  failedWriteStore.set(false);
  await loadStores();
  // The first notes its time, which is a change of its own, and the second settles that.
  await backUpNow();
  await backUpNow();
  renderRouter(ROUTES, { initialUrl: path });
  await pass(100);
}

export const control = (name: string | RegExp, role = 'button') => screen.getByRole(role, { name });

let touchTime = 0;

/** Always in the same spot, `afterMs` after the tap before it. */
export async function tap(element, afterMs = 1000) {
  touchTime += afterMs;
  fireEvent.press(element, { nativeEvent: { timestamp: touchTime, pageX: 100, pageY: 100 } });
  await pass(100);
}

export const textsOf = (testId: string) =>
  screen.queryAllByTestId(testId).map(({ props }) => String(props.children));

export const emitFromPhone = async (event: string) => {
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } }));
  await pass(100);
};

/** Android's back button, or on iOS the button in the top bar. */
export const pressBack = () =>
  process.env.EXPO_OS === 'android' ? emitFromPhone('hardwareBackPress') : tap(control('Back'));

export async function leaveApp() {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (event === 'change') act(() => listener('background'));
  }
  await pass(100);
}
