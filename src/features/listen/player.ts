import { beatsFromDownbeat } from '@/core/preview/beat-grid';
import type { Excerpt } from '@/core/preview/excerpt';
import type { Song } from '@/data/songs/song';
import { songStore } from '@/data/songs/song-store';
import { createPacer } from '@/lib/pacer';
import { createStore } from '@/lib/store';
import { sameJson } from '@/lib/stored-data';

import { readExcerpts } from './excerpt-cache';
import type { Mixer } from './mixer';
import { createOutput } from './output';
import { planSound, type Plan, type Wish } from './plan-sound';
import { renderPlan, startSecond, type Rendered } from './render-plan';

const EVEN_BALANCE = 0.5;

export interface PlayerState {
  readonly songId: string;
  readonly plan: Plan;
  /** From 0, the song alone, to 1, the drums alone. */
  readonly balance: number;
}

/** From the first tap on a song until the sound stops. */
interface Session {
  song: Song;
  wish: Wish;
  balance: number;
  readonly excerpts: Promise<Excerpt[]>;
  readonly opened: Promise<Mixer | null>;
  readonly unsubscribe: () => void;
  preparing?: AbortController;
  sounding?: Rendered & { readonly mixer: Mixer };
}

/** What sounds. It changes once the sound has, so that drawing the screen never holds a sound up. */
export const listeningStore = createStore<PlayerState | null>(null);
/** The song whose sound the system refused to start. */
export const refusedSongStore = createStore<string | null>(null);

const output = createOutput(() => endSession(true));
let session: Session | null = null;

function endSession(atOnce: boolean) {
  refusedSongStore.set(null);
  if (!session) return;
  session.preparing?.abort();
  session.unsubscribe();
  session = null;
  output.close(atOnce);
  listeningStore.set(null);
}

export const stopListening = () => endSession(false);

export const stopClick = () => void (session?.wish.pattern === null && stopListening());

export const getReadyToListen = output.getReady;

function balanceAndShow({ song, sounding, balance }: Session) {
  if (!sounding) return;
  const { mixer, plan } = sounding;
  mixer.setDrumShare(!plan.excerpt ? 1 : plan.drums === 'click' ? EVEN_BALANCE : balance);
  listeningStore.set({ songId: song.id, plan, balance });
}

async function prepare(current: Session, signal: AbortSignal) {
  const excerpts = await current.excerpts;
  const pace = createPacer(signal);
  await pace();
  const rendered = await renderPlan(
    planSound(current.song, current.wish, excerpts),
    current.sounding ?? null,
    pace,
  );
  const mixer = await current.opened;
  if (signal.aborted) return;
  if (!mixer) throw new Error('The system will not play');
  const before = current.sounding?.plan;
  mixer.play(rendered, (positionSec) => startSecond(rendered.plan, before, positionSec));
  current.sounding = { ...rendered, mixer };
  balanceAndShow(current);
}

/** Changes what is heard. The latest wish wins, and the sound goes on until it is ready. */
export function changeWish(change: Partial<Wish>) {
  if (!session) return;
  const current = session;
  current.preparing?.abort();
  const { signal } = (current.preparing = new AbortController());
  current.wish = { ...current.wish, ...change };
  prepare(current, signal).catch(() => {
    if (signal.aborted) return;
    endSession(true);
    refusedSongStore.set(current.song.id);
  });
}

function followSong() {
  if (!session) return;
  const before = session.song;
  const song = songStore.get().items.get(before.id);
  if (!song || !sameJson(song.analysis, before.analysis)) return stopListening();
  session.song = song;
  if (!sameJson([song.correction, song.source], [before.correction, before.source])) changeWish({});
}

/** Plays a pattern over a song, or with null the click. The section and the balance stay as they are. */
export function listenTo(songId: string, pattern: Wish['pattern'], more: Omit<Wish, 'pattern'> = {}) {
  if (session?.song.id !== songId) {
    stopListening();
    const song = songStore.get().items.get(songId);
    if (!song) return;
    session = {
      song,
      wish: { pattern },
      balance: EVEN_BALANCE,
      opened: output.open(),
      excerpts: readExcerpts(song),
      unsubscribe: songStore.subscribe(followSong),
    };
  }
  changeWish({ pattern, pedalBpm: undefined, part: undefined, ...more });
}

export function setBalance(balance: number) {
  if (!session) return;
  session.balance = balance;
  balanceAndShow(session);
}

/** How many of the song's beats have passed since the loop's first bar line. Null while nothing sounds. */
export function beatsPlayed(): number | null {
  if (!session?.sounding) return null;
  const { mixer, plan } = session.sounding;
  return beatsFromDownbeat(plan.grid, mixer.position() ?? 0);
}
