import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useCursorSample } from "@/hooks/result/useReplay";
import { useUnits } from "@/hooks/useUnits";
import { getTimeAtTrailDistance } from "@/lib/analysis/cursor";
import { formatShortDistance, fromShortDistance, toShortDistance } from "@/lib/format/units";
import { hasUsableFixes } from "@/lib/result/recordingFaults";
import { createResultCharts, type ResultChart } from "@/lib/result/resultCharts";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ChartHeader } from "@/components/charts/ChartHeader";
import { LineChart } from "@/components/charts/LineChart";
import { Notice } from "@/components/Notice";
import type { ResultProps } from "./types";

interface CursorChartProps extends Pick<ResultProps, "analysis" | "replay"> {
  chart: ResultChart;
}

const CHART_HEIGHT = 128;

function CursorChart({ chart, analysis: { samples }, replay }: CursorChartProps): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const sample = useCursorSample(replay, samples);
  const reading = sample && !sample.isAfterGap ? chart.readSample(sample) : null;
  const cursorLabel =
    sample &&
    `${reading?.label ?? "No GPS"} at ${formatShortDistance(sample.trailDistanceM, units)}`;

  function seekTrailDistance(x: number): void {
    const t = getTimeAtTrailDistance(samples, fromShortDistance(x, units));
    if (t !== null) replay.getState().seek(t);
  }

  return (
    <Card role="group" aria-label={chart.title} style={styles.card}>
      <ChartHeader title={chart.title} unit={chart.unit} value={cursorLabel ?? chart.headline} />
      <LineChart
        {...chart.plot}
        color={colors[chart.color]}
        height={CHART_HEIGHT}
        cursorX={sample && toShortDistance(sample.trailDistanceM, units)}
        cursorY={reading?.y ?? null}
        onCursorChange={seekTrailDistance}
      />
    </Card>
  );
}

export function ChartsSegment({ analysis, replay }: ResultProps): ReactElement {
  const units = useUnits();
  const charts = useMemo(() => createResultCharts(analysis, units), [analysis, units]);
  if (!hasUsableFixes(analysis)) {
    return (
      <Notice
        tone="neutral"
        icon="activity"
        title="Nothing to plot"
        message="The phone got no usable position on this walk."
      />
    );
  }
  return (
    <>
      {charts.map((chart) =>
        chart.plot.points.length > 0 ? (
          <CursorChart key={chart.title} chart={chart} analysis={analysis} replay={replay} />
        ) : (
          <Card key={chart.title} style={styles.card}>
            <ChartHeader title={chart.title} />
            <AppText variant="small" color="textSecondary">
              The GPS gave no {chart.title.toLowerCase()} on this walk.
            </AppText>
          </Card>
        ),
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        Drag along a chart to follow the dog on the map. The blue band is the corridor, R and L are
        the sides of the trail, and the numbers are its markers.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
