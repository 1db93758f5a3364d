import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useState, type ReactNode } from 'react';

/** In a browser all of a covered screen has no size. A list that measured its rows then would lose its place. */
export function RestingWhenCovered({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const [awake, setAwake] = useState(focused);
  const [shown, setShown] = useState(children);
  if (focused && awake && children !== shown) setShown(children);

  // FlashList throws on new rows until its own effects have woken it, so they wait for that.
  useEffect(() => {
    if (!focused) return;
    const timer = setTimeout(() => setAwake(true));
    return () => {
      clearTimeout(timer);
      setAwake(false);
    };
  }, [focused]);

  return <Activity mode={focused ? 'visible' : 'hidden'}>{shown}</Activity>;
}
