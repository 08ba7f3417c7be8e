import type { ReactElement } from "react";

import { Checklist } from "@/components/recording/Checklist";
import { LayControls } from "@/components/recording/LayControls";
import { LiveLayout } from "@/components/recording/LiveLayout";
import { useLayLayers } from "@/hooks/recording/useLayLayers";
import { useRecorderState } from "@/hooks/recording/useRecorder";
import { useTouchLock } from "@/hooks/recording/useTouchLock";
import { useUnits } from "@/hooks/useUnits";
import { formatCount } from "@/lib/format/labels";
import { getDistanceFigure, NO_VALUE } from "@/lib/format/units";
import type { LiveRecording } from "@/lib/recording/state";
import type { LaySettings } from "@/lib/recording/types";
import { buildChecklist } from "@/lib/templates/checklist";

interface LayLiveProps {
  live: LiveRecording;
  settings: LaySettings;
}

function LayLive({ live, settings: { targets } }: LayLiveProps): ReactElement {
  const units = useUnits();
  const touchLock = useTouchLock();
  const layers = useLayLayers(live);
  const { markers, distanceM, distanceSinceMarkerM } = live;
  const sinceMarker =
    markers.length > 0 ? getDistanceFigure(distanceSinceMarkerM, units) : { value: NO_VALUE };
  return (
    <LiveLayout
      title="Laying"
      live={live}
      figure={{ label: "From marker", ...sinceMarker }}
      detail={targets && <Checklist items={buildChecklist(targets, distanceM, markers)} />}
      layers={layers}
      mapSummary={`Map of the trail so far, with ${formatCount(markers.length, "marker")}.`}
      touchLock={touchLock}
    >
      <LayControls markers={markers} touchLock={touchLock} />
    </LiveLayout>
  );
}

export function LayLiveScreen(): ReactElement | null {
  const live = useRecorderState((state) => state.live);
  if (live?.recording.settings.kind !== "lay") return null;
  return <LayLive live={live} settings={live.recording.settings} />;
}
