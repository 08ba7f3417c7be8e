import type { ReactElement } from "react";

import { useUnits } from "@/hooks/useUnits";
import { getMetricFigure } from "@/lib/format/progress";
import { formatNumber } from "@/lib/format/units";
import type { DogStatistics } from "@/lib/storage/dogTotals";

import { FigureGrid } from "./FigureGrid";

interface DogFiguresProps {
  statistics: DogStatistics;
}

export function DogFigures({ statistics }: DogFiguresProps): ReactElement {
  const units = useUnits();
  const { walkCount, foundCount, brokenOffCount, foundPct, meanHeldPct, meanMaxDevM } = statistics;
  return (
    <FigureGrid
      figures={[
        {
          label: "Walks",
          value: formatNumber(walkCount),
          note: `${formatNumber(brokenOffCount)} broken off`,
        },
        {
          label: "Found",
          ...getMetricFigure(foundPct, "foundPct", units),
          note: `${formatNumber(foundCount)} of ${formatNumber(walkCount)}`,
        },
        { label: "Held", ...getMetricFigure(meanHeldPct, "heldPct", units), note: "on average" },
        { label: "Max off", ...getMetricFigure(meanMaxDevM, "maxDevM", units), note: "on average" },
      ]}
    />
  );
}
