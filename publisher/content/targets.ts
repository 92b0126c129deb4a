import type { Pictures } from '../source/pictures';
import type { Lookup } from './lookup';

/** All that a row can refer to. */
export interface Targets {
  entries: Lookup;
  markers: Lookup;
  quests: Lookup;
  notes: Lookup;
  pictures: Pictures;
}
