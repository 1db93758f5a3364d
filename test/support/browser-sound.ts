import type { Page } from '@playwright/test';

const RECORDER = `registerProcessor('recorder', class extends AudioWorkletProcessor {
  process(inputs) {
    const [song, drums] = inputs.map(([samples]) => samples ?? new Float32Array(128));
    this.port.postMessage({ frame: currentFrame, song, drums });
    return true;
  }
})`;

/**
 * From the next load on, records the two channels that the app connects to the speaker, the song's and then the
 * drums', inside Chromium's own audio thread.
 */
export const wireRecorder = (page: Page) =>
  // As text, since a bundler would add helpers to a function that the page does not have.
  page.addInitScript(`{
    const sound = (window.sound = { context: null, blocks: [], loops: [] });
    const { connect } = AudioNode.prototype;
    const { start, stop } = AudioBufferSourceNode.prototype;
    let recorder;
    let inputs = 0;
    AudioNode.prototype.connect = function (to, ...rest) {
      if (to instanceof AudioDestinationNode) {
        const input = inputs++;
        sound.context = this.context;
        recorder ??= this.context.audioWorklet
          .addModule(URL.createObjectURL(new Blob([${JSON.stringify(RECORDER)}], { type: 'text/javascript' })))
          .then(() => {
            const node = new AudioWorkletNode(this.context, 'recorder', { numberOfInputs: 2, numberOfOutputs: 0 });
            node.port.onmessage = ({ data }) => sound.blocks.push(data);
            return node;
          });
        recorder.then((node) => connect.call(this, node, 0, input));
      }
      return connect.call(this, to, ...rest);
    };
    AudioBufferSourceNode.prototype.start = function (at, ...rest) {
      sound.loops.push((this.span = { from: at, to: Infinity }));
      return start.call(this, at, ...rest);
    };
    AudioBufferSourceNode.prototype.stop = function (at) {
      this.span.to = Math.min(this.span.to, at);
      return stop.call(this, at);
    };
  }`);

interface Sound {
  context: AudioContext | null;
  blocks: { frame: number; song: Float32Array; drums: Float32Array }[];
  loops: { from: number; to: number }[];
}

declare const sound: Sound;

/** The next seconds of sound. */
export async function record(page: Page, seconds: number) {
  await page.evaluate(() => void (sound.blocks.length = 0));
  await page.waitForFunction(
    (wanted) => sound.context && 128 * sound.blocks.length >= wanted * sound.context.sampleRate,
    seconds,
    { polling: 100, timeout: 60_000 },
  );
  const { sampleRate, channels } = await page.evaluate(() => ({
    sampleRate: sound.context!.sampleRate,
    channels: (['song', 'drums'] as const).map((name) =>
      sound.blocks.flatMap((block) => [...block[name]]).join(),
    ),
  }));
  const [song, drums] = channels.map((text) => Float32Array.from(text.split(','), Number));
  return { song, drums, sampleRate };
}

export const isSounding = (page: Page) => page.evaluate(() => sound.context?.state === 'running');

/** How many loops play now, how many ever played together, and how many were started. */
export const loopCounts = (page: Page) =>
  page.evaluate(() => {
    const [now, ...atStarts] = [sound.context?.currentTime ?? 0, ...sound.loops.map(({ from }) => from)].map(
      (time) => sound.loops.filter(({ from, to }) => from <= time && time < to).length,
    );
    return { now, most: Math.max(0, ...atStarts), started: sound.loops.length };
  });

/** On the page's clock, when the speaker began the latest loop. The speaker must still be playing. */
export const latestLoopHeardAt = (page: Page) =>
  page.evaluate(() => {
    const { contextTime, performanceTime } = sound.context!.getOutputTimestamp();
    return performanceTime! + 1000 * (sound.loops[sound.loops.length - 1].from - contextTime!);
  });
