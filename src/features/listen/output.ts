import { AppState } from 'react-native';

import { createQueue, succeeds, wait } from '@/lib/promises';

import { createMixer, FADED_AFTER_MS, type Mixer } from './mixer';
import { CONNECTS_EARLY, createSpeaker } from './speaker';
import type { Speaker } from './types';

/** The speaker for as long as something plays. `onTaken`: the app may no longer sound. */
export function createOutput(onTaken: () => void) {
  // The phones resume and suspend on a pool of threads, in no certain order.
  const inTurn = createQueue();
  let device: { speaker: Speaker; mixer: Mixer } | undefined;
  let appState: { remove(): void } | undefined;

  function connect() {
    const speaker = createSpeaker(onTaken);
    return { speaker, mixer: createMixer(speaker.graph) };
  }

  return {
    /** Makes no sound. A failure shows when something is played. */
    getReady: () => void succeeds(async () => CONNECTS_EARLY && (device ??= connect())),

    /** Null when the system will not play. */
    open(): Promise<Mixer | null> {
      // Not on `inactive`, which is also iOS's Control Centre, where the volume is set.
      appState = AppState.addEventListener('change', (state) => state === 'background' && onTaken());
      return inTurn(async () => {
        device ??= connect();
        await device.speaker.open();
        return device.mixer;
      }).catch(() => null);
    },

    /** `atOnce` does without the fade, whose timer Android would hold back in the background. */
    close(atOnce: boolean) {
      appState?.remove();
      device?.mixer.fadeOut();
      void succeeds(() =>
        inTurn(async () => {
          if (!atOnce) await wait(FADED_AFTER_MS);
          device?.mixer.cut();
          await device?.speaker.close();
        }),
      );
    },
  };
}
