import { bisector } from "d3-array";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";

import type { ChartLayout } from "./chartLayout";
import type { ChartPoint } from "./types";

interface ChartCursorProps {
  cursorX: number;
  /** The value at the cursor; by default that of the nearest point. Null draws no dot. */
  cursorY?: number | null;
  points: readonly ChartPoint[];
  color: string;
  layout: ChartLayout;
}

const DOT_SIZE = 12;
const xBisector = bisector((point: ChartPoint) => point.x);

/** Plain views over the plot, so that moving the cursor does not redraw the SVG. */
export function ChartCursor({
  cursorX,
  points,
  cursorY = points.at(xBisector.center(points, cursorX))?.y ?? null,
  color,
  layout: { x, y, plot },
}: ChartCursorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.cursor, { transform: [{ translateX: x(cursorX) }] }]}>
      <View
        style={[
          styles.rule,
          { top: plot.top, height: plot.bottom - plot.top, backgroundColor: colors.text },
        ]}
      />
      {cursorY !== null && (
        <View
          style={[
            styles.dot,
            { top: y(cursorY) - DOT_SIZE / 2, backgroundColor: color, borderColor: colors.surface },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
  rule: { position: "absolute", left: -0.75, width: 1.5, opacity: 0.7 },
  dot: {
    position: "absolute",
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderRadius: DOT_SIZE / 2,
  },
});
