import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { RADIUS } from "@/constants/theme";
import type { EpochMs } from "@/lib/domain/geometry";
import type { TrackSummary } from "@/lib/domain/records";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatAge } from "@/lib/format/time";
import { getTrackAgeH } from "@/lib/tracks/ageing";

interface WalkTrackCardProps {
  track: TrackSummary;
  now: EpochMs;
}

/** The trail that is about to be walked, and the way to its start. */
export function WalkTrackCard({ track, now }: WalkTrackCardProps): ReactElement {
  const navigation = useNavigation();
  const facts = [TRACK_TYPE_LABELS[track.type], `${formatAge(getTrackAgeH(track, now))} old`];
  return (
    <ListGroup>
      <ListRow
        leading={
          <MapThumbnail trackOutline={track.hidden ? null : track.outline} style={styles.map} />
        }
        title={track.name}
        subtitle={(track.hidden ? [...facts, "Hidden"] : facts).join(" · ")}
      />
      <ListRow
        icon="compass"
        title="Find the start"
        subtitle={track.startNote ?? undefined}
        onPress={() => navigation.navigate("FindStart", { trackId: track.id })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  map: { width: 64, height: 64, borderRadius: RADIUS.input },
});
