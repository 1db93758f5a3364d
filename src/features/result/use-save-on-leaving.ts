import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** A field is not told that it lost the focus when its screen goes or the app is left. */
export function useSaveOnLeaving(save: () => unknown): void {
  const saveNow = useEffectEvent(save);
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => void saveNow());
    return () => {
      listener.remove();
      saveNow();
    };
  }, []);
}
