import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand';
import { TARGET } from '../../theme/layout';

// The one rule for gloves: a second touch on the same spot within 300 ms does nothing, whatever
// lies there by then. Touches are judged by when they happened, not by when a busy app hears of them.

const SECOND_TOUCH_MS = 300;
const REACH = TARGET.least / 2;

/** How soon a key that repeats on purpose takes a second touch. */
const REPEAT_MS = { atOnce: 0, afterPause: 150 };
export type Repeats = keyof typeof REPEAT_MS;

interface TouchDown {
  pageX: number;
  pageY: number;
  timestamp: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Tap {
  /** Tells a repeating key from whatever takes its place. */
  key?: string;
  repeats?: Repeats;
  /** It stays under the finger, and so turns a second touch away with no shield. */
  stays?: boolean;
  /** The spot ends at the control's edges, so that its neighbors are never held up. */
  control?: Box;
  liftedAt?: number;
}

/** Where `TapShield` lies. */
export const shieldedSpot = createStore<Box | null>(() => null);

let touch: TouchDown | null = null;
let last: { key?: string; stays?: boolean; spot: Box; at: number; heardAt: number } | null = null;
let lowering: ReturnType<typeof setTimeout> | undefined;

function shield(spot: Box, ms: number): void {
  clearTimeout(lowering);
  shieldedSpot.setState(ms > 0 ? spot : null, true);
  if (ms > 0) lowering = setTimeout(() => shieldedSpot.setState(null, true), ms);
}

function spotAround({ pageX, pageY }: TouchDown, within?: Box): Box {
  return {
    left: Math.max(pageX - REACH, within?.left ?? -Infinity),
    top: Math.max(pageY - REACH, within?.top ?? -Infinity),
    right: Math.min(pageX + REACH, within?.right ?? Infinity),
    bottom: Math.min(pageY + REACH, within?.bottom ?? Infinity),
  };
}

function isOn({ left, top, right, bottom }: Box, { pageX, pageY }: TouchDown): boolean {
  return pageX >= left && pageX < right && pageY >= top && pageY < bottom;
}

/** Hears of each finger that comes down, and with null of one that led to nothing. */
export function noteTouch(down: TouchDown | null): void {
  touch = down && { pageX: down.pageX, pageY: down.pageY, timestamp: down.timestamp };
}

/** False for a second touch. A press with no touch behind it, as from a keyboard, always counts. */
export function takeTap({ key, repeats, stays, control, liftedAt }: Tap = {}): boolean {
  const down = touch;
  touch = null;
  if (!down) return true;
  const ownWait = repeats ? REPEAT_MS[repeats] : SECOND_TOUCH_MS;
  const wait = key === last?.key ? ownWait : SECOND_TOUCH_MS;
  if (last && Math.abs(down.timestamp - last.at) < wait && isOn(last.spot, down)) return false;
  const spot = spotAround(down, control);
  last = { key, stays, spot, at: liftedAt ?? down.timestamp, heardAt: performance.now() };
  shield(spot, !stays && isOn(spot, down) ? ownWait : 0);
  return true;
}

/** `takeTap` for a control's `onPress`. The wait runs from when the finger lifted. */
export function takePress(event: GestureResponderEvent | undefined, tap?: Tap): boolean {
  const liftedAt = event?.nativeEvent?.timestamp ?? event?.timeStamp;
  return takeTap({ ...tap, liftedAt });
}

/** Once a key or the whole pad has gone, the spot is shielded like any other. Rows may move there. */
export function noteKeyGone(key?: string): void {
  if (last && (last.stays || last.key === key))
    shield(last.spot, last.heardAt + SECOND_TOUCH_MS - performance.now());
}
