import type { ColorName } from "@/constants/theme";
import type { ProgressMetric } from "@/lib/analysis/progress";

/** Green where more is better. */
export function getMetricColor(metric: ProgressMetric): ColorName {
  return metric === "maxDevM" ? "walk" : "success";
}
