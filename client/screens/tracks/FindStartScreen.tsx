import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { AccessNotice } from "@/components/recording/AccessNotice";
import { GpsPill } from "@/components/recording/GpsPill";
import { RecordLoader } from "@/components/RecordLoader";
import { Screen } from "@/components/Screen";
import { CompassDial } from "@/components/tracks/CompassDial";
import { StartNote } from "@/components/tracks/StartNote";
import { SPACING } from "@/constants/theme";
import { useTrackSummary } from "@/hooks/data/records";
import { useLocationAccess } from "@/hooks/recording/useLocationAccess";
import { useCompass } from "@/hooks/tracks/useCompass";
import { useUnits } from "@/hooks/useUnits";
import type { TrackSummary } from "@/lib/domain/records";
import { formatCompassPoint } from "@/lib/format/labels";
import { formatDistance } from "@/lib/format/units";
import { getGuidance, type Guidance } from "@/lib/tracks/guidance";
import type { ScreenProps } from "@/navigation/types";

const DIAL_SIZE = 232;

function describeGuidance(guidance: Guidance | null): string {
  if (guidance === null) return "Waiting for your position";
  if (guidance.hasArrived) return "You are at the start";
  return `Head ${formatCompassPoint(guidance.bearingDeg)}`;
}

function StartFinder({ track }: { track: TrackSummary }): ReactElement {
  const units = useUnits();
  // Like laying, this needs location in the foreground only.
  const { access, problem, request } = useLocationAccess("lay");
  const isAllowed = access !== undefined && problem === null;
  const { position, headingDeg } = useCompass(isAllowed);
  const [lat, lon] = track.outline[0];
  const guidance = position && getGuidance(position, { lat, lon }, headingDeg);

  return (
    <Screen title="Find the start">
      {problem && <AccessNotice problem={problem} onAllow={request} />}
      <View style={styles.compass}>
        {isAllowed && <GpsPill signal={position} />}
        <CompassDial headingDeg={headingDeg ?? 0} guidance={guidance} size={DIAL_SIZE} />
        <View accessible style={styles.reading}>
          {guidance && (
            <AppText variant="live">{formatDistance(guidance.distanceM, units)}</AppText>
          )}
          <AppText variant="heading" align="center">
            {describeGuidance(guidance)}
          </AppText>
          <AppText variant="small" color="textSecondary" align="center">
            {track.name}
          </AppText>
        </View>
      </View>
      <StartNote text={track.startNote} />
      <AppText variant="caption" color="textSecondary" align="center">
        {guidance && headingDeg === null
          ? "There is no compass reading, so north is at the top."
          : "Hold the phone flat and away from metal."}{" "}
        Your position is shown here and never stored.
      </AppText>
    </Screen>
  );
}

export function FindStartScreen({ route }: ScreenProps<"FindStart">): ReactElement {
  return (
    <RecordLoader query={useTrackSummary(route.params.trackId)} noun="Trail">
      {(track) => <StartFinder track={track} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  compass: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.lg },
  reading: { alignItems: "center" },
});
