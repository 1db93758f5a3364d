import { AudioContext, AudioManager } from 'react-native-audio-api';

import { PREVIEW_RATE } from '@/core/preview/excerpt';

import type { Speaker } from './types';

/** Here the audio engine stays untouched until something is played. */
export const CONNECTS_EARLY = false;

/** `onTaken`: a call or another app took the sound, or the headphones were pulled. */
export function createSpeaker(onTaken: () => void): Speaker {
  // `playback` sounds with the iPhone's silent switch on, as a player who tapped Play expects.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
  AudioManager.addSystemEventListener('interruption', ({ type }) => type === 'began' && onTaken());
  AudioManager.addSystemEventListener(
    'routeChange',
    ({ reason }) => reason === 'OldDeviceUnavailable' && onTaken(),
  );
  const graph = new AudioContext({ sampleRate: PREVIEW_RATE });

  return {
    graph,
    async open() {
      // On Android this takes the audio focus, without which no call is reported.
      AudioManager.observeAudioInterruptions('gainTransient');
      await graph.resume();
    },
    async close() {
      AudioManager.observeAudioInterruptions(false);
      await graph.suspend();
      await AudioManager.setAudioSessionActivity(false);
    },
  };
}
