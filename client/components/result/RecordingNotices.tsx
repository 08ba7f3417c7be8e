import type { ReactElement } from "react";

import { useUnits } from "@/hooks/useUnits";
import { formatCount } from "@/lib/format/labels";
import { formatDuration } from "@/lib/format/time";
import { describeTrim } from "@/lib/result/descriptions";
import {
  describeWalkGaps,
  getMissedEndS,
  getMissedStartS,
  hasUsableFixes,
} from "@/lib/result/recordingFaults";
import { getTrimmableRange } from "@/lib/result/trimRange";

import { Notice } from "@/components/Notice";
import type { ResultProps } from "./types";

function TrimNotice({ walk, analysis, editing }: ResultProps): ReactElement | null {
  const range = getTrimmableRange(walk.path);
  if (!editing || walk.state !== "review" || !range) return null;
  if (walk.trim) {
    return (
      <Notice
        tone="neutral"
        icon="scissors"
        title="Trimmed"
        message={`You cut ${describeTrim(walk.trim, range)}. It can be undone until you close the walk.`}
        action={{ label: "Undo trim", icon: "rotate-ccw", onPress: editing.undoTrim }}
      />
    );
  }
  if (!analysis.suggestedTrim) return null;
  return (
    <Notice
      icon="scissors"
      title={
        analysis.suggestedTrim.end < range.end
          ? "The recording ran on after the end"
          : "The walk began away from the start"
      }
      message={`Cut ${describeTrim(analysis.suggestedTrim, range)}, and only the dog's work counts.`}
      action={{ label: "Trim walk", onPress: editing.openTrim }}
    />
  );
}

/** Names what the recording, rather than the dog, did to the figures. */
export function RecordingNotices(result: ResultProps): ReactElement {
  const { track, walk, analysis } = result;
  const { walkGaps, trailGaps } = analysis;
  const units = useUnits();
  const missedStartS = getMissedStartS(analysis, walk);
  const missedEndS = getMissedEndS(analysis, walk, track.lengthM);
  if (!hasUsableFixes(analysis)) {
    return (
      <Notice
        tone="warning"
        icon="slash"
        title="No GPS on this walk"
        message="The phone got no usable position, so there are no figures. That says nothing about the dog."
      />
    );
  }
  return (
    <>
      <TrimNotice {...result} />
      {missedStartS !== null && (
        <Notice
          tone="warning"
          title="No GPS at the start"
          message={`The first position came after ${formatDuration(missedStartS)}. The dog may have held more than the figures show.`}
        />
      )}
      {missedEndS !== null && (
        <Notice
          tone="warning"
          title="No GPS at the end"
          message={`The last position came ${formatDuration(missedEndS)} before you stopped. The dog may have held more than the figures show.`}
        />
      )}
      {walkGaps.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(walkGaps.length, "GPS gap")} in the walk`}
          message={`Dashed on the map: ${describeWalkGaps(analysis, units)}. The dog may have held more than the figures show.`}
        />
      )}
      {trailGaps.length > 0 && (
        <Notice
          tone="neutral"
          title={`${formatCount(trailGaps.length, "GPS gap")} in the trail`}
          message="The trail was not recorded where it is dashed blue, so the dog may be right where it seems to be off."
        />
      )}
    </>
  );
}
