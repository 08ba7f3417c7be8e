import { type ReactElement, useId } from "react";
import { Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import { getMapColors } from "@/constants/mapColors";
import { useTheme } from "@/contexts/ThemeContext";
import type { Size } from "@/hooks/useLayoutSize";

import { getGridLines, type GridLines } from "./grid";
import type { Viewport } from "./viewport";

interface MapGroundProps {
  size: Size;
  viewport: Viewport;
  stepM: number;
  /** Adds subdivisions and crosses, which are too fine for a thumbnail. */
  isDetailed?: boolean;
}

const SUBDIVISION_COUNT = 5;
const CROSS_RADIUS = 4;

function traceGrid({ xs, ys }: GridLines, { width, height }: Size): string {
  return [...xs.map((x) => `M${x} 0V${height}`), ...ys.map((y) => `M0 ${y}H${width}`)].join("");
}

function traceCrosses({ xs, ys }: GridLines): string {
  const traceCross = (x: number, y: number): string =>
    `M${x - CROSS_RADIUS} ${y}H${x + CROSS_RADIUS}M${x} ${y - CROSS_RADIUS}V${y + CROSS_RADIUS}`;
  return xs.flatMap((x) => ys.map((y) => traceCross(x, y))).join("");
}

/** Survey paper whose squares are `stepM` on the ground. It must be inside an `Svg`. */
export function MapGround({ size, viewport, stepM, isDetailed }: MapGroundProps): ReactElement {
  const { groundCentre, groundEdge, grid } = getMapColors(useTheme().isDark);
  const gradientId = useId();
  const gridLines = getGridLines(viewport, size, stepM);
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="45%" r="75%">
          <Stop offset={0} stopColor={groundCentre} />
          <Stop offset={1} stopColor={groundEdge} />
        </RadialGradient>
      </Defs>
      <Rect width={size.width} height={size.height} fill={`url(#${gradientId})`} />
      <Path d={traceGrid(gridLines, size)} stroke={grid} strokeOpacity={0.13} />
      {isDetailed && (
        <>
          <Path
            d={traceGrid(getGridLines(viewport, size, stepM / SUBDIVISION_COUNT), size)}
            stroke={grid}
            strokeOpacity={0.05}
          />
          <Path d={traceCrosses(gridLines)} stroke={grid} strokeOpacity={0.35} />
        </>
      )}
    </>
  );
}
