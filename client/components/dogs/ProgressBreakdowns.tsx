import type { ReactElement } from "react";

import type { DogProgress, ProgressMetric } from "@/lib/analysis/progress";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatAgeBand } from "@/lib/format/progress";

import { BreakdownCard } from "./BreakdownCard";

interface ProgressBreakdownsProps {
  progress: DogProgress;
  metric: ProgressMetric;
}

export function ProgressBreakdowns({ progress, metric }: ProgressBreakdownsProps): ReactElement {
  return (
    <>
      <BreakdownCard
        dimension="by trail age"
        metric={metric}
        groups={progress.byAge.map(({ minAgeH, maxAgeH, statistics }) => ({
          label: formatAgeBand(minAgeH, maxAgeH),
          statistics,
        }))}
      />
      <BreakdownCard
        dimension="by trail type"
        metric={metric}
        groups={progress.byType.map(({ type, statistics }) => ({
          label: TRACK_TYPE_LABELS[type],
          statistics,
        }))}
      />
      <BreakdownCard
        dimension="by season"
        metric={metric}
        groups={progress.bySeason.map(({ year, statistics }) => ({
          label: String(year),
          statistics,
        }))}
      />
      <BreakdownCard
        dimension="on blind and known trails"
        metric={metric}
        groups={[
          { label: "Blind", statistics: progress.blind },
          { label: "Known", statistics: progress.known },
        ]}
      />
    </>
  );
}
