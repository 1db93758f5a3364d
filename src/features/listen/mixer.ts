import { HEADROOM, PREVIEW_RATE, toSamples } from '@/core/preview/excerpt';

import type { AudioGraph, BufferSource, GainStage, SampleBuffer } from './types';

/** Time for the audio thread to hear of a change before it is due. */
const LEAD_SEC = 0.03;
export const FADE_SEC = 0.006;
export const FADED_AFTER_MS = 1000 * (LEAD_SEC + 4 * FADE_SEC);
const BALANCE_GLIDE_SEC = 0.01;
const MOST_TRIES = 3;

/** Both of one length, within full scale. */
export interface Loops {
  readonly song: Float32Array | null;
  readonly drums: Float32Array;
}

interface Track {
  readonly source: BufferSource;
  readonly fader: GainStage;
}

// A start between two samples makes a browser interpolate the whole loop, which dulls it.
const onSample = (seconds: number) => toSamples(seconds) / PREVIEW_RATE;

/** Plays one loop at a time. The last has faded out before the next fades in. */
function createChannel(graph: AudioGraph) {
  const output = graph.createGain();
  output.gain.value = HEADROOM / 2;
  output.connect(graph.destination);
  let playing: Track | null = null;
  let fading: (Track & { until: number })[] = [];

  return {
    level: output.gain,
    replace(buffer: SampleBuffer | null, at: number, offsetSec: number) {
      fading = fading.filter(({ until }) => until > graph.currentTime);
      if (playing) {
        playing.fader.gain.setValueAtTime(1, at - FADE_SEC);
        playing.fader.gain.linearRampToValueAtTime(0, at);
        playing.source.stop(at);
        fading.push({ ...playing, until: at });
      }
      playing = null;
      if (!buffer) return;
      const [source, fader] = [graph.createBufferSource(), graph.createGain()];
      source.buffer = buffer;
      source.loop = true;
      fader.gain.value = 0;
      fader.gain.setValueAtTime(0, at);
      fader.gain.linearRampToValueAtTime(1, at + FADE_SEC);
      source.connect(fader);
      fader.connect(output);
      source.start(at, offsetSec);
      playing = { source, fader };
    },
    /** A suspended graph would otherwise play the rest of a fade when it resumes. */
    cut: () => fading.splice(0).forEach(({ source }) => source.stop(graph.currentTime)),
  };
}

/** Song and drums as two looping buffers, which stay locked however busy the app's thread is. */
export function createMixer(graph: AudioGraph) {
  const [songChannel, drumChannel] = [createChannel(graph), createChannel(graph)];
  let current: (Loops & { startedAt: number }) | null = null;
  let lastChangeAt = 0;

  const nextChangeAt = () =>
    (lastChangeAt = onSample(Math.max(graph.currentTime + LEAD_SEC, lastChangeAt + 3 * FADE_SEC)));

  const wrapInto = ({ length }: Float32Array, seconds: number) =>
    (((toSamples(seconds) % length) + length) % length) / PREVIEW_RATE;

  const positionAt = (time: number) => current && wrapInto(current.drums, time - current.startedAt);

  // Not `copyToChannel`: the phones' ignores where a view begins and ends.
  function bufferOf(samples: Float32Array): SampleBuffer {
    const buffer = graph.createBuffer(1, samples.length, PREVIEW_RATE);
    buffer.getChannelData(0).set(samples);
    return buffer;
  }

  return {
    /** The same song keeps going. Otherwise `startSec` says where to begin, given where the last loop stands. */
    play(loops: Loops, startSec: (positionSec: number | null) => number) {
      const songGoesOn = loops.song !== null && loops.song === current?.song;
      const drums = bufferOf(loops.drums);
      const song = loops.song && !songGoesOn ? bufferOf(loops.song) : null;
      let at = nextChangeAt();
      const startedAt = songGoesOn ? current!.startedAt : at - startSec(positionAt(at));
      for (let tries = 1; ; tries++) {
        const offsetSec = wrapInto(loops.drums, at - startedAt);
        if (!songGoesOn) songChannel.replace(song, at, offsetSec);
        drumChannel.replace(drums, at, offsetSec);
        // A loop that was started late would stay late.
        if (graph.currentTime < at || tries === MOST_TRIES) break;
        at = nextChangeAt();
      }
      current = { ...loops, startedAt };
    },

    /** The two levels add up to under 1, so that the mix cannot clip. */
    setDrumShare(share: number) {
      songChannel.level.setTargetAtTime(HEADROOM * (1 - share), graph.currentTime, BALANCE_GLIDE_SEC);
      drumChannel.level.setTargetAtTime(HEADROOM * share, graph.currentTime, BALANCE_GLIDE_SEC);
    },

    /** Seconds into the loop, as it is heard. */
    position: () => positionAt(graph.currentTime - (graph.outputLatency ?? 0)),

    fadeOut() {
      const at = nextChangeAt();
      [songChannel, drumChannel].forEach((channel) => channel.replace(null, at, 0));
      current = null;
    },

    cut: () => [songChannel, drumChannel].forEach((channel) => channel.cut()),
  };
}

export type Mixer = ReturnType<typeof createMixer>;
