import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/lib/geometry';
import { DOUBLE_TAP_MS, LONG_PRESS_MS } from '@/map/gestures/touch';

const PHONE = { width: 390, height: 844 };
const TOUCH = { down: 1, move: 2, up: 3 };
const HIDDEN_TOO = { includeHiddenElements: true };

const wait = (ms: number) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

/** Jest lays nothing out, and the map draws nothing until it has a size. */
export async function layOutMap(testID = 'map', size = PHONE) {
  const layout = { x: 0, y: 0, ...size };
  fireEvent(await screen.findByTestId(testID), 'layout', { nativeEvent: { layout } });
  await wait(50);
}

/** Where the map's top left corner is on the screen, and how many points a map pixel takes. */
export function mapPlacement(testID = 'map') {
  const map = within(screen.getByTestId(testID));
  const transformOf = (id: string) =>
    Object.assign({}, ...getAnimatedStyle(map.getByTestId(id, HIDDEN_TOO)).transform);
  const { translateX: x, translateY: y } = transformOf('world-offset');
  return { x, y, scale: transformOf('world').scale };
}

/** Where a point of the map is on the screen. */
export function spotOf(point: Point, testID = 'map'): Point {
  const { x, y, scale } = mapPlacement(testID);
  return { x: x + point.x * scale, y: y + point.y * scale };
}

/** Waits until the camera has stopped and the pins have regrouped. */
export async function mapAtRest(testID = 'map') {
  let before;
  do {
    before = JSON.stringify(mapPlacement(testID));
    await wait(30);
    await wait(30);
  } while (before !== JSON.stringify(mapPlacement(testID)));
}

/**
 * Fingers on the map, sending the events that the native gesture handler would. `fireGestureHandler`
 * sends the same ones, but a whole gesture at once, which leaves no time to hold or to look.
 */
export function fingersOn(testID = 'map') {
  const { handlerTag } = getByGestureTestId(testID);
  let touches: (Point & { id: number })[] = [];
  let state: State = State.UNDETERMINED;

  const enter = (next: State, rest = {}) => {
    const event = { handlerTag, oldState: state, state: next, ...rest };
    state = next;
    DeviceEventEmitter.emit('onGestureHandlerStateChange', event);
  };
  const send = (eventType: number, changedTouches: typeof touches) => {
    const event = { handlerTag, state, eventType, allTouches: touches, changedTouches };
    DeviceEventEmitter.emit('onGestureHandlerEvent', event);
  };

  return {
    land(...spots: Point[]) {
      if (touches.length === 0) enter(State.BEGAN);
      const landed = spots.map((spot, n) => ({ ...spot, id: touches.length + n }));
      touches = [...touches, ...landed];
      send(TOUCH.down, landed);
    },
    async move(...spots: Point[]) {
      touches = spots.map((spot, id) => ({ ...spot, id }));
      send(TOUCH.move, touches);
      if (state !== State.ACTIVE) enter(State.ACTIVE);
      await wait(1);
    },
    /** Lifts the finger that landed last. */
    lift({ x: velocityX, y: velocityY }: Point = { x: 0, y: 0 }) {
      send(TOUCH.up, touches.slice(-1));
      touches = touches.slice(0, -1);
      if (touches.length > 0) return;
      enter(state === State.ACTIVE ? State.END : State.FAILED, { velocityX, velocityY });
      state = State.UNDETERMINED;
    },
  };
}

/** Waits long enough afterwards that the next tap is not the second half of a double tap. */
export async function tapMap(spot: Point, testID = 'map') {
  const fingers = fingersOn(testID);
  fingers.land(spot);
  fingers.lift();
  await wait(1);
  await wait(DOUBLE_TAP_MS + 20);
}

export async function longPressMap(spot: Point, testID = 'map') {
  const fingers = fingersOn(testID);
  fingers.land(spot);
  await wait(LONG_PRESS_MS + 20);
  fingers.lift();
  await wait(20);
}

/** The spot on the screen at the middle of a pin or a cluster. */
export function middleOfPin(pin: ReturnType<typeof screen.getByTestId>, testID = 'map'): Point {
  const { left, top, height, transformOrigin } = StyleSheet.flatten(pin.props.style);
  const { x, y } = spotOf({ x: left + transformOrigin[0], y: top + transformOrigin[1] }, testID);
  return { x, y: y - transformOrigin[1] + height / 2 };
}

export async function tapPin(id: string, testID = 'map') {
  await mapAtRest(testID);
  const pin = within(screen.getByTestId(testID)).getByTestId(`marker-${id}`);
  await tapMap(middleOfPin(pin, testID), testID);
}
