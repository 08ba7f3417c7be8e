import { useMemo } from "react";

import { getMapColors } from "@/constants/mapColors";
import { useTheme } from "@/contexts/ThemeContext";

import { MAP_LINE_KINDS, type MapLine, type MapLineKind } from "./types";

export interface LineStyle {
  color: string;
  /** In points, like `dash`. */
  width: number;
  /** Null for a line without a casing. */
  casingColor: string | null;
  dash?: [length: number, gap: number];
}

const CASING_RATIO = 1.4;
const GAP_DASH: LineStyle["dash"] = [6, 6];
const CORRIDOR_ALPHA = "24";

/** Proportional, so that a walk's casing leaves the wider trail visible beneath it. */
export function getCasedWidth({ width }: LineStyle): number {
  return width * CASING_RATIO;
}

export function useLineStyles(): Record<MapLineKind, LineStyle> {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const { casing: casingColor, highlight, trimmed } = getMapColors(isDark);
    return {
      highlight: { color: `${highlight}B3`, width: 18, casingColor: null },
      trimmed: { color: trimmed, width: 2.5, casingColor },
      trail: { color: colors.trail, width: 6.5, casingColor },
      trailGap: { color: colors.trail, width: 5, casingColor, dash: GAP_DASH },
      otherWalk: { color: colors.comparison, width: 3, casingColor },
      otherWalkGap: { color: colors.comparison, width: 3, casingColor, dash: GAP_DASH },
      walk: { color: colors.walk, width: 3, casingColor },
      walkGap: { color: colors.walk, width: 3, casingColor, dash: GAP_DASH },
      outside: { color: colors.outside, width: 5, casingColor },
    };
  }, [colors, isDark]);
}

export function useCorridorColor(): string {
  return `${useTheme().colors.trail}${CORRIDOR_ALPHA}`;
}

interface KeyedLine {
  key: string;
  line: MapLine;
}

/** Sorts `lines` into drawing order, with keys that survive a change to another kind's lines. */
export function orderLines(lines: readonly MapLine[]): KeyedLine[] {
  return MAP_LINE_KINDS.flatMap((kind) =>
    lines
      .filter((line) => line.kind === kind)
      .map((line, index) => ({ key: `${kind}-${index}`, line })),
  );
}
