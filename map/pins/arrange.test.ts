import fc from 'fast-check';
import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { generateContent, SIZES } from '@/dev/bench/generate';

import { gatherCrowd } from '../clusters/crowd';
import { groupPins } from '../clusters/grouping';
import { indexPins } from '../clusters/pinIndex';
import { distance } from '../plane';
import { arrange, drawnMarks } from './arrange';
import { extraMark } from './marks';
import { seatedMarks } from './seats';

fc.configureGlobal({ seed: 3, numRuns: 60 });

const map = { width: 8192, height: 6000, maxZoom: 5 };
const everywhere = { left: 0, top: 0, right: map.width, bottom: map.height };
const pin = (id, x, y, categoryId = 'ore') => ({ id, name: id, x, y, categoryId });
const regionAt = (zoom, x, y, { width = 480, height = 940 } = {}) => {
  const [across, down] = [width, height].map((side) => (side / 2) * 2 ** (5 - zoom));
  return { zoom, left: x - across, right: x + across, top: y - down, bottom: y + down };
};

function castOf(pins, { focusIds = [], ...rest } = {}) {
  const crowd = gatherCrowd(indexPins(pins, map), { hiddenCategoryIds: [], focusIds });
  const lookOf = ({ categoryId }) => ({ colour: 'red', icon: categoryId });
  const foundFlags = new Uint8Array(pins.length);
  return {
    map,
    crowd,
    foundFlags,
    lookOf,
    extras: [],
    labels: [],
    pinStyle: 'pin',
    markerScale: 1,
    ...rest,
  };
}

const marksOf = (cast, region) => sortBy(drawnMarks(arrange(cast, region)), 'id');

describe('grouping', () => {
  const place = fc.oneof(fc.integer({ min: -200, max: 8400 }), fc.integer({ min: 900, max: 1200 }));
  const crowds = fc
    .array(fc.tuple(place, place, fc.constantFrom('a', 'b', 'c')), { maxLength: 150, size: 'max' })
    .map((rows) =>
      indexPins(
        rows.map((row, n) => pin(`p${n}`, ...row)),
        map,
      ),
    );
  const spacings = fc.integer({ min: 120, max: 3000 });

  it('puts each pin that takes part in one cluster near it, and keeps the clusters apart', () => {
    fc.assert(
      fc.property(crowds, spacings, (index, spacing) => {
        const takesPart = (n) => n % 5 > 0;
        const gap = (a, b) => distance(...[a, b].map((n) => ({ x: index.xs[n], y: index.ys[n] })));
        const grouping = groupPins(index, takesPart, spacing);
        const clusters = grouping.clustersIn(everywhere);

        expect(sortBy(clusters.flatMap(({ members }) => members))).toEqual(
          [...index.xs.keys()].filter(takesPart),
        );
        expect(grouping.countIn(everywhere, Infinity)).toBe(clusters.length);
        for (const { leader, members } of clusters) {
          expect(members.every((n) => gap(n, leader) < 2 * spacing)).toBe(true);
          expect(members.every((n) => index.ranks[n] >= index.ranks[leader])).toBe(true);
          expect(clusters.filter((other) => gap(other.leader, leader) < spacing)).toHaveLength(1);
        }
      }),
    );
  });

  it('gives a part of the map the clusters that it has in the whole', () => {
    fc.assert(
      fc.property(crowds, spacings, (index, spacing) => {
        const clustersIn = (box) => groupPins(index, () => true, spacing).clustersIn(box);
        const part = clustersIn({ left: 1000, top: 1000, right: 5000, bottom: 4000 });
        expect(clustersIn(everywhere)).toEqual(expect.arrayContaining(part));
      }),
    );
  });
});

