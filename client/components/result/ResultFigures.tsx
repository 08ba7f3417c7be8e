import type { ReactElement } from "react";

import { useUnits } from "@/hooks/useUnits";
import type { Metrics } from "@/lib/domain/records";
import { formatNumber, getShortDistanceFigure, NO_VALUE } from "@/lib/format/units";

import { type Figure, FigureRow } from "@/components/FigureRow";

interface ResultFiguresProps {
  metrics: Metrics;
  /** False when there is no recording to judge the dog by. */
  isScored: boolean;
  /** The last figure of the row. */
  lastFigure: Figure;
}

export function ResultFigures({ metrics, isScored, lastFigure }: ResultFiguresProps): ReactElement {
  const units = useUnits();
  const figures: Figure[] = [
    { label: "Max off", ...getShortDistanceFigure(metrics.maxDevM, units) },
    { label: "Excursions", value: formatNumber(metrics.excursions) },
    lastFigure,
  ];
  return (
    <FigureRow
      figures={isScored ? figures : figures.map(({ label }) => ({ label, value: NO_VALUE }))}
    />
  );
}
