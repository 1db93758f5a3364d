import type { GestureResponderEvent } from 'react-native';

// A browser counts the clicks or taps in one spot itself. A key press comes as a bare event, with no `nativeEvent`.
export const isSecondTap = (event: GestureResponderEvent) => 'detail' in event && event.detail === 2;
