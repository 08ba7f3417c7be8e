import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { useRecorder } from "@/hooks/recording/useRecorder";
import { useTrackActions } from "@/hooks/tracks/useTrackActions";
import type { Track } from "@/lib/domain/records";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatStopwatch } from "@/lib/format/time";
import type { LiveRecording } from "@/lib/recording/state";
import { EVENT_LABELS } from "@/lib/result/descriptions";

import { LiveStatusRow } from "./LiveStatusRow";

interface WalkStatusRowProps {
  live: LiveRecording;
  track: Track;
  isLocked: boolean;
}

function describeStatus({ live, track, isLocked }: WalkStatusRowProps): string {
  if (isLocked) return "Locked. Hold a button to use it.";
  const event = live.events.at(-1);
  if (!event) return track.hidden ? "Only the start is shown" : TRACK_TYPE_LABELS[track.type];
  const elapsedS = (event.t - live.recording.start) / MS_PER_SECOND;
  return `${EVENT_LABELS[event.kind]} at ${formatStopwatch(elapsedS)}`;
}

export function WalkStatusRow(props: WalkStatusRowProps): ReactElement {
  const { live, track, isLocked } = props;
  const recorder = useRecorder();
  const { confirmShowTrack } = useTrackActions(track);
  const lastEvent = live.events.at(-1);
  return (
    <LiveStatusRow
      icon={track.hidden ? "eye-off" : track.type}
      title={track.hidden ? "Trail hidden" : track.name}
      subtitle={describeStatus(props)}
    >
      {!isLocked && lastEvent && (
        <IconButton
          label={`Undo “${EVENT_LABELS[lastEvent.kind]}”`}
          icon="rotate-ccw"
          onPress={() => recorder.session?.undoEvent()}
        />
      )}
      {!isLocked && track.hidden && (
        <Button label="Show" variant="secondary" size="small" onPress={confirmShowTrack} />
      )}
    </LiveStatusRow>
  );
}
