import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useScrubGesture } from "@/hooks/useScrubGesture";

import { ChartCursor } from "./ChartCursor";
import { type ChartAxes, layOutChart } from "./chartLayout";
import { ChartPlot, type ChartSeriesProps } from "./ChartPlot";

export interface LineChartProps extends ChartSeriesProps, ChartAxes {
  /** What a screen reader says in place of the picture. */
  summary: string;
  height?: number;
  cursorX?: number | null;
  cursorY?: number | null;
  onCursorChange?: (x: number) => void;
}

/** While the other props keep their identity, a change of the cursor does not redraw the plot. */
export function LineChart({
  summary,
  height = 160,
  cursorX = null,
  cursorY,
  onCursorChange,
  xScale,
  xDomain,
  yDomain,
  formatXTick,
  formatYTick,
  markers,
  ...series
}: LineChartProps): ReactElement {
  const { points, color } = series;
  const { size, onLayout } = useLayoutSize();
  const layout = useMemo(
    () =>
      size &&
      layOutChart(points, { xScale, xDomain, yDomain, formatXTick, formatYTick, markers }, size),
    [points, xScale, xDomain, yDomain, formatXTick, formatYTick, markers, size],
  );
  const gesture = useScrubGesture(
    layout && onCursorChange ? (x) => onCursorChange(layout.x.invert(x)) : undefined,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
        {size && layout && <ChartPlot {...series} layout={layout} size={size} />}
        {layout && cursorX !== null && (
          <ChartCursor
            cursorX={cursorX}
            cursorY={cursorY}
            points={points}
            color={color}
            layout={layout}
          />
        )}
      </View>
    </GestureDetector>
  );
}
