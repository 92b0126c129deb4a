import { buildSampleWorld } from './build';

void buildSampleWorld().then((site) => console.log(`The sample world is in ${site}`));
