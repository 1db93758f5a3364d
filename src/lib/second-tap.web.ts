import type { GestureResponderEvent } from 'react-native';

// A browser counts the clicks or taps in one spot itself.
export const isSecondTap = ({ nativeEvent }: GestureResponderEvent) =>
  'detail' in nativeEvent && nativeEvent.detail === 2;
