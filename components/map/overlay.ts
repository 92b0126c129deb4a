import type { Marker } from '@/lib/schema';

/** The one thing that lies over the map. Opening another replaces it. */
export type Overlay =
  | { kind: 'search' | 'categories' | 'settings' }
  | { kind: 'stack'; ids: readonly string[] }
  | MarkerOverlay
  | OwnPinOverlay;

export interface MarkerOverlay {
  kind: 'marker';
  id: string;
  /** The stops before this one on a "Next nearest" walk. */
  walked?: readonly Marker[];
  /** The stack that it was picked from, to which closing returns. */
  stack?: readonly string[];
}

export interface OwnPinOverlay {
  kind: 'ownPin';
  id: string;
  mode: 'view' | 'edit' | 'move';
}

export type Selection = MarkerOverlay | OwnPinOverlay;

export const isSelection = (overlay: Overlay | undefined): overlay is Selection =>
  overlay?.kind === 'marker' || overlay?.kind === 'ownPin';
