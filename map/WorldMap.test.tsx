import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';

import { generateContent, SIZES } from '@/dev/bench/generate';
import {
  fingersOn,
  layOutMap,
  longPressMap,
  mapAtRest,
  middleOfPin,
  spotOf,
  tapMap,
  tapPin,
} from '@/test/support/mapGestures';

import { PinArt } from './pins/PinArt';
import type { WorldMapHandle, WorldMapProps } from './types';
import { WorldMap } from './WorldMap';

jest.mock('./pins/PinArt', () => ({ PinArt: jest.fn(jest.requireActual('./pins/PinArt').PinArt) }));

const extent = { width: 8192, height: 8192, maxZoom: 5 };
const MIDDLE = { x: 195, y: 422 };
const LOOK = { colour: '#B87716', icon: 'skull' };

const pin = (id, x, y, categoryId = 'ore') => ({
  id,
  name: id,
  x,
  y,
  categoryId,
  collectible: true,
});
const viewAt = (zoom, x = 4000, y = 4000) => ({ camera: { x, y, zoom } });
const drawnIds = () =>
  screen
    .queryAllByTestId(/^(marker-|cluster$)/)
    .map(({ props }) => props.testID.replace('marker-', ''))
    .sort();

function foundMarks(...already: string[]) {
  const ids = new Set(already);
  const listeners = new Set<(ids: string[]) => void>();
  return {
    ids: () => [...ids],
    has: (id) => ids.has(id),
    subscribe: (listener) => listeners.add(listener) && (() => listeners.delete(listener)),
    mark: (id) => act(() => void (ids.add(id) && listeners.forEach((listener) => listener([id])))),
  };
}

function mount(first: Partial<WorldMapProps>) {
  const handle = createRef<WorldMapHandle>();
  const pictures = { peek: jest.fn(), load: jest.fn(() => new Promise(() => {})), discard() {} };
  const heard = Object.fromEntries(
    ['onPinPress', 'onStackPress', 'onMapPress', 'onLongPress', 'onSettle'].map((name) => [
      name,
      jest.fn(),
    ]),
  );
  const commits = jest.fn();
  const props = {
    extent,
    pictures,
    pins: [],
    lookOf: () => LOOK,
    initialView: viewAt(4),
    ...heard,
    ...first,
  };
  const element = (changes = {}) => (
    <Profiler id="map" onRender={commits}>
      <WorldMap ref={handle} {...props} {...changes} />
    </Profiler>
  );
  render(element());
  const update = (changes) => screen.rerender(element(changes));
  return { ...heard, handle, pictures, commits, update, camera: () => handle.current.camera() };
}

async function show(props: Partial<WorldMapProps> = {}) {
  const map = mount(props);
  await layOutMap();
  return map;
}

describe('the camera', () => {
  it('opens with the map filling the view, centred', async () => {
    const { camera } = await show({ initialView: undefined });
    expect(camera()).toEqual({ x: 4096, y: expect.closeTo(4096), zoom: expect.closeTo(1.72) });
  });

  it('opens on a move asked for before the first layout', async () => {
    const { handle, camera, pictures } = mount({});
    handle.current.flyTo({ x: 1000, y: 2000 }, 5);
    await layOutMap();
    expect(camera()).toEqual({ x: 1000, y: 2000, zoom: 5 });
    expect(new Set(pictures.load.mock.calls.map(([{ z }]) => z))).toEqual(new Set([0, 5]));
  });

  it('adds up quick zooms, stops at its limit, and reports its rest once', async () => {
    const { handle, onSettle } = await show({ initialView: viewAt(2), zoomLimit: 4 });
    for (let press = 0; press < 3; press++) handle.current.zoomBy(1);
    await mapAtRest();
    expect(onSettle.mock.calls).toEqual([[{ x: 4000, y: 4000, zoom: 4 }]]);
  });

  it('keeps its centre through a resize and a change of insets', async () => {
    const { update } = await show({
      initialView: viewAt(4, 4000, 8100),
      insets: { top: 0, right: 0, bottom: 400, left: 0 },
    });
    update({ insets: undefined });
    await layOutMap('map', { width: 800, height: 400 });
    expect(spotOf({ x: 4000, y: 8100 })).toEqual({ x: 400, y: 200 });
  });

  it('keeps the point between two fingers under them', async () => {
    const { camera } = await show({ initialView: viewAt(3) });
    const fingers = fingersOn();
    fingers.land({ x: 155, y: 422 }, { x: 235, y: 422 });
    await fingers.move({ x: 20, y: 300 }, { x: 180, y: 300 });
    fingers.lift();
    fingers.lift();
    await mapAtRest();
    expect(camera().zoom).toBe(4);
    expect(spotOf({ x: 4000, y: 4000 })).toEqual({ x: 100, y: 300 });
  });
});

