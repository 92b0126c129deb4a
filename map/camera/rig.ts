import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/geometry';

import type { Camera } from '../types';
import { aim, type Move } from './aim';
import { clampCamera } from './limits';
import { flight, glide, type Path } from './paths';
import { sameCamera, type Stage } from './projection';

/** A flight has a destination, and a glide has none. */
interface Animation {
  destination?: Camera;
}

/** The camera and what is moving it. Only the UI thread writes to it. */
export interface Rig {
  /** The first camera, for first renders, which may not read a shared value. */
  opening: Camera;
  camera: SharedValue<Camera>;
  /** The camera's zoom, for whatever a pan must not wake. Deriving it would cost a browser a frame. */
  zoom: SharedValue<number>;
  /** True while the zoom is changing, when pins are left as they are. */
  zooming: SharedValue<boolean>;
  animation: SharedValue<Animation | null>;
  lastRest: SharedValue<Camera>;
  reducedMotion: boolean;
  onSettle(camera: Camera): void;
}

export function createRig(camera: Camera, reducedMotion: boolean, onSettle: Rig['onSettle']): Rig {
  return {
    opening: camera,
    camera: makeMutable(camera),
    zoom: makeMutable(camera.zoom),
    zooming: makeMutable(false),
    animation: makeMutable<Animation | null>(null),
    lastRest: makeMutable(camera),
    reducedMotion,
    onSettle,
  };
}

export function placeCamera(rig: Rig, camera: Camera) {
  'worklet';
  rig.camera.set(camera);
  rig.zoom.set(camera.zoom);
}

/** Stops the camera where it is. */
export function halt(rig: Rig) {
  'worklet';
  rig.animation.set(null);
}

export function isGliding(rig: Rig): boolean {
  'worklet';
  const animation = rig.animation.get();
  return animation !== null && !animation.destination;
}

export function settle(rig: Rig) {
  'worklet';
  halt(rig);
  rig.zooming.set(false);
  const camera = rig.camera.get();
  if (sameCamera(camera, rig.lastRest.get())) return;
  rig.lastRest.set(camera);
  scheduleOnRN(rig.onSettle, camera);
}

function animate(rig: Rig, path: Path, animation: Animation) {
  'worklet';
  let start: number | undefined;
  const step = (now: number) => {
    if (rig.animation.get() !== animation) return;
    // One frame in already, or a wheel that restarts the animation every frame would never move it.
    start ??= now - 1000 / 60;
    const elapsed = rig.reducedMotion ? path.duration : Math.min(now - start, path.duration);
    placeCamera(rig, path.at(elapsed));
    if (elapsed < path.duration) requestAnimationFrame(step);
    else settle(rig);
  };
  rig.animation.set(animation);
  requestAnimationFrame(step);
}

function fly(rig: Rig, destination: Camera, stage: Stage) {
  'worklet';
  const from = rig.camera.get();
  const path = flight(from, destination, stage);
  rig.zooming.set(path.at(path.duration / 2).zoom !== from.zoom);
  animate(rig, path, { destination });
}

/** A move made during a flight starts from where that would land, so quick presses add up. */
export function perform(rig: Rig, move: Move, stage: Stage) {
  'worklet';
  const from = rig.animation.get()?.destination ?? rig.camera.get();
  const destination = aim(move, from, stage);
  if (!sameCamera(from, destination)) fly(rig, destination, stage);
}

/** Lets go of the camera after a drag: it returns within its bounds, glides on, or rests. */
export function release(rig: Rig, velocity: Point | undefined, stage: Stage) {
  'worklet';
  const camera = rig.camera.get();
  const inBounds = clampCamera(camera, stage);
  if (!sameCamera(camera, inBounds)) fly(rig, inBounds, stage);
  else if (velocity && !rig.reducedMotion) animate(rig, glide(camera, velocity, stage), {});
  else settle(rig);
}
