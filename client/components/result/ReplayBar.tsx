import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { MAX_TEXT_SCALE } from "@/constants/textScale";

import { FLOATING_SHADOW, RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { usePlayback } from "@/hooks/result/useReplay";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { formatStopwatch } from "@/lib/format/time";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { TimeBar, type TimeSpan } from "@/components/TimeBar";
import type { ResultProps } from "./types";

export const REPLAY_BAR_HEIGHT = SIZE.target + 2 * SPACING.xs;

/** A screen reader's swipe moves the cursor by this share of the walk. */
const ADJUST_FRACTION = 0.05;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const MAX_MARKED_EXCURSION_COUNT = 40;

/** `analysis` must have at least two samples. */
export function ReplayBar({
  analysis: { samples, excursions },
  replay,
}: Pick<ResultProps, "analysis" | "replay">): ReactElement {
  const { colors } = useTheme();
  const { cursor, isPlaying, speed, seek, togglePlayback, cycleSpeed } = useStore(replay);
  usePlayback(replay);

  const range = { start: samples[0].t, end: samples[samples.length - 1].t };
  const t = cursor ?? range.start;
  const elapsedS = Math.floor((t - range.start) / MS_PER_SECOND);
  const durationS = Math.floor((range.end - range.start) / MS_PER_SECOND);
  const spans: TimeSpan[] = [
    { start: range.start, end: t, color: "walk" },
    ...excursions
      .slice(0, MAX_MARKED_EXCURSION_COUNT)
      .map(({ start, end }): TimeSpan => ({ start, end, color: "outside" })),
  ];

  return (
    <View style={[styles.bar, { backgroundColor: colors.page }]}>
      <IconButton
        label={isPlaying ? "Pause replay" : "Play replay"}
        icon={isPlaying ? "pause" : "play"}
        variant="primary"
        onPress={togglePlayback}
      />
      <TimeBar
        accessible
        role="slider"
        aria-label="Replay position"
        aria-valuemin={0}
        aria-valuemax={durationS}
        aria-valuenow={elapsedS}
        aria-valuetext={`${formatStopwatch(elapsedS)} of ${formatStopwatch(durationS)}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const direction = actionName === "increment" ? 1 : -1;
          seek(t + direction * ADJUST_FRACTION * (range.end - range.start));
        }}
        range={range}
        spans={spans}
        thumbs={[t]}
        onScrub={seek}
        style={styles.scrubber}
      />
      <View style={styles.times}>
        <AppText
          variant="smallStrong"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}
          style={styles.time}
        >
          {formatStopwatch(elapsedS)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}
        >
          of {formatStopwatch(durationS)}
        </AppText>
      </View>
      <Touchable
        aria-label={`Replay speed: ${speed}×`}
        onPress={cycleSpeed}
        style={[styles.speed, { backgroundColor: colors.raised }]}
      >
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}>
          {speed}×
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    height: REPLAY_BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
  scrubber: { flex: 1 },
  times: { alignItems: "flex-end", minWidth: 46 },
  time: { fontVariant: ["tabular-nums"] },
  speed: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