describe('presses', () => {
  it('gives a tap to the nearest pin within 44 points, however small the pins are', async () => {
    const pins = [pin('a', 4000, 4000), pin('b', 4060, 4000)];
    const { onPinPress, onMapPress } = await show({ pins, pinStyle: 'dot', markerScale: 0.6 });
    for (const across of [-21, 14, 16, 51]) await tapMap({ x: 195 + across, y: 422 + 21 });
    expect(onPinPress.mock.calls.flat()).toEqual(['a', 'a', 'b', 'b']);
    expect(onMapPress).not.toHaveBeenCalled();

    await tapMap({ x: 195 - 23, y: 422 });
    expect(onMapPress.mock.calls).toEqual([[{ x: 3954, y: 4000 }]]);
  });

  it('zooms until a tapped cluster splits', async () => {
    const pins = [pin('a', 4000, 4000), pin('b', 4100, 4000)];
    const { camera } = await show({ pins, initialView: viewAt(2) });
    await tapMap(middleOfPin(screen.getByTestId('cluster')));
    await mapAtRest();
    expect(camera().zoom).toBe(4);
    expect(drawnIds()).toEqual(['a', 'b']);
  });

  it('lists pins that no zoom would part', async () => {
    const { onStackPress, camera } = await show({
      pins: [pin('a', 4000, 4000), pin('b', 4004, 4000)],
    });
    await tapMap(middleOfPin(screen.getByTestId('cluster')));
    expect(onStackPress.mock.calls[0][0].sort()).toEqual(['a', 'b']);
    expect(camera().zoom).toBe(4);
  });

  it('reports a long press on the map, and none beside it', async () => {
    const { onLongPress, onMapPress } = await show({ initialView: viewAt(0) });
    await longPressMap({ x: 10, y: 10 });
    await longPressMap(MIDDLE);
    expect(onLongPress.mock.calls).toEqual([[{ x: 4096, y: 4096 }]]);
    expect(onMapPress).not.toHaveBeenCalled();
  });

  it('lets a screen reader press a pin by its name', async () => {
    const { onPinPress } = await show({ pins: [{ ...pin('a', 4000, 4000), name: 'Iron Vein' }] });
    const action = { nativeEvent: { actionName: 'activate' } };
    fireEvent(screen.getByRole('button', { name: 'Iron Vein' }), 'accessibilityAction', action);
    expect(onPinPress).toHaveBeenCalledWith('a');
  });

  it('draws an off-map marker and an extra pin where they can be tapped', async () => {
    const { onPinPress } = await show({
      pins: [pin('lost', -500, 4000)],
      extraPins: [{ ...pin('mine', 200, 4000), ...LOOK }],
      initialView: viewAt(4, 0),
    });
    await tapMap(spotOf({ x: 0, y: 4000 }));
    await tapPin('mine');
    expect(onPinPress.mock.calls.flat()).toEqual(['lost', 'mine']);
  });
});

