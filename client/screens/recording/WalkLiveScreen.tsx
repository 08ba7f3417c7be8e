import type { ReactElement } from "react";

import { LiveLayout } from "@/components/recording/LiveLayout";
import { WalkControls } from "@/components/recording/WalkControls";
import { useDog, useTrack } from "@/hooks/data/records";
import { useRecorderState } from "@/hooks/recording/useRecorder";
import { useTouchLock } from "@/hooks/recording/useTouchLock";
import { useWalkLayers } from "@/hooks/recording/useWalkLayers";
import { useNow } from "@/hooks/useNow";
import { useUnits } from "@/hooks/useUnits";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { getSpeedFigure, NO_VALUE } from "@/lib/format/units";
import { isSignalUsable } from "@/lib/recording/gpsQuality";
import type { LiveRecording } from "@/lib/recording/state";
import type { WalkSettings } from "@/lib/recording/types";

interface WalkLiveProps {
  live: LiveRecording;
  settings: WalkSettings;
}

function WalkLive({ live, settings }: WalkLiveProps): ReactElement {
  const units = useUnits();
  const touchLock = useTouchLock();
  const track = useTrack(settings.trackId).data;
  const dog = useDog(settings.dogId).data;
  const layers = useWalkLayers(track, settings.corridorM, live.polylines);
  const now = useNow(MS_PER_SECOND);
  const isSpeedKnown = useRecorderState(({ signal }) => isSignalUsable(signal, now));
  const speed = isSpeedKnown ? getSpeedFigure(live.speedMps, units) : { value: NO_VALUE };
  const mapSummary = track?.hidden
    ? "Map with the start and your walk so far. The trail is hidden."
    : "Map of the trail and your walk so far.";
  return (
    <LiveLayout
      title={dog?.name ?? "Walking"}
      live={live}
      figure={{ label: "Speed", ...speed }}
      layers={layers}
      mapSummary={mapSummary}
      touchLock={touchLock}
    >
      <WalkControls live={live} track={track} touchLock={touchLock} />
    </LiveLayout>
  );
}

export function WalkLiveScreen(): ReactElement | null {
  const live = useRecorderState((state) => state.live);
  if (live?.recording.settings.kind !== "walk") return null;
  return <WalkLive live={live} settings={live.recording.settings} />;
}
