import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/** In a browser all of a covered screen has no size. A list that measured its rows then would lose its place. */
export function RestingWhenCovered({ children }: { children: ReactNode }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
