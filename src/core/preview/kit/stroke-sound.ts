import { synthesize } from './synthesize';
import { VOICES, type KitVoice } from './voices';

const HARD_VELOCITY = 80;
const SOFT_FORCE = 0.4;
/** Strokes take turns, as a left and a right hand do: one sound repeated is a machine's. */
const TAKES = 2;

const made = new Map<string, Float32Array>();

/** The sound of a voice's `count`th stroke, made when it is first needed. */
export function strokeSound(voice: KitVoice, velocity: number, count: number): Float32Array {
  const force = velocity >= HARD_VELOCITY ? 1 : SOFT_FORCE;
  const take = count % TAKES;
  const key = `${voice} ${force} ${take}`;
  const sound = made.get(key) ?? synthesize(VOICES[voice], force, take);
  made.set(key, sound);
  return sound;
}
