import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { createTrackLayers, fitLayers, mergeLayers } from "@/components/map/layers";
import { TrailMap } from "@/components/map/TrailMap";
import type { MapLayers } from "@/components/map/types";
import { TrimSlider } from "@/components/TrimSlider";
import { RADIUS } from "@/constants/theme";
import type { LayDraftEditor } from "@/hooks/recording/useLayDraft";
import { useUnits } from "@/hooks/useUnits";
import { simplifyPath } from "@/lib/analysis/display";
import { formatCount } from "@/lib/format/labels";
import { formatDistance } from "@/lib/format/units";
import { getTrimmableRange } from "@/lib/result/trimRange";

interface LayDraftMapProps {
  editor: LayDraftEditor;
}

/** The trail as it would be saved, over a faint line of what a trim cuts off. */
export function LayDraftMap({ editor }: LayDraftMapProps): ReactElement {
  const { wholeDraft, draft, trim, setTrim } = editor;
  const range = getTrimmableRange(wholeDraft.path);
  const units = useUnits();
  const { base, camera } = useMemo(() => {
    const polylines = [simplifyPath(wholeDraft.path)];
    const wholeLayers: MapLayers = { lines: [{ kind: "trimmed", polylines }], pins: [] };
    return { base: wholeLayers, camera: fitLayers(wholeLayers) };
  }, [wholeDraft]);
  const layers = useMemo(() => {
    const trackLayers = createTrackLayers({ ...draft, hidden: false });
    const isTrimmed = draft.path.length < wholeDraft.path.length;
    return isTrimmed ? mergeLayers(base, trackLayers) : trackLayers;
  }, [base, draft, wholeDraft]);
  const summary = `Map of the new trail: ${formatDistance(draft.lengthM, units)} with ${formatCount(draft.markers.length, "marker")}.`;
  const trimButton = range && (
    <Button
      label={trim ? "Undo trim" : "Trim"}
      icon={trim ? "rotate-ccw" : "scissors"}
      size="small"
      onPress={() => setTrim(trim ? null : range)}
    />
  );
  return (
    <>
      <TrailMap
        layers={layers}
        camera={camera}
        summary={summary}
        controls={trimButton}
        style={styles.map}
      />
      {range && trim && <TrimSlider range={range} value={trim} color="trail" onChange={setTrim} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: RADIUS.card },
});
