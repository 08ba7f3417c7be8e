import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { RADIUS, SPACING } from "@/constants/theme";
import { useHiddenCopyState } from "@/hooks/social/useHiddenCopyState";
import { useUnits } from "@/hooks/useUnits";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatDate } from "@/lib/format/time";
import { formatDistance } from "@/lib/format/units";
import { getOriginId } from "@/lib/social/hiddenCopies";
import type { FriendTrackSummary } from "@/lib/social/types";

interface FriendTrackCardProps {
  userId: string;
  track: FriendTrackSummary;
}

export function FriendTrackCard({ userId, track }: FriendTrackCardProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const isHidden = useHiddenCopyState(getOriginId(track)) !== "none" || track.hidden;
  return (
    <Card
      onPress={() => navigation.navigate("FriendTrack", { userId, trackId: track.id })}
      style={styles.card}
    >
      <MapThumbnail trackOutline={isHidden ? null : track.outline} style={styles.map} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {track.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Laid {formatDate(track.laidStart)}
        </AppText>
        <View style={styles.badges}>
          <Badge label={TRACK_TYPE_LABELS[track.type]} icon={track.type} tone="accent" />
          {isHidden ? (
            <Badge label="Hidden" icon="eye-off" />
          ) : (
            <Badge label={formatDistance(track.lengthM, units)} />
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
