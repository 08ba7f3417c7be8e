import { type ReactElement, useEffect } from "react";

import { Notice } from "@/components/Notice";
import { useRecorder, useRecorderState } from "@/hooks/recording/useRecorder";
import { useUnits } from "@/hooks/useUnits";
import { formatCompassPoint } from "@/lib/format/labels";
import { formatDistance } from "@/lib/format/units";
import { getGuidance } from "@/lib/tracks/guidance";

/** Points back to where recording paused, until the user is there or dismisses it. */
export function PauseNotice(): ReactElement {
  const units = useUnits();
  const recorder = useRecorder();
  const pausedAt = useRecorderState((state) => state.pausedAt);
  const position = useRecorderState((state) => state.live?.position);
  const hasNewPosition = pausedAt && position && position.t > pausedAt.t;
  const guidance = hasNewPosition ? getGuidance(position, pausedAt, null) : null;
  const hasArrived = guidance?.hasArrived;

  useEffect(() => {
    if (hasArrived) recorder.dismissPause();
  }, [hasArrived, recorder]);

  return (
    <Notice
      tone="warning"
      icon="corner-up-left"
      title="Recording was paused"
      message={
        guidance
          ? `There is a gap. The last recorded spot is ${formatDistance(guidance.distanceM, units)} to the ${formatCompassPoint(guidance.bearingDeg)}.`
          : "It goes on as soon as GPS finds you."
      }
      action={{ label: "Carry on from here", onPress: () => recorder.dismissPause() }}
    />
  );
}
