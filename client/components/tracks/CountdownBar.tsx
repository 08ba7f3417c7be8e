import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { SPACING } from "@/constants/theme";
import type { EpochMs } from "@/lib/domain/geometry";
import type { TrackSummary } from "@/lib/domain/records";
import { formatAge } from "@/lib/format/time";
import { getCountdown } from "@/lib/tracks/ageing";

interface CountdownBarProps {
  track: TrackSummary;
  now: EpochMs;
}

export function CountdownBar({ track, now }: CountdownBarProps): ReactElement | null {
  const countdown = getCountdown(track, now);
  if (countdown === null || track.targetAgeH === null) return null;
  const color = countdown.isReady ? "success" : "action";
  return (
    <View style={styles.countdown}>
      <ProgressBar label="Share of the target age" fraction={countdown.fraction} color={color} />
      <View style={styles.labels}>
        <AppText variant="captionStrong" color={color}>
          {countdown.label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Target {formatAge(track.targetAgeH)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: SPACING.sm },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
