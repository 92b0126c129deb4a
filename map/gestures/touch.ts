/**
 * Reads every gesture from one stream of finger positions, on the UI thread. Separate pan and pinch
 * recognisers each start late and disagree about the focal point, which makes the map slip.
 */
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/geometry';
import { afterAllFingers } from '@/platform/allFingers';

import { halt, isGliding, perform, placeCamera, release, settle } from '../camera/rig';
import { distance } from '../plane';
import { centreOf, followFingers, zoomByDrag } from './fingers';
import type { Press, Surface, Touch } from './types';

export const DOUBLE_TAP_MS = 300;
export const LONG_PRESS_MS = 500;
/** The velocity at release is wild this soon after a pinch. */
const AFTER_PINCH_MS = 100;
/** And stale after a rest this long. */
const REST_MS = 100;
/** In points: how far a tap may wander, and how far apart a double tap's halves may land. */
const TAP_SLOP = 8;
const DOUBLE_TAP_SLOP = 32;

function report({ rig, onPress }: Surface, kind: Press['kind'], spot: Point) {
  'worklet';
  scheduleOnRN(onPress, { kind, spot, camera: rig.camera.get() });
}

function zoomsOneHanded(touch: Touch): boolean {
  'worklet';
  return touch.role === 'second' && touch.mostFingers === 1;
}

function catchUp({ rig, stage }: Surface, touch: Touch) {
  'worklet';
  const { followed, fingers } = touch;
  if (touch.phase !== 'dragging' || followed === fingers) return;
  touch.followed = fingers;
  halt(rig);
  rig.zooming.set(fingers.length > 1 || zoomsOneHanded(touch));
  const camera = rig.camera.get();
  placeCamera(
    rig,
    zoomsOneHanded(touch)
      ? zoomByDrag(camera, touch.origin, centreOf(fingers).y - centreOf(followed).y, stage)
      : followFingers(camera, followed, fingers, stage),
  );
}

/** A slow frame cannot pass for a rest, since the touches that it held up come before the timer. */
function watchForRest(touch: Touch) {
  'worklet';
  if (touch.restTimer !== undefined) clearTimeout(touch.restTimer);
  touch.restTimer = setTimeout(() => (touch.restTimer = undefined), REST_MS);
}

function begin(surface: Surface, fingers: Point[]) {
  'worklet';
  const now = Date.now();
  const origin = centreOf(fingers);
  const last = surface.touch.get();
  const followsTap =
    last?.phase === 'tapped' &&
    now - last.changedAt < DOUBLE_TAP_MS &&
    distance(origin, last.origin) < DOUBLE_TAP_SLOP;
  const touch: Touch = {
    phase: 'still',
    role: followsTap ? 'second' : isGliding(surface.rig) ? 'catch' : 'first',
    origin,
    mostFingers: fingers.length,
    fingers,
    followed: fingers,
    changedAt: now,
  };
  surface.touch.set(touch);
  halt(surface.rig);
  if (followsTap) return report(surface, 'secondTouch', origin);

  setTimeout(() => {
    if (touch.phase !== 'still' || touch.mostFingers > 1 || touch.fingers.length === 0) return;
    touch.phase = 'held';
    if (touch.role === 'first') report(surface, 'long', origin);
  }, LONG_PRESS_MS);
}

export function fingersLanded(surface: Surface, fingers: Point[], landed: number) {
  'worklet';
  const touch = surface.touch.get();
  if (!touch || landed === fingers.length) return begin(surface, fingers);
  catchUp(surface, touch);
  touch.origin = centreOf(fingers);
  touch.mostFingers = Math.max(touch.mostFingers, fingers.length);
  touch.fingers = touch.followed = fingers;
  touch.changedAt = Date.now();
}

export function fingersMoved(surface: Surface, fingers: Point[]) {
  'worklet';
  const touch = surface.touch.get();
  if (touch?.fingers.length !== fingers.length) return;
  const strayed = (start: Point, n: number) => distance(start, fingers[n] ?? start) > TAP_SLOP;
  if (touch.phase !== 'dragging' && !touch.followed.some(strayed)) return;
  watchForRest(touch);
  const wasCaughtUp = touch.followed === touch.fingers;
  touch.phase = 'dragging';
  touch.fingers = fingers;
  if (fingers.length === 1) catchUp(surface, touch);
  else if (wasCaughtUp) afterAllFingers(() => catchUp(surface, touch));
}

function tap(surface: Surface, touch: Touch) {
  'worklet';
  const { rig, stage } = surface;
  const spot = touch.origin;
  if (touch.mostFingers === 2) perform(rig, { kind: 'zoom', levels: -1, spot }, stage);
  else if (zoomsOneHanded(touch)) perform(rig, { kind: 'zoom', levels: 1, spot }, stage);
  else if (touch.mostFingers === 1 && touch.role === 'first') {
    touch.phase = 'tapped';
    touch.changedAt = Date.now();
    report(surface, 'tap', spot);
  }
}

export function fingersLifted(surface: Surface, remaining: Point[]) {
  'worklet';
  const touch = surface.touch.get();
  if (!touch) return;
  catchUp(surface, touch);
  touch.fingers = touch.followed = remaining;
  const rested = touch.mostFingers > 1 && Date.now() - touch.changedAt > LONG_PRESS_MS;
  if (touch.phase === 'still' && rested) touch.phase = 'held';
  if (remaining.length > 0) touch.changedAt = Date.now();
  else if (touch.phase === 'still') tap(surface, touch);
}

/** The last finger has lifted, or the system has taken the touch away, which gives no velocity. */
export function touchEnded(surface: Surface, velocity?: Point) {
  'worklet';
  const { rig, stage } = surface;
  const touch = surface.touch.get();
  if (!touch) return;
  touch.fingers = touch.followed = [];
  if (rig.animation.get()) return;
  if (touch.phase !== 'dragging') return settle(rig);

  const justPinched = touch.mostFingers > 1 && Date.now() - touch.changedAt < AFTER_PINCH_MS;
  const flung = touch.restTimer !== undefined && !justPinched && !zoomsOneHanded(touch);
  rig.zooming.set(false);
  release(rig, flung ? velocity : undefined, stage);
}
