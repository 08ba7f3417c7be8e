import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { createSegmentLines, createTrackLayers, mergeLayers } from "@/components/map/layers";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { TrailMap } from "@/components/map/TrailMap";
import { RADIUS, SPACING } from "@/constants/theme";
import type { AnalyzedWalk } from "@/lib/compare/analyzedWalk";
import { canShareMap, isSameTrail, type WalkPair } from "@/lib/compare/comparison";
import { formatDate } from "@/lib/format/time";

interface ComparisonMapsProps {
  pair: WalkPair;
  /** Whether the user has confirmed that hidden tracks may show. */
  isRevealed: boolean;
}

const FIRST_LINE_KINDS = { inside: "walk", outside: "walk", gap: "walkGap" } as const;
const SECOND_LINE_KINDS = {
  inside: "otherWalk",
  outside: "otherWalk",
  gap: "otherWalkGap",
} as const;

function SharedMap({ pair: [first, second] }: Pick<ComparisonMapsProps, "pair">): ReactElement {
  const { path, markers } = first.track;
  const layers = useMemo(
    () =>
      mergeLayers(createTrackLayers({ path, markers, hidden: false }), {
        lines: [
          ...createSegmentLines(first.analysis.walkSegments, FIRST_LINE_KINDS),
          ...createSegmentLines(second.analysis.walkSegments, SECOND_LINE_KINDS),
        ],
      }),
    [path, markers, first.analysis, second.analysis],
  );
  const getLabel = ({ dogName, walk }: AnalyzedWalk): string =>
    first.walk.dogId === second.walk.dogId ? formatDate(walk.start) : dogName;
  return (
    <TrailMap
      layers={layers}
      summary={`Map of the trail with both walks: ${getLabel(first)} and ${getLabel(second)}.`}
      legend={[
        { kind: "trail", label: "Trail" },
        { kind: "walk", label: getLabel(first) },
        { kind: "otherWalk", label: getLabel(second) },
      ]}
      style={styles.sharedMap}
    />
  );
}

/** One map for two walks of the same trail, or else a thumbnail for each. */
export function ComparisonMaps({ pair, isRevealed }: ComparisonMapsProps): ReactElement {
  if (canShareMap(pair, isRevealed)) return <SharedMap pair={pair} />;
  // A visible copy of a hidden trail would give its route away.
  const isCopyOfHidden = isSameTrail(pair[0].track, pair[1].track);
  return (
    <View style={styles.thumbnails}>
      {pair.map(({ walk, track }) => (
        <MapThumbnail
          key={walk.id}
          trackOutline={isCopyOfHidden || (track.hidden && !isRevealed) ? null : track.outline}
          walkOutline={walk.outline}
          style={styles.thumbnail}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sharedMap: { height: 300, borderRadius: RADIUS.card },
  thumbnails: { flexDirection: "row", gap: SPACING.md },
  thumbnail: { flex: 1, height: 150, borderRadius: RADIUS.card },
});
