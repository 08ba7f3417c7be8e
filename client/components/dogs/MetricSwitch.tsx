import type { ReactElement } from "react";

import { SegmentedControl } from "@/components/SegmentedControl";
import { PROGRESS_METRICS, type ProgressMetric } from "@/lib/analysis/progress";
import { METRIC_LABELS } from "@/lib/format/progress";

interface MetricSwitchProps {
  metric: ProgressMetric;
  onChange: (metric: ProgressMetric) => void;
}

const OPTIONS = PROGRESS_METRICS.map((value) => ({ value, label: METRIC_LABELS[value].short }));

export function MetricSwitch({ metric, onChange }: MetricSwitchProps): ReactElement {
  return (
    <SegmentedControl
      kind="tabs"
      label="Figure to show"
      options={OPTIONS}
      value={metric}
      onChange={onChange}
    />
  );
}
