import { around, type Figure, stand } from '../drawing/figure';
import { PLACES } from '../geography/gazetteer';
import { VOLCANO } from '../geography/outlines';
import { volcano } from '../nature/volcano';
import { drownedAbbey } from './abbey';
import { BEACONS } from './beacons';
import { marigoldWreck, wrackLight } from './coast';
import { countryside } from './countryside';
import { elderOak } from './elderOak';
import { oldFoundry } from './foundry';
import { frozenGate, kingsBarrow, nineSisters } from './monuments';
import { brokenAqueduct, sunkenTollhouse } from './ruins';
import { settle } from './settle';
import { wickhamWalls, wolfstoneKeep } from './strongholds';
import { TOWNS } from './towns';

/** The volcano is drawn from its crater, but takes its turn among the peaks by its foot. */
function cinderhorn(): Figure {
  const crater = { x: 0, y: PLACES['cinderhorn-crater'].y - VOLCANO.y };
  return stand((pen) => pen.at(crater, volcano), VOLCANO.x, VOLCANO.y);
}

export function places(): Figure[] {
  return [
    ...TOWNS.flatMap(settle),
    ...wickhamWalls(),
    ...BEACONS,
    ...around(PLACES['drowned-abbey'], drownedAbbey()),
    ...around(PLACES['frozen-gate'], frozenGate()),
    ...around(PLACES['nine-sisters'], nineSisters()),
    ...around(PLACES['kings-barrow'], kingsBarrow()),
    ...around(PLACES['elder-oak'], elderOak()),
    ...around(PLACES['sunken-tollhouse'], sunkenTollhouse()),
    ...around(PLACES['old-foundry'], oldFoundry()),
    ...around(PLACES['wolfstone-keep'], wolfstoneKeep()),
    ...around(PLACES['broken-aqueduct'], brokenAqueduct()),
    ...around(PLACES['marigold-wreck'], marigoldWreck()),
    ...around(PLACES['wrack-light'], wrackLight()),
    cinderhorn(),
    ...countryside(),
  ];
}
