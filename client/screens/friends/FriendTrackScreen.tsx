import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { CopyTrackButton } from "@/components/social/CopyTrackButton";
import { SharedRecordLoader } from "@/components/social/SharedRecordLoader";
import { MarkerList } from "@/components/tracks/MarkerList";
import { StartNote } from "@/components/tracks/StartNote";
import { TrackFigures } from "@/components/tracks/TrackFigures";
import { TrackMap } from "@/components/tracks/TrackMap";
import { WeatherCard } from "@/components/WeatherCard";
import { SPACING } from "@/constants/theme";
import { useFriendTrack } from "@/hooks/social/useFriendTracks";
import { useHiddenCopyState } from "@/hooks/social/useHiddenCopyState";
import { getOriginId } from "@/lib/domain/trackFacts";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatDateTime } from "@/lib/format/time";
import { createTrackPreview } from "@/lib/social/trackPreview";
import type { FriendTrack } from "@/lib/social/types";
import type { ScreenProps } from "@/navigation/types";

interface FriendTrackDetailProps {
  userId: string;
  friendTrack: FriendTrack;
}

const TITLE = "Friend's trail";

function FriendTrackDetail({ userId, friendTrack }: FriendTrackDetailProps): ReactElement {
  const originId = getOriginId(friendTrack);
  const hasHiddenCopy = useHiddenCopyState(originId) !== "none";
  const track = useMemo(
    () => createTrackPreview(friendTrack, hasHiddenCopy),
    [friendTrack, hasHiddenCopy],
  );
  return (
    <Screen
      title={TITLE}
      footer={<CopyTrackButton trackKey={{ userId, trackId: track.id }} originId={originId} />}
    >
      <TrackMap track={track} />
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {track.name}
        </AppText>
        <AppText variant="small" color="textSecondary" style={styles.date}>
          Laid {formatDateTime(track.laidStart)}
        </AppText>
        <Badge label={TRACK_TYPE_LABELS[track.type]} icon={track.type} tone="accent" />
      </View>
      <TrackFigures track={track} isWalked={false} />
      <StartNote text={track.startNote} />
      {track.hidden && (
        <Notice
          tone="neutral"
          icon="eye-off"
          title="This trail is hidden"
          message="Your copy is hidden too, so you can walk it blind."
        />
      )}
      {track.layWeather && (
        <WeatherCard title="Weather when laid" weather={track.layWeather} isPending={false} />
      )}
      {track.markers.length > 0 && (
        <Section title="Markers">
          <MarkerList markers={track.markers} />
        </Section>
      )}
      {track.notes && (
        <Section title="Notes">
          <AppText selectable>{track.notes}</AppText>
        </Section>
      )}
    </Screen>
  );
}

export function FriendTrackScreen({ route }: ScreenProps<"FriendTrack">): ReactElement {
  return (
    <SharedRecordLoader
      query={useFriendTrack(route.params)}
      title={TITLE}
      accessEndedMessage="This trail was deleted, or you are no longer friends."
    >
      {(track) => <FriendTrackDetail userId={route.params.userId} friendTrack={track} />}
    </SharedRecordLoader>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  date: { marginBottom: SPACING.sm },
});
