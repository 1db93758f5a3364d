import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

/** Holds back any way out of the screen while it has input that would be lost, until the player answers. */
export function useLeaveGuard(hasInput: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const lifted = useRef(false);
  usePreventRemove(hasInput, ({ data }) =>
    lifted.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave() {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    /** Once the input is saved. */
    lift: () => void (lifted.current = true),
  };
}
