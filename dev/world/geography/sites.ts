import { distanceTo } from '../maths/field';
import { line } from '../maths/lines';
import { markerPoint } from '../sourceFiles';

const marked = (...ids: string[]) => ids.map(markerPoint);

/** Small places, by what stands there. Most are points of interest, and the rest have no name. */
export const SITES = {
  windmill: [...marked('hobs-mill'), ...line([4400, 5780, 3060, 6380])],
  farmstead: line([3840, 5990, 2800, 5900, 3330, 5400, 3900, 4800, 4080, 6880]),
  hall: marked('tithe-barn', 'pilgrims-hospice'),
  chapel: marked('wayside-chapel', 'lychgate'),
  cottage: marked('anchorites-cell', 'novices-garden', 'physic-garden', 'hermits-holm'),
  cabin: marked('gamekeepers-lodge', 'heddas-hide', 'surveyors-hut', 'castaways-rock'),
  camp: [...marked('deserters-camp', 'crakes-dig', 'colliers-clearing'), ...line([4980, 4020])],
  ruin: [...marked('drovers-rest', 'last-orders'), ...line([1400, 2980, 4560, 2640, 2480, 5380])],
  mine: marked('redscar-mine', 'black-level', 'tin-holm', 'greenstone-knoll', 'bear-hollow'),
  sheepfold: marked('tups-fold', 'drovers-pound'),
  signpost: marked('west-fork', 'north-fork', 'east-fork', 'fen-fork', 'worlds-end'),
  scarecrows: marked('long-acre', 'old-stubble'),
  geese: marked('goose-green'),
  mammoths: marked('mammoth-yard'),
  orchard: marked('rudds-orchard'),
  greatTree: marked('halfway-elm', 'little-windfall'),
  greatPines: marked('old-giants'),
  saltPans: marked('salters-isle'),
  hotSprings: marked('kettles'),
  poppies: marked('poppy-flats'),
  boulder: marked('floodmark'),
  cairn: marked('pims-cairn', 'brewers-grave'),
};

export type SiteKind = keyof typeof SITES;

export const toSite = distanceTo(Object.values(SITES).flat());
