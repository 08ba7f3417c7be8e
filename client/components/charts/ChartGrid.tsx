import type { ReactElement } from "react";
import { Circle, G, Line, Text } from "react-native-svg";

import { FONTS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { Size } from "@/hooks/useLayoutSize";

import { type ChartLayout, getLabelWidth, MARKER_RADIUS, TICK_FONT_SIZE } from "./chartLayout";

interface ChartGridProps {
  layout: ChartLayout;
  size: Size;
}

/** Centres a line of the axis font vertically on its y position. */
const BASELINE_OFFSET = 4;

/** The grid lines, tick labels and markers. It must be inside an `Svg`. */
export function ChartGrid({ layout, size }: ChartGridProps): ReactElement {
  const { colors } = useTheme();
  const { plot, xTicks, yTicks, markerTicks } = layout;
  const tickFont = {
    fontFamily: FONTS.regular,
    fontSize: TICK_FONT_SIZE,
    fill: colors.textSecondary,
  };
  const markerY = plot.bottom + MARKER_RADIUS + 3;
  return (
    <>
      {yTicks.map(({ position, label }) => (
        <G key={position}>
          <Line x1={plot.left} x2={plot.right} y1={position} y2={position} stroke={colors.border} />
          <Text {...tickFont} x={plot.left - 6} y={position + BASELINE_OFFSET} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {xTicks.map(({ position, label }) => (
        <Text
          key={position}
          {...tickFont}
          x={Math.min(position, size.width - getLabelWidth(label) / 2)}
          y={size.height - BASELINE_OFFSET}
          textAnchor="middle"
        >
          {label}
        </Text>
      ))}
      {markerTicks.map(({ position, label }) => (
        <G key={label}>
          <Line
            x1={position}
            x2={position}
            y1={plot.top}
            y2={markerY}
            stroke={colors.border}
            strokeDasharray={[2, 3]}
          />
          <Circle cx={position} cy={markerY} r={MARKER_RADIUS} fill={colors.border} />
          <Text
            x={position}
            y={markerY + 3.5}
            fontFamily={FONTS.semiBold}
            fontSize={10}
            fill={colors.text}
            textAnchor="middle"
          >
            {label}
          </Text>
        </G>
      ))}
    </>
  );
}
