import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The room, inside the safe area, in which the stage has its type at the stated sizes.
const UPRIGHT = { width: 390, height: 760 };
const SIDEWAYS = { width: 750, height: 370 };

export interface StageScale {
  readonly sideways: boolean;
  /** A size grown or shrunk with the screen. */
  readonly fit: (size: number) => number;
}

export function useStageScale(): StageScale {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const sideways = width > height;
  const room = sideways ? SIDEWAYS : UPRIGHT;
  const factor = Math.min((width - left - right) / room.width, (height - top - bottom) / room.height);
  return { sideways, fit: (size) => Math.round(size * factor) };
}
