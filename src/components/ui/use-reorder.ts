import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { wait } from '@/lib/promises';

/** A row held this near to an end of the list scrolls it, the faster the nearer. */
const EDGE = 72;
const SCROLL_EVERY_MS = 16;
const LONGEST_SCROLL_STEP = 22;
// A browser ends a drag with a click, which must still find the row lifted.
const CLICK_MS = 50;

export interface Drag {
  readonly from: number;
  readonly to: number;
}

/** Follows a lifted row: where it floats, which place it would drop into, and the scrolling that it asks for. */
export function useReorder<Item>(count: number, room: number, onDrop: (drag: Drag) => Promise<unknown>) {
  const list = useRef<FlashListRef<Item>>(null);
  const held = useRef<{ from: number; to: number; fingerToTop: number; height: number } | null>(null);
  const liftedTop = useSharedValue(0);
  const [drag, setDrag] = useState<Drag | null>(null);

  const scrolledPast = (view: FlashListRef<Item>) =>
    view.getAbsoluteLastScrollOffset() - view.getFirstItemOffset();

  function retarget() {
    const [view, row] = [list.current, held.current];
    if (!view || !row) return;
    const top = liftedTop.get() + scrolledPast(view);
    const middleOf = (index: number) => {
      const { y = 0, height = 0 } = view.getLayout(index) ?? {};
      return y + height / 2;
    };
    let { to } = row;
    while (to < count - 1 && top + row.height > middleOf(to + 1)) to++;
    while (to > 0 && top < middleOf(to - 1)) to--;
    if (to === row.to) return;
    row.to = to;
    setDrag({ from: row.from, to });
  }

  const scrollAtEdge = useEffectEvent(() => {
    const [view, row] = [list.current, held.current];
    if (!view || !row) return;
    const roomBelow = view.getWindowSize().height - room - liftedTop.get() - row.height;
    const nearness = (distance: number) => Math.min(1, Math.max(0, 1 - distance / EDGE));
    const pull = nearness(roomBelow) - nearness(liftedTop.get());
    if (pull === 0) return;
    const offset = view.getAbsoluteLastScrollOffset() + pull * LONGEST_SCROLL_STEP;
    view.scrollToOffset({ offset: Math.max(0, offset), animated: false });
    retarget();
  });

  const lifted = drag !== null;
  useEffect(() => {
    if (!lifted) return;
    const timer = setInterval(scrollAtEdge, SCROLL_EVERY_MS);
    return () => clearInterval(timer);
  }, [lifted]);

  function lift(index: number, fingerY: number) {
    const layout = list.current?.getLayout(index);
    if (!list.current || !layout || lifted) return;
    const top = layout.y - scrolledPast(list.current);
    held.current = { from: index, to: index, fingerToTop: top - fingerY, height: layout.height };
    liftedTop.set(top);
    setDrag({ from: index, to: index });
  }

  function follow(fingerY: number) {
    if (!held.current) return;
    liftedTop.set(fingerY + held.current.fingerToTop);
    retarget();
  }

  /** The rows keep their new order until it is stored. */
  async function release(drops: boolean) {
    const row = held.current;
    if (!row) return;
    held.current = null;
    await Promise.all([drops && row.to !== row.from && onDrop(row), wait(CLICK_MS)]);
    setDrag(null);
  }

  return { list, drag, liftedTop, lift, follow, release };
}
