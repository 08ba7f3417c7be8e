import { type ReactElement, type Ref, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { BrandMark } from "@/components/icons/BrandMark";
import { fitLayers } from "@/components/map/layers";
import { MapLegend } from "@/components/map/MapLegend";
import { PlainMap } from "@/components/map/PlainMap";
import { createResultLayers, listLegendItems } from "@/components/result/resultLayers";
import { BRAND, RADIUS, SPACING } from "@/constants/theme";
import { FixedTheme, useTheme } from "@/contexts/ThemeContext";
import { useWalkAnalysis } from "@/hooks/result/useWalkAnalysis";
import type { WalkRecords } from "@/hooks/result/useWalkRecords";
import { useUnits } from "@/hooks/useUnits";
import { hasUsableFixes } from "@/lib/result/recordingFaults";

import { CardFigures } from "./CardFigures";
import { CardHeading } from "./CardHeading";
import { CardText } from "./CardText";

interface ImageCardProps extends WalkRecords {
  ref: Ref<View>;
}

/** In points. The image has 3 pixels to the point. */
export const CARD_SIZE = { width: 360, height: 450 };
export const IMAGE_SIZE = { width: 1080, height: 1350 };

/** The brand and the legend cover the top of the map. */
const MAP_INSETS = { top: 42, bottom: 0 };

/** More do not fit beside the brand. */
const MAX_LEGEND_ITEM_COUNT = 3;

function Brand(): ReactElement {
  return (
    <FixedTheme scheme="dark">
      <View style={styles.brand}>
        <BrandMark size={18} />
        <CardText variant="captionStrong">Spoorline</CardText>
      </View>
    </FixedTheme>
  );
}

/** The picture of a walk that users share. It names no place and shows no coordinates. */
export function ImageCard({ ref, ...records }: ImageCardProps): ReactElement {
  const { walk, track } = records;
  const { colors } = useTheme();
  const units = useUnits();
  const analysis = useWalkAnalysis(track, walk);
  const layers = useMemo(() => createResultLayers(track, walk, analysis), [track, walk, analysis]);
  const camera = useMemo(() => fitLayers(layers), [layers]);
  const isScored = hasUsableFixes(analysis);
  return (
    // Android would otherwise flatten this view away, and leave nothing to capture.
    <View ref={ref} collapsable={false} style={[CARD_SIZE, { backgroundColor: colors.page }]}>
      <PlainMap
        layers={layers}
        camera={camera}
        insets={MAP_INSETS}
        units={units}
        isInteractive={false}
        summary="Map of the walk over its trail."
      />
      <View style={styles.mapNotes}>
        <Brand />
        <MapLegend items={listLegendItems(layers).slice(0, MAX_LEGEND_ITEM_COUNT)} />
      </View>
      <View style={styles.panel}>
        <CardHeading {...records} isScored={isScored} />
        <CardFigures {...records} isScored={isScored} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mapNotes: {
    position: "absolute",
    top: SPACING.md,
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
  },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    height: 28,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND.deepGreen,
  },
  panel: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: 10, paddingBottom: 14 },
});
