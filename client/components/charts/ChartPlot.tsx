import { area, line } from "d3-shape";
import { memo, type ReactElement, useId } from "react";
import Svg, { Circle, ClipPath, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/contexts/ThemeContext";
import type { Size } from "@/hooks/useLayoutSize";

import { ChartGrid } from "./ChartGrid";
import type { ChartLayout } from "./chartLayout";
import type { ChartBand, ChartPoint } from "./types";

export interface ChartSeriesProps {
  /** In ascending `x`. */
  points: readonly ChartPoint[];
  /** A colour value. */
  color: string;
  /** The line turns red outside the band. */
  band?: ChartBand;
  hasDots?: boolean;
  hasArea?: boolean;
  /** A second line, dashed. */
  trend?: readonly ChartPoint[];
}

interface ChartPlotProps extends ChartSeriesProps {
  layout: ChartLayout;
  size: Size;
}

const LINE_STYLE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

function hasValue(point: ChartPoint): boolean {
  return point.y !== null;
}

export const ChartPlot = memo(function ChartPlot({
  points,
  color,
  band,
  hasDots,
  hasArea,
  trend,
  layout,
  size,
}: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const clipId = useId();
  const { x, y, plot } = layout;
  const getX = (point: ChartPoint): number => x(point.x);
  const getY = (point: ChartPoint): number => y(point.y ?? 0);
  const traceLine = line(getX, getY).defined(hasValue).digits(1);
  const traceArea = area(getX, plot.bottom, getY).defined(hasValue).digits(1);
  const lineData = traceLine(points) ?? "";
  const [bandTop, bandBottom] = band ? [y(band.max), y(band.min)] : [0, 0];

  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.3} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Path
            d={`M0 0H${size.width}V${bandTop}H0ZM0 ${bandBottom}H${size.width}V${size.height}H0Z`}
          />
        </ClipPath>
      </Defs>
      {band && (
        <Rect
          x={plot.left}
          y={bandTop}
          width={plot.right - plot.left}
          height={bandBottom - bandTop}
          fill={colors.trail}
          fillOpacity={0.14}
        />
      )}
      <ChartGrid layout={layout} size={size} />
      {hasArea && <Path d={traceArea(points) ?? ""} fill={`url(#${gradientId})`} />}
      <Path {...LINE_STYLE} d={lineData} stroke={color} strokeWidth={2} />
      {band && (
        <Path
          {...LINE_STYLE}
          d={lineData}
          stroke={colors.outside}
          strokeWidth={3}
          clipPath={`url(#${clipId})`}
        />
      )}
      {trend && (
        <Path
          {...LINE_STYLE}
          d={traceLine(trend) ?? ""}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray={[4, 5]}
        />
      )}
      {hasDots &&
        points
          .filter(hasValue)
          .map((point, index) => (
            <Circle
              key={index}
              cx={getX(point)}
              cy={getY(point)}
              r={3.5}
              fill={color}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          ))}
    </Svg>
  );
});
