import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { RADIUS, SPACING } from "@/constants/theme";
import type { Action } from "@/hooks/useGuardedAction";
import { useUnits } from "@/hooks/useUnits";
import type { Outline } from "@/lib/domain/geometry";
import type { TrackSummary } from "@/lib/domain/records";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatDate } from "@/lib/format/time";
import { formatDistance } from "@/lib/format/units";

interface SharedTrackCardProps {
  track: Pick<TrackSummary, "name" | "type" | "laidStart" | "lengthM">;
  /** Null for a hidden track. */
  outline: Outline | null;
  onPress?: Action;
}

export function SharedTrackCard({ track, outline, onPress }: SharedTrackCardProps): ReactElement {
  const units = useUnits();
  return (
    <Card onPress={onPress} style={styles.card}>
      <MapThumbnail trackOutline={outline} style={styles.map} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {track.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Laid {formatDate(track.laidStart)}
        </AppText>
        <View style={styles.badges}>
          <Badge label={TRACK_TYPE_LABELS[track.type]} icon={track.type} tone="accent" />
          {outline ? (
            <Badge label={formatDistance(track.lengthM, units)} />
          ) : (
            <Badge label="Hidden" icon="eye-off" />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  map: { width: 88, height: 88, borderRadius: RADIUS.input },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs },
});
