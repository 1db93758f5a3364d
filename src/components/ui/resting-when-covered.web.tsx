import { useIsFocused } from 'expo-router';
import { Activity, useState, type ReactNode } from 'react';

/** In a browser all of a covered screen has no size. A list that measured its rows then would lose its place. */
export function RestingWhenCovered({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  // New rows wait until it shows again, since FlashList cannot take them without measuring.
  const [lastShown, setLastShown] = useState(children);
  if (focused && children !== lastShown) setLastShown(children);
  return <Activity mode={focused ? 'visible' : 'hidden'}>{focused ? children : lastShown}</Activity>;
}
