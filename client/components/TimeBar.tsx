import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, View, type ViewProps } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { type ColorName, RADIUS, SIZE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useScrubGesture } from "@/hooks/useScrubGesture";
import type { EpochMs, TimeRange } from "@/lib/domain/geometry";

import { PIN_SHADOW } from "@/components/map/PinDisc";

export interface TimeSpan extends TimeRange {
  color: ColorName;
}

interface TimeBarProps extends ViewProps {
  range: TimeRange;
  /** Coloured stretches of the bar, in drawing order. */
  spans: readonly TimeSpan[];
  thumbs: readonly EpochMs[];
  onScrub: (t: EpochMs) => void;
  /** Called with the time under the finger when it lands. */
  onTouch?: (t: EpochMs) => void;
}

const THUMB_SIZE = 22;
const RAIL_HEIGHT = 6;

/** A time axis with draggable thumbs. */
export function TimeBar({
  range,
  spans,
  thumbs,
  onScrub,
  onTouch,
  style,
  ...viewProps
}: TimeBarProps): ReactElement {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const durationMs = range.end - range.start;
  const railWidth = (size?.width ?? 0) - THUMB_SIZE;
  const toTime = (x: number): EpochMs =>
    range.start + ((x - THUMB_SIZE / 2) / railWidth) * durationMs;
  const toPercent = (ms: number): DimensionValue => `${(100 * ms) / durationMs}%`;
  const gesture = useScrubGesture(
    (x) => onScrub(toTime(x)),
    (x) => onTouch?.(toTime(x)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} onLayout={onLayout} style={[styles.bar, style]}>
        <View style={[styles.rail, { backgroundColor: colors.border }]}>
          {spans.map(({ start, end, color }, index) => (
            <View
              key={index}
              style={[
                styles.span,
                {
                  left: toPercent(start - range.start),
                  width: toPercent(end - start),
                  backgroundColor: colors[color],
                },
              ]}
            />
          ))}
          {thumbs.map((t, index) => (
            <View
              key={index}
              style={[
                styles.thumb,
                {
                  left: toPercent(t - range.start),
                  backgroundColor: colors.action,
                  borderColor: colors.page,
                },
              ]}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { height: SIZE.target, justifyContent: "center", paddingHorizontal: THUMB_SIZE / 2 },
  rail: { height: RAIL_HEIGHT, borderRadius: RADIUS.pill, pointerEvents: "none" },
  span: { position: "absolute", minWidth: 3, height: RAIL_HEIGHT, borderRadius: RADIUS.pill },
  thumb: {
    position: "absolute",
    top: (RAIL_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    boxShadow: PIN_SHADOW,
  },
});
