import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ThumbnailCard } from "@/components/map/ThumbnailCard";
import { useHiddenCopyState } from "@/hooks/social/useHiddenCopyState";
import { useUnits } from "@/hooks/useUnits";
import { getOriginId } from "@/lib/domain/trackFacts";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatDate } from "@/lib/format/time";
import { formatDistance } from "@/lib/format/units";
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
    <ThumbnailCard
      outline={isHidden ? null : track.outline}
      badges={
        <>
          <Badge label={TRACK_TYPE_LABELS[track.type]} icon={track.type} tone="accent" />
          {isHidden ? (
            <Badge label="Hidden" icon="eye-off" />
          ) : (
            <Badge label={formatDistance(track.lengthM, units)} />
          )}
        </>
      }
      onPress={() => navigation.navigate("FriendTrack", { userId, trackId: track.id })}
    >
      <AppText variant="bodyStrong" numberOfLines={2}>
        {track.name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        Laid {formatDate(track.laidStart)}
      </AppText>
    </ThumbnailCard>
  );
}
