import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 40;

let firstTap: Pick<NativeTouchEvent, 'timestamp' | 'pageX' | 'pageY'> | null = null;

/** Whether this press ends a double tap, whichever control took the first half. Call it once a press. */
export function isSecondTap({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent): boolean {
  const second =
    firstTap !== null &&
    timestamp - firstTap.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) < DOUBLE_TAP_DISTANCE;
  firstTap = second ? null : { timestamp, pageX, pageY };
  return second;
}