describe('arranging', () => {
  const { markers } = generateContent(SIZES.middle, 11);

  it('merges neighbours in the overview, and from zoom 3 only pins that would overlap', () => {
    const countAt = (zoom, gap, rest) => {
      const pins = [pin('a', 4000, 3000), pin('b', 4000 + gap * 2 ** (5 - zoom), 3000)];
      return marksOf(castOf(pins, rest), regionAt(zoom, 4000, 3000)).length;
    };
    expect([countAt(2, 40), countAt(3, 40), countAt(3, 28)]).toEqual([1, 2, 1]);
    expect([countAt(3, 40, { markerScale: 1.6 }), countAt(3, 28, { pinStyle: 'dot' })]).toEqual([
      1, 2,
    ]);
  });

  it('draws each of a few focused pins from afar, except those on one spot', () => {
    const pins = [pin('a', 900, 900), pin('b', 950, 900), pin('c', 1200, 900), pin('d', 1200, 901)];
    const cast = castOf(pins, { focusIds: ['a', 'b', 'c', 'd'] });
    expect(marksOf(cast, regionAt(0, 900, 900)).map(({ count }) => count)).toEqual([1, 1, 2]);
  });

  it('counts each of many extra pins once, and keeps the selected one apart', () => {
    const extras = markers
      .slice(0, 600)
      .map((one, n) => extraMark(one, n ? 'plain' : 'selected', map));
    const marks = marksOf(castOf([], { extras }), { ...everywhere, zoom: 0 });
    expect(sumBy(marks, 'count')).toBe(600);
    expect(marks).toContainEqual(expect.objectContaining({ id: markers[0].id, count: 1 }));
  });

  it.each([
    [
      'extra pins',
      {
        extras: markers
          .slice(0, 900)
          .map((one) => extraMark({ ...one, id: `own ${one.id}` }, 'plain', map)),
      },
      undefined,
    ],
    ['small dots', { pinStyle: 'dot', markerScale: 0.6 }, undefined],
    ['a wide window', {}, { width: 2000, height: 1200 }],
    ['thousands in focus', { focusIds: markers.slice(0, 5000).map(({ id }) => id) }, undefined],
  ])('keeps to 150 seats through a tour with %s', (_, options, size) => {
    const cast = castOf(markers, options);
    let last;
    for (let step = 0; step < 36; step++) {
      last = arrange(
        cast,
        regionAt(Math.floor(step / 6), 1000 + 1200 * (step % 6), 3000, size),
        last,
      );
      expect(drawnMarks(last).length).toBeLessThanOrEqual(150);
    }
  });

  it('leaves each pin in its seat through a pan, and fades none in', () => {
    const cast = castOf(markers);
    const before = arrange(cast, regionAt(2, 3000, 3000));
    const after = arrange(cast, regionAt(2, 3800, 3000), before);
    const seatOf = ({ rows }, id) =>
      rows
        .map(({ seats }) => seats.findIndex((mark) => mark?.id === id))
        .slice(0, before.rows.length);
    const stayed = intersectionBy(drawnMarks(after), drawnMarks(before), 'id');
    expect(stayed.length).toBeGreaterThan(20);
    for (const { id } of stayed) expect(seatOf(after, id)).toEqual(seatOf(before, id));
    after.rows.forEach(({ fades }, n) => expect(fades).toBe(before.rows[n]?.fades ?? 0));
  });

  it('fades in just the new pins after a zoom', () => {
    const cast = castOf(markers);
    const before = arrange(cast, regionAt(4, 3000, 3000));
    const after = arrange(cast, regionAt(5, 3000, 3000), before);
    const fading = after.rows.filter(({ fades }, n) => fades !== before.rows[n]?.fades);
    expect(seatedMarks(fading)).toEqual(differenceBy(drawnMarks(after), drawnMarks(before), 'id'));
    expect(fading.length).toBeLessThan(after.rows.length);
  });

  it('shows labels within their zooms, aside from pins', () => {
    const labels = [
      { text: 'Northwood', x: 4000, y: 3000, maxZoom: 3 },
      { text: 'The Mill', x: 4060, y: 2980, minZoom: 2 },
    ];
    const at = (zoom) =>
      arrange(castOf([pin('Alder', 4000, 3000)], { labels }), regionAt(zoom, 4000, 3000));
    expect([1, 3, 5].map((zoom) => at(zoom).labels.map(({ label }) => label))).toEqual([
      [labels[0]],
      labels,
      [labels[1]],
    ]);
    expect(at(1).labels[0].box.top).toBeGreaterThan(3000);
    expect(drawnMarks(at(5))[0].nameSide).toBe('left');
  });

  it('does not repeat a place’s label as its pin’s name', () => {
    const cast = castOf([pin('The Mill', 4000, 3000)], {
      labels: [{ text: 'The Mill', x: 4000, y: 3050 }],
    });
    expect(marksOf(cast, regionAt(5, 4000, 3000))[0].nameSide).toBeUndefined();
  });

  it('names pins when zoomed in, on a side where there is room', () => {
    const cast = castOf(
      ['Alder', 'Birch', 'Cedar'].map((name, n) => pin(name, 4000 + 140 * n, 3000)),
    );
    const sidesAt = (zoom) =>
      marksOf(cast, regionAt(zoom, 4140, 3000)).map((mark) => mark.nameSide);
    expect(sidesAt(3)).toEqual([undefined, undefined, undefined]);
    expect(sidesAt(4)).toEqual(['left', undefined, 'right']);
    expect(sidesAt(5)).toEqual(['right', 'right', 'right']);
  });
});
