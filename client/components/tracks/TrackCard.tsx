import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ThumbnailCard } from "@/components/map/ThumbnailCard";
import { OutcomeBadge } from "@/components/OutcomeBadge";
import type { EpochMs } from "@/lib/domain/geometry";
import { formatCount, TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatAge, formatDate } from "@/lib/format/time";
import type { TrackListItem } from "@/lib/storage/trackLists";
import { getTrackAgeH } from "@/lib/tracks/ageing";

interface TrackCardProps {
  track: TrackListItem;
  now: EpochMs;
}

export const TrackCard = memo(function TrackCard({ track, now }: TrackCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ThumbnailCard
      outline={track.hidden ? null : track.outline}
      badges={
        <>
          {track.walkCount > 0 ? (
            <OutcomeBadge outcome={track.lastOutcome} putBackCount={track.lastPutBackCount} />
          ) : (
            <Badge label="Not walked" />
          )}
          {track.hidden && <Badge label="Hidden" icon="eye-off" />}
        </>
      }
      onPress={() => navigation.navigate("TrackDetail", { trackId: track.id })}
    >
      <AppText variant="bodyStrong" numberOfLines={1}>
        {track.name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {TRACK_TYPE_LABELS[track.type]} · {formatDate(track.laidStart)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatAge(getTrackAgeH(track, now))} old · {formatCount(track.walkCount, "walk")}
      </AppText>
    </ThumbnailCard>
  );
});
