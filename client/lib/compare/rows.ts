import type { Units, Walk } from "@/lib/domain/records";
import { countPutBacks, isBlindWalk } from "@/lib/domain/walkFacts";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatAge, formatDuration } from "@/lib/format/time";
import {
  formatDistance,
  formatNumber,
  formatPercent,
  formatPrecipitation,
  formatShortDistance,
  formatTemperature,
  formatWindSpeed,
} from "@/lib/format/units";
import { countWorkedMarkers } from "@/lib/result/markerStatus";

import type { AnalyzedWalk } from "./analyzedWalk";

export interface RowDefinition {
  label: string;
  /** Returns null where the value is unknown. */
  formatValue: (item: AnalyzedWalk, units: Units) => string | null;
  /** Higher is better. Absent for a figure that says nothing about the dog's work. */
  getScore?: (walk: Walk) => number;
  dependsOnCorridor?: boolean;
  dependsOnGps?: boolean;
  revealsTrack?: boolean;
}

function formatWorkedMarkers({ analysis, walk }: AnalyzedWalk): string {
  const { workedCount, expectedCount } = countWorkedMarkers(analysis, walk);
  return `${workedCount} of ${expectedCount}`;
}

export const ROWS_BY_SECTION: Record<string, RowDefinition[]> = {
  "The dog's work": [
    {
      label: "Held",
      formatValue: ({ walk }) => formatPercent(walk.metrics.heldPct),
      getScore: (walk) => walk.metrics.heldPct,
      dependsOnCorridor: true,
      dependsOnGps: true,
    },
    {
      label: "Max off",
      formatValue: ({ walk }, units) => formatShortDistance(walk.metrics.maxDevM, units),
      getScore: (walk) => -walk.metrics.maxDevM,
      dependsOnGps: true,
    },
    {
      label: "Excursions",
      formatValue: ({ walk }) => formatNumber(walk.metrics.excursions),
      getScore: (walk) => -walk.metrics.excursions,
      dependsOnCorridor: true,
      dependsOnGps: true,
    },
    {
      label: "Put back on",
      formatValue: ({ walk }) => formatNumber(countPutBacks(walk.events)),
      getScore: (walk) => -countPutBacks(walk.events),
    },
    {
      label: "Markers worked",
      formatValue: formatWorkedMarkers,
      dependsOnGps: true,
      revealsTrack: true,
    },
    {
      label: "Walked",
      formatValue: ({ walk }, units) => formatDistance(walk.metrics.distanceM, units),
      dependsOnGps: true,
      revealsTrack: true,
    },
    { label: "Time", formatValue: ({ walk }) => formatDuration(walk.metrics.durationS) },
  ],
  "The trail": [
    { label: "Type", formatValue: ({ track }) => TRACK_TYPE_LABELS[track.type] },
    {
      label: "Length",
      formatValue: ({ track }, units) => formatDistance(track.lengthM, units),
      revealsTrack: true,
    },
    { label: "Age", formatValue: ({ walk }) => formatAge(walk.metrics.ageH) },
    {
      label: "Blind",
      formatValue: ({ walk }) => (isBlindWalk(walk) ? "Yes" : "No"),
    },
    {
      label: "Corridor each side",
      formatValue: ({ walk }, units) => formatShortDistance(walk.corridorM, units),
    },
  ],
  Weather: [
    {
      label: "Temperature",
      formatValue: ({ walk }, units) =>
        walk.walkWeather && formatTemperature(walk.walkWeather.tempC, units),
    },
    {
      label: "Wind",
      formatValue: ({ walk }, units) =>
        walk.walkWeather && formatWindSpeed(walk.walkWeather.windMs, units),
    },
    {
      label: "Rain while ageing",
      formatValue: ({ walk }, units) =>
        walk.ageingWeather && formatPrecipitation(walk.ageingWeather.precipMm, units),
    },
  ],
};
