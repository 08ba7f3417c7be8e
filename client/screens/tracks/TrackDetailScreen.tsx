import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { RecordLoader } from "@/components/RecordLoader";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { MarkerList } from "@/components/tracks/MarkerList";
import { StartNote } from "@/components/tracks/StartNote";
import { StartWalkButton } from "@/components/tracks/StartWalkButton";
import { TrackFigures } from "@/components/tracks/TrackFigures";
import { TrackHeading } from "@/components/tracks/TrackHeading";
import { TrackMap } from "@/components/tracks/TrackMap";
import { TrackMenu } from "@/components/tracks/TrackMenu";
import { TrackShortcuts } from "@/components/tracks/TrackShortcuts";
import { TrackWalkHistory } from "@/components/tracks/TrackWalkHistory";
import { WeatherCard } from "@/components/WeatherCard";
import { useTrack, useWalks } from "@/hooks/data/records";
import { useMissingWeatherState } from "@/hooks/data/useWeather";
import type { Track } from "@/lib/domain/records";
import type { ScreenProps } from "@/navigation/types";

function TrackDetail({ track }: { track: Track }): ReactElement {
  const walks = useWalks({ trackId: track.id });
  const isWeatherPending = useMissingWeatherState(track.createdAt) === "pending";
  return (
    <Screen
      title="Trail"
      headerRight={<TrackMenu track={track} />}
      footer={<StartWalkButton trackId={track.id} />}
    >
      <TrackMap track={track} />
      <TrackHeading track={track} />
      <TrackFigures track={track} isWalked={Boolean(walks.data?.length)} />
      <StartNote text={track.startNote} />
      <TrackShortcuts track={track} />
      {track.hidden && (
        <Notice
          tone="neutral"
          icon="eye-off"
          title="This trail is hidden"
          message="The route, its markers and its notes stay out of sight until a walk's result."
        />
      )}
      <WeatherCard
        title="Weather when laid"
        weather={track.layWeather}
        isPending={isWeatherPending}
      />
      {!track.hidden && (
        <Section title="Markers">
          <MarkerList markers={track.markers} />
        </Section>
      )}
      {!track.hidden && track.notes && (
        <Section title="Notes">
          <AppText selectable>{track.notes}</AppText>
        </Section>
      )}
      <TrackWalkHistory walks={walks} />
    </Screen>
  );
}

export function TrackDetailScreen({ route }: ScreenProps<"TrackDetail">): ReactElement {
  return (
    <RecordLoader query={useTrack(route.params.trackId)} noun="Trail">
      {(track) => <TrackDetail track={track} />}
    </RecordLoader>
  );
}
