import { distanceTo } from '../maths/field';
import { line } from '../maths/lines';

/** Places too small to have a name. */
export const SITES = {
  windmills: line([3960, 5230, 3180, 5800, 4420, 5840, 3060, 6330, 3440, 4720]),
  farmsteads: line([
    3780, 6080, 2900, 6060, 4480, 5420, 3900, 4760, 4560, 6180, 3120, 4560, 4080, 6880,
  ]),
  camps: line([3230, 3120, 4440, 2560, 4980, 4020, 2760, 5400, 4560, 1330, 1700, 6780, 6560, 1420]),
  ruins: line([
    4330, 2900, 1300, 2980, 5960, 1620, 6720, 3960, 2200, 5620, 3560, 7690, 1560, 4260, 5080, 2820,
    7220, 5020, 5020, 7400,
  ]),
};

export const toSite = distanceTo(Object.values(SITES).flat());
