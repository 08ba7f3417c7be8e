import { memo, type ReactElement, useMemo } from "react";
import Svg, { G } from "react-native-svg";

import type { Size } from "@/hooks/useLayoutSize";
import type { Projection } from "@/lib/analysis/projection";

import { CasedPath } from "./CasedPath";
import { orderLines, useCorridorColor, useLineStyles } from "./lineStyles";
import { MapGround } from "./MapGround";
import { toPathData } from "./svgPath";
import type { MapCorridor, MapLayers, MapLine } from "./types";
import { toScreenPoint, type Viewport } from "./viewport";

interface PlainMapCanvasProps {
  layers: MapLayers;
  projection: Projection;
  viewport: Viewport;
  size: Size;
  gridStepM: number;
}

interface ProjectedLineProps {
  line: MapLine;
  projection: Projection;
  pointsPerM: number;
}

interface ProjectedCorridorProps {
  corridor: MapCorridor;
  projection: Projection;
}

const ProjectedLine = memo(function ProjectedLine({
  line,
  projection,
  pointsPerM,
}: ProjectedLineProps): ReactElement {
  const lineStyle = useLineStyles()[line.kind];
  const pathData = useMemo(
    () => toPathData(line.polylines.map((polyline) => polyline.map(projection.project))),
    [line, projection],
  );
  return <CasedPath pathData={pathData} lineStyle={lineStyle} unitsPerPoint={1 / pointsPerM} />;
});

const ProjectedCorridor = memo(function ProjectedCorridor({
  corridor,
  projection,
}: ProjectedCorridorProps): ReactElement {
  const color = useCorridorColor();
  return (
    <CasedPath
      pathData={toPathData([corridor.centerline.map(projection.project)])}
      lineStyle={{ color, width: 2 * corridor.corridorM, casingColor: null }}
    />
  );
});

/** The ground and the lines. Paths are in metres, so a pan or zoom changes only a transform. */
export const PlainMapCanvas = memo(function PlainMapCanvas({
  layers,
  projection,
  viewport,
  size,
  gridStepM,
}: PlainMapCanvasProps): ReactElement {
  const { pointsPerM } = viewport;
  const origin = toScreenPoint({ x: 0, y: 0 }, viewport);
  return (
    <Svg width={size.width} height={size.height}>
      <MapGround size={size} viewport={viewport} stepM={gridStepM} isDetailed />
      <G transform={`matrix(${pointsPerM} 0 0 ${-pointsPerM} ${origin.x} ${origin.y})`}>
        {layers.corridor && (
          <ProjectedCorridor corridor={layers.corridor} projection={projection} />
        )}
        {orderLines(layers.lines).map(({ key, line }) => (
          <ProjectedLine key={key} line={line} projection={projection} pointsPerM={pointsPerM} />
        ))}
      </G>
    </Svg>
  );
});
