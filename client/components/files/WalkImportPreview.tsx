import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { FigureRow } from "@/components/FigureRow";
import { createPathLines, createTrackLayers, mergeLayers } from "@/components/map/layers";
import type { LegendItem } from "@/components/map/MapLegend";
import { TrailMap } from "@/components/map/TrailMap";
import { RADIUS } from "@/constants/theme";
import { useUnits } from "@/hooks/useUnits";
import type { Track } from "@/lib/domain/records";
import { MS_PER_SECOND } from "@/lib/domain/time";
import type { WalkDraft } from "@/lib/files/import/walkImport";
import { formatClockTime, formatDate, formatDuration } from "@/lib/format/time";
import { formatDistance, getDistanceFigure } from "@/lib/format/units";

interface WalkImportPreviewProps {
  draft: WalkDraft;
  track: Track;
}

export function WalkImportPreview({ draft, track }: WalkImportPreviewProps): ReactElement {
  const units = useUnits();
  const layers = useMemo(
    () => mergeLayers(createTrackLayers(track), { lines: createPathLines(draft.path, "walk") }),
    [track, draft.path],
  );
  const legend: LegendItem[] = [{ kind: "walk", label: "Walk" }];
  if (!track.hidden) legend.unshift({ kind: "trail", label: "Trail" });
  return (
    <>
      <TrailMap
        layers={layers}
        legend={legend}
        summary={`Map of the recording: ${formatDistance(draft.distanceM, units)}.`}
        style={styles.map}
      />
      <Card>
        <FigureRow
          valueVariant="bodyStrong"
          figures={[
            { label: `At ${formatClockTime(draft.start)}`, value: formatDate(draft.start) },
            { label: "Walked", ...getDistanceFigure(draft.distanceM, units) },
            { label: "Time", value: formatDuration((draft.end - draft.start) / MS_PER_SECOND) },
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 240, borderRadius: RADIUS.card } });
