import type { Coordinate } from "@/lib/domain/geometry";
import type { MarkerKind, MarkerVerdict, Units, WalkEventKind } from "@/lib/domain/records";

/** In drawing order. `trimmed` is the part of a recording that a trim cuts off. */
export const MAP_LINE_KINDS = [
  "highlight",
  "trimmed",
  "trailGap",
  "trail",
  "otherWalkGap",
  "otherWalk",
  "walkGap",
  "walk",
  "outside",
] as const;
export type MapLineKind = (typeof MAP_LINE_KINDS)[number];

/** Every stretch of one style. Views redraw a line only when this object's identity changes. */
export interface MapLine {
  kind: MapLineKind;
  /** Unconnected polylines, already simplified for display. */
  polylines: readonly (readonly Coordinate[])[];
}

export interface MapCorridor {
  centerline: readonly Coordinate[];
  /** The width on each side of `centerline`. */
  corridorM: number;
}

interface PinBase {
  id: string;
  coordinate: Coordinate;
}

export type MapPin =
  | (PinBase & { type: "start"; hasLabel?: boolean })
  | (PinBase & { type: "marker"; seq: number; kind: MarkerKind; verdict?: MarkerVerdict })
  | (PinBase & { type: "event"; kind: WalkEventKind });

/** Everything on a map except the position. Memoise it: the position changes far more often. */
export interface MapLayers {
  lines: readonly MapLine[];
  pins: readonly MapPin[];
  corridor?: MapCorridor;
}

export interface MapPosition {
  /** `device` is where the phone is now; `cursor` is a moment of a recorded walk. */
  kind: "device" | "cursor";
  coordinate: Coordinate;
}

/**
 * A `fit` camera moves when the bounds of `coordinates` change. A `follow` camera stays on
 * `center` until the user pans. With no coordinates, or a null `center`, the map is empty.
 */
export type MapCamera =
  | { mode: "fit"; coordinates: readonly Coordinate[] }
  | { mode: "follow"; center: Coordinate | null };

/** The margins that floating panels cover, in points. The camera and controls stay inside them. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export type BaseLayer = "standard" | "satellite" | "plain";

/** The props that the plain map and the tile map share. Both fill their parent. */
export interface MapViewProps {
  layers: MapLayers;
  camera: MapCamera;
  position?: MapPosition | null;
  insets: MapInsets;
  units: Units;
  /** The plain map ignores it. */
  baseLayer?: BaseLayer;
  /** While true, the view stays where the user moved it and ignores `camera`. */
  isDetached?: boolean;
  /** Called when the user pans or pinches. */
  onDetach?: () => void;
  isInteractive: boolean;
  /** What a screen reader says in place of the picture. */
  summary: string;
}
