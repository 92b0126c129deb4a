export const TABS = ['Map', 'Database', 'Quests', 'Lore', 'Saved'] as const;
export type TabName = (typeof TABS)[number];

/** What the Map is asked to show. Long lists of markers are named by what they belong to. */
export interface MapRequest {
  /** These markers. */
  focus?: string[];
  /** The markers of this quest. */
  quest?: string;
  /** Where this entry is found. */
  entry?: string;
  /** Where these entries can be gathered, with whatever drops them. */
  gather?: string[];
  /** What is not yet found in this category. */
  missing?: string;
  /** Narrows `entry` or `missing`. An empty one is "no region". */
  region?: string;
  /** The sources of all that the craft plan lacks. */
  plan?: boolean;
  /** Every marker with this name. */
  named?: string;
  /** The next objective of every quest in progress. */
  steps?: boolean;
  /** The player's own pins. */
  pins?: boolean;
  /** What the focus chip says, where the default would not do. */
  label?: string;
  /** A view: its centre in map pixels, and its zoom. */
  x?: number;
  y?: number;
  z?: number;
}

/** Every tab's stack holds its own first screen and all of the detail screens. */
export type ScreenParams = {
  Map: (MapRequest & { from?: TabName }) | undefined;
  Database: { query?: string } | undefined;
  Quests: undefined;
  Lore: undefined;
  Saved: undefined;
  Entry: { id: string };
  Quest: { id: string };
  Note: { id: string };
  /** Found counts by region for one marker category. */
  Found: { id: string };
  Plan: undefined;
  Lost: undefined;
};

export type ScreenName = keyof ScreenParams;

export type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? { name: Name; params?: ScreenParams[Name] }
    : { name: Name; params: ScreenParams[Name] };
}[ScreenName];

type TabRouteName = `${TabName}Tab`;

export type TabParams = Record<TabRouteName, undefined>;

export const tabRoute = (tab: TabName): TabRouteName => `${tab}Tab`;

export const isTab = (name: ScreenName): name is TabName => TABS.some((tab) => tab === name);

/** The tab in which a link opens each screen. */
export function homeTab(name: ScreenName): TabName {
  if (isTab(name)) return name;
  const homes = {
    Entry: 'Database',
    Quest: 'Quests',
    Note: 'Lore',
    Found: 'Saved',
    Plan: 'Saved',
    Lost: 'Map',
  } as const;
  return homes[name];
}
