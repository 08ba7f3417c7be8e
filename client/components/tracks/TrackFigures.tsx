import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { type Figure, FigureRow } from "@/components/FigureRow";
import { useNow } from "@/hooks/useNow";
import { useUnits } from "@/hooks/useUnits";
import type { Track } from "@/lib/domain/records";
import { MS_PER_MINUTE } from "@/lib/domain/time";
import { getAgeFigure } from "@/lib/format/time";
import { formatNumber, getDistanceFigure } from "@/lib/format/units";
import { getTrackAgeH } from "@/lib/tracks/ageing";

import { CountdownBar } from "./CountdownBar";

interface TrackFiguresProps {
  track: Track;
  isWalked: boolean;
}

export function TrackFigures({ track, isWalked }: TrackFiguresProps): ReactElement {
  const units = useUnits();
  const now = useNow(MS_PER_MINUTE / 2);
  const routeFigures: Figure[] = track.hidden
    ? [{ label: "Route", value: "Hidden" }]
    : [
        { label: "Length", ...getDistanceFigure(track.lengthM, units) },
        { label: "Markers", value: formatNumber(track.markers.length) },
      ];
  const figures: Figure[] = [
    ...routeFigures,
    { label: "Age", ...getAgeFigure(getTrackAgeH(track, now)) },
  ];
  return (
    <Card>
      <FigureRow figures={figures} />
      {!isWalked && <CountdownBar track={track} now={now} />}
    </Card>
  );
}
