import { memo, type PropsWithChildren, type ReactElement } from "react";
import { PixelRatio, Platform, View } from "react-native";
import { type LatLng, Marker, Polyline } from "react-native-maps";

import { getCasedWidth, useCorridorColor, useLineStyles } from "@/components/map/lineStyles";
import { PIN_BOX } from "@/components/map/pinLayout";
import { MAP_LINE_KINDS, type MapCorridor, type MapLine } from "@/components/map/types";
import type { Coordinate } from "@/lib/domain/geometry";

interface TileLineProps {
  line: MapLine;
}

interface TileCorridorProps {
  corridor: MapCorridor;
  pointsPerM: number;
}

interface TileMarkerProps extends PropsWithChildren {
  coordinate: Coordinate;
  zIndex: number;
}

/** Android reads a dash pattern in pixels, although it reads widths in points. */
const DASH_SCALE = Platform.OS === "android" ? PixelRatio.get() : 1;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Google Maps stacks lines by `zIndex`, and Apple Maps by the order in which they are added. */
export const TileLine = memo(function TileLine({ line }: TileLineProps): ReactElement {
  const lineStyle = useLineStyles()[line.kind];
  const { color, width, casingColor, dash } = lineStyle;
  const zIndex = 2 * (MAP_LINE_KINDS.indexOf(line.kind) + 1);
  const polylines = line.polylines
    .filter((polyline) => polyline.length > 1)
    .map((polyline) => polyline.map(toLatLng));
  return (
    <>
      {casingColor &&
        polylines.map((coordinates, index) => (
          <Polyline
            key={index}
            coordinates={coordinates}
            strokeColor={casingColor}
            strokeWidth={getCasedWidth(lineStyle)}
            zIndex={zIndex - 1}
          />
        ))}
      {polylines.map((coordinates, index) => (
        <Polyline
          key={index}
          coordinates={coordinates}
          strokeColor={color}
          strokeWidth={width}
          // With a round cap, Android draws dots in place of dashes.
          lineCap={dash ? "butt" : "round"}
          lineDashPattern={dash?.map((length) => length * DASH_SCALE)}
          zIndex={zIndex}
        />
      ))}
    </>
  );
});

/** A polyline's width is in points, so the band is resized after each zoom. */
export const TileCorridor = memo(function TileCorridor({
  corridor,
  pointsPerM,
}: TileCorridorProps): ReactElement {
  return (
    <Polyline
      coordinates={corridor.centerline.map(toLatLng)}
      strokeColor={useCorridorColor()}
      strokeWidth={2 * corridor.corridorM * pointsPerM}
      zIndex={0}
    />
  );
});

export function TileMarker({ coordinate, zIndex, children }: TileMarkerProps): ReactElement {
  return (
    <Marker coordinate={toLatLng(coordinate)} anchor={CENTRE_ANCHOR} zIndex={zIndex}>
      <View collapsable={false} style={PIN_BOX}>
        {children}
      </View>
    </Marker>
  );
}
