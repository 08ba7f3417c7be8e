import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, SPACING } from "@/constants/theme";
import type { TimeRange } from "@/lib/domain/geometry";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { formatStopwatch } from "@/lib/format/time";
import { MIN_TRIMMED_MS, moveTrimEdge } from "@/lib/result/trimRange";

import { AppText } from "./AppText";
import { Stepper } from "./Stepper";
import { TimeBar } from "./TimeBar";

interface TrimSliderProps {
  /** The whole recording. */
  range: TimeRange;
  /** The part that is kept. */
  value: TimeRange;
  onChange: (value: TimeRange) => void;
  color?: ColorName;
}

const STEP_MS = 5 * MS_PER_SECOND;

/** Two handles for coarse cuts, and steppers for fine ones and for screen readers. */
export function TrimSlider({
  range,
  value,
  onChange,
  color = "walk",
}: TrimSliderProps): ReactElement {
  const [draggedEdge, setDraggedEdge] = useState<keyof TimeRange>("end");
  const edges = [
    { edge: "start", label: "Start", min: range.start, max: value.end - MIN_TRIMMED_MS },
    { edge: "end", label: "End", min: value.start + MIN_TRIMMED_MS, max: range.end },
  ] as const;

  return (
    <View>
      <TimeBar
        aria-hidden
        testID="trim-bar"
        range={range}
        spans={[{ ...value, color }]}
        thumbs={[value.start, value.end]}
        onTouch={(t) => setDraggedEdge(t < (value.start + value.end) / 2 ? "start" : "end")}
        onScrub={(t) => onChange(moveTrimEdge(value, draggedEdge, t, range))}
      />
      <View style={styles.steppers}>
        {edges.map(({ edge, label, min, max }) => (
          <View key={edge} style={styles.stepper}>
            <AppText variant="label" color="textSecondary" align="center">
              {label}
            </AppText>
            <Stepper
              label={label}
              value={value[edge] - range.start}
              min={min - range.start}
              max={max - range.start}
              step={STEP_MS}
              formatValue={(offsetMs) => formatStopwatch(offsetMs / MS_PER_SECOND)}
              onChange={(offsetMs) =>
                onChange(moveTrimEdge(value, edge, range.start + offsetMs, range))
              }
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  stepper: { flexGrow: 1, gap: SPACING.xs },
});
