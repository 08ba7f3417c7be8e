import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TrailMap } from "@/components/map/TrailMap";
import type { MapLayers } from "@/components/map/types";
import { RADIUS } from "@/constants/theme";
import { useTrack } from "@/hooks/data/records";
import { useLayLayers } from "@/hooks/recording/useLayLayers";
import { useWalkLayers } from "@/hooks/recording/useWalkLayers";
import type { LiveRecording } from "@/lib/recording/state";
import type { WalkSettings } from "@/lib/recording/types";

interface RecoveryMapProps {
  live: LiveRecording;
}

function FramedMap({ layers }: { layers: MapLayers }): ReactElement {
  return (
    <TrailMap
      layers={layers}
      summary="Map of what has been recorded so far."
      isInteractive={false}
      style={styles.map}
    />
  );
}

function LayMap({ live }: RecoveryMapProps): ReactElement {
  return <FramedMap layers={useLayLayers(live)} />;
}

function WalkMap({ live, settings }: RecoveryMapProps & { settings: WalkSettings }): ReactElement {
  const track = useTrack(settings.trackId).data;
  return <FramedMap layers={useWalkLayers(track, settings.corridorM, live.polylines)} />;
}

export function RecoveryMap({ live }: RecoveryMapProps): ReactElement {
  const { settings } = live.recording;
  return settings.kind === "walk" ? (
    <WalkMap live={live} settings={settings} />
  ) : (
    <LayMap live={live} />
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 160, borderRadius: RADIUS.card },
});