describe('pins', () => {
  const huddle = [
    pin('a', 4000, 4000),
    pin('b', 4010, 4000),
    pin('c', 4000, 4010),
    pin('boss', 4010, 4010, 'bosses'),
  ];

  it('draws a cluster as its rarest category, with a count that follows the filters', async () => {
    const { update } = await show({ pins: huddle });
    expect(screen.getByRole('button', { name: '4 markers near boss' })).toBeOnTheScreen();
    update({ hiddenCategoryIds: ['bosses'] });
    expect(
      within(screen.getByTestId('cluster')).getByText('3', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    update({ hiddenCategoryIds: ['ore'] });
    expect(drawnIds()).toEqual(['boss']);
  });

  it('shows how much of a cluster is found, and dims it when all is', async () => {
    const found = foundMarks('a');
    const { update } = await show({ pins: huddle, found });
    expect(jest.mocked(PinArt).mock.lastCall[0].foundShare).toBe(0.25);
    expect(screen.getByRole('button', { name: /1 found$/ })).not.toHaveStyle({ opacity: 0.4 });
    ['b', 'c', 'boss'].forEach(found.mark);
    expect(screen.getByTestId('cluster')).toHaveStyle({ opacity: 0.4 });
    update({ hideFound: true });
    expect(drawnIds()).toEqual([]);
  });

  it('draws focused and selected pins apart from the rest, whatever the filters say', async () => {
    const { update } = await show({ pins: huddle, focusIds: ['a', 'gone'], selectedId: 'b' });
    expect(drawnIds()).toEqual(['a', 'b', 'cluster']);
    update({ hiddenCategoryIds: ['ore', 'bosses'], hideFound: true, found: foundMarks('a', 'b') });
    expect(drawnIds()).toEqual(['a', 'b']);
    expect(within(screen.getByTestId('marker-a')).getByTestId('focused-ring')).toBeTruthy();
    expect(within(screen.getByTestId('marker-b')).getByTestId('selected-ring')).toBeTruthy();
  });
});

describe('with 15,000 markers', () => {
  const { markers: pins } = generateContent(SIZES.middle, 7);

  it('renders nothing during a pinch, and regroups when it ends', async () => {
    const { commits } = await show({ pins, initialView: viewAt(3) });
    const before = drawnIds();
    commits.mockClear();
    const fingers = fingersOn();
    fingers.land({ x: 150, y: 422 }, { x: 240, y: 422 });
    for (let step = 1; step <= 30; step++) {
      await fingers.move({ x: 150 - 2 * step, y: 422 }, { x: 240 + 2 * step, y: 422 });
    }
    expect(commits).not.toHaveBeenCalled();
    fingers.lift();
    fingers.lift();
    await mapAtRest();
    expect(drawnIds()).not.toEqual(before);
  });

  it('renders a few times in a long pan, and never mounts more than 150 pins', async () => {
    const { commits } = await show({ pins, initialView: viewAt(3) });
    commits.mockClear();
    const fingers = fingersOn();
    fingers.land({ x: 380, y: 422 });
    for (let step = 1; step <= 60; step++) {
      await fingers.move({ x: 380 - 6 * step, y: 422 });
      if (step % 10 === 0) expect(drawnIds().length).toBeLessThanOrEqual(150);
    }
    fingers.lift();
    await mapAtRest();
    expect(commits.mock.calls.length).toBeGreaterThan(0);
    expect(commits.mock.calls.length).toBeLessThanOrEqual(4);
  });

  it('redraws one pin when it is marked Found', async () => {
    const found = foundMarks();
    await show({ pins, found, initialView: viewAt(2) });
    const inView = pins.find(
      ({ x, y, collectible }) => collectible && Math.hypot(x - 4000, y - 4000) < 500,
    );
    jest.mocked(PinArt).mockClear();
    found.mark(inView.id);
    expect(PinArt).toHaveBeenCalledTimes(1);
  });
});
