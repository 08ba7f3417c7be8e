import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { type Figure, FigureRow } from "@/components/FigureRow";
import { Notice } from "@/components/Notice";
import { StartNote } from "@/components/tracks/StartNote";
import { TrackMap } from "@/components/tracks/TrackMap";
import { useUnits } from "@/hooks/useUnits";
import type { TrackDraft } from "@/lib/files/import/trackImport";
import { formatCount } from "@/lib/format/labels";
import { formatClockTime, formatDate, getAgeFigure } from "@/lib/format/time";
import { formatNumber, getDistanceFigure } from "@/lib/format/units";
import { getTrackAgeH } from "@/lib/tracks/ageing";

interface TrackImportPreviewProps {
  draft: TrackDraft;
  isHidden: boolean;
}

function describeMarkers({ hasAddedEndMarker, skippedWaypointCount }: TrackDraft): string {
  const sentences = [
    skippedWaypointCount > 0 &&
      `Left out: ${formatCount(skippedWaypointCount, "waypoint")} far from this track.`,
    hasAddedEndMarker && "It has no waypoints along it, so a marker is added at its end.",
  ];
  return sentences.filter(Boolean).join(" ");
}

export function TrackImportPreview({ draft, isHidden }: TrackImportPreviewProps): ReactElement {
  const units = useUnits();
  const { track, needsLayingTime } = draft;
  const markerMessage = describeMarkers(draft);
  const figures: Figure[] = [];
  if (!needsLayingTime) {
    figures.push({
      label: `Laid ${formatClockTime(track.laidStart)}`,
      value: formatDate(track.laidStart),
    });
  }
  if (!isHidden) {
    figures.push({ label: "Length", ...getDistanceFigure(track.lengthM, units) });
    figures.push({ label: "Markers", value: formatNumber(track.markers.length) });
  } else if (!needsLayingTime) {
    figures.push({ label: "Age", ...getAgeFigure(getTrackAgeH(track, track.createdAt)) });
  }
  return (
    <>
      <TrackMap track={{ ...track, hidden: isHidden }} />
      {figures.length > 0 && (
        <Card>
          <FigureRow figures={figures} valueVariant="bodyStrong" />
        </Card>
      )}
      <StartNote text={track.startNote} />
      {!isHidden && markerMessage !== "" && <Notice tone="neutral" message={markerMessage} />}
    </>
  );
}
