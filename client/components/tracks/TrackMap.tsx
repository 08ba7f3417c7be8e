import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { createTrackLayers } from "@/components/map/layers";
import { TrailMap } from "@/components/map/TrailMap";
import { RADIUS, SPACING } from "@/constants/theme";
import { FixedTheme } from "@/contexts/ThemeContext";
import { useUnits } from "@/hooks/useUnits";
import type { Track } from "@/lib/domain/records";
import { formatCount } from "@/lib/format/labels";
import { formatDistance } from "@/lib/format/units";

interface TrackMapProps {
  track: Pick<Track, "path" | "markers" | "hidden" | "lengthM">;
}

export function TrackMap({ track }: TrackMapProps): ReactElement {
  const units = useUnits();
  const { path, markers, hidden, lengthM } = track;
  const layers = useMemo(
    () => createTrackLayers({ path, markers, hidden }),
    [path, markers, hidden],
  );
  const summary = hidden
    ? "Map with the start only. The trail is hidden."
    : `Map of the trail: ${formatDistance(lengthM, units)} with ${formatCount(markers.length, "marker")}.`;
  return (
    <View style={styles.frame}>
      <TrailMap layers={layers} summary={summary} />
      {hidden && (
        <View style={styles.badge}>
          <FixedTheme scheme="dark">
            <Badge label="Hidden: start only" icon="eye-off" />
          </FixedTheme>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 260, borderRadius: RADIUS.card, overflow: "hidden" },
  badge: { position: "absolute", top: SPACING.md, left: SPACING.md },
});
