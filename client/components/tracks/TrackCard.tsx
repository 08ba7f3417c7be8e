import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { OutcomeBadge } from "@/components/OutcomeBadge";
import { RADIUS, SPACING } from "@/constants/theme";
import type { EpochMs } from "@/lib/domain/geometry";
import { formatCount, TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatAge, formatDate } from "@/lib/format/time";
import type { TrackListItem } from "@/lib/storage/trackLists";
import { getTrackAgeH } from "@/lib/tracks/ageing";

interface TrackCardProps {
  track: TrackListItem;
  now: EpochMs;
}

export function TrackCard({ track, now }: TrackCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate("TrackDetail", { trackId: track.id })}
      style={styles.card}
    >
      <MapThumbnail trackOutline={track.hidden ? null : track.outline} style={styles.map} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {track.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {TRACK_TYPE_LABELS[track.type]} · {formatDate(track.laidStart)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatAge(getTrackAgeH(track, now))} old · {formatCount(track.walkCount, "walk")}
        </AppText>
        <View style={styles.badges}>
          {track.walkCount > 0 ? (
            <OutcomeBadge outcome={track.lastOutcome} putBackCount={track.lastPutBackCount} />
          ) : (
            <Badge label="Not walked" />
          )}
          {track.hidden && <Badge label="Hidden" icon="eye-off" />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  map: { width: 88, height: 88, borderRadius: RADIUS.input },
  text: { flex: 1, gap: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs },
});
