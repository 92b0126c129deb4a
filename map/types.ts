import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PinStyle } from '@/lib/appearance';
import type { FoundMarks } from '@/lib/foundMarks';
import type { MapExtent, Point } from '@/lib/geometry';
import type { PictureSource } from '@/lib/pictures';
import type { MapLabel } from '@/lib/schema';

/** The map pixel at the middle of the whole view, and the zoom, which may be fractional. */
export interface Camera extends Point {
  zoom: number;
}

/** How many points of each edge of the view lie under controls. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface PinLook {
  colour: string;
  /** A MaterialCommunityIcons name. An unknown one gets a default. */
  icon: string;
  /** Drawn in place of the icon, such as a step's number. */
  text?: string;
}

/** A place on the map. A `Marker` row is one as it stands. */
export interface MapPin extends Point {
  id: string;
  name: string;
  categoryId: string;
  /** Only these count toward a cluster's found share. */
  collectible?: boolean;
}

/** A pin with a look of its own, which is never filtered, and merges only with many of its kind. */
export interface ExtraPin extends Point, PinLook {
  id: string;
  name: string;
}

export type InitialView = { camera: Camera } | { fit: readonly Point[] };

/**
 * Moves are animated and give way to a touch. They may be asked for before the first layout. Each
 * uses the newest `insets` prop, unless it is handed the insets that are about to apply.
 */
export interface WorldMapHandle {
  /** Centres a point: in the view, or in its uncovered part when the middle is not clear. */
  flyTo(point: Point, zoom?: number, insets?: Insets): void;
  /** Shows all the points in the uncovered part, at zoom 4 or less. */
  fit(points: readonly Point[], insets?: Insets): void;
  /** Moves only if a pin at this point would be covered, and no further than needed. */
  reveal(point: Point, insets?: Insets): void;
  zoomBy(levels: number): void;
  camera(): Camera;
}

export interface WorldMapProps {
  ref?: Ref<WorldMapHandle>;
  testID?: string;
  /** The map fills its parent unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
  extent: MapExtent;
  /** The colour of the space round the map. */
  background?: string;
  pictures: PictureSource;
  labels?: readonly MapLabel[];

  /** Indexed once for each array, so keep its identity. */
  pins: readonly MapPin[];
  lookOf(pin: MapPin): PinLook;
  extraPins?: readonly ExtraPin[];
  pinStyle?: PinStyle;
  markerScale?: number;
  hiddenCategoryIds?: readonly string[];
  hideFound?: boolean;
  found?: FoundMarks;
  /** Ringed, drawn whatever the filters say, and merged only with each other. */
  focusIds?: readonly string[];
  /** One of `pins` or `extraPins`: enlarged, ringed, always drawn and never merged. */
  selectedId?: string;

  /** A change never moves the camera: the new bounds apply to the next move. */
  insets?: Insets;
  /** Read at the first layout. Without it the map fills the view, centred. */
  initialView?: InitialView;
  /** The closest zoom, when it is less than the map's own. */
  zoomLimit?: number;

  onPinPress?(id: string): void;
  /** A tap on pins that no zoom would part. */
  onStackPress?(ids: string[]): void;
  /** A tap on no pin, once it is clear that no second tap follows. */
  onMapPress?(point: Point): void;
  /** Only for points on the map. */
  onLongPress?(point: Point): void;
  /** The camera has come to rest after a gesture or a move. */
  onSettle?(camera: Camera): void;
}
