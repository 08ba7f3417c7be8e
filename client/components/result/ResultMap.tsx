import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE, SPACING } from "@/constants/theme";
import { useCursorSample } from "@/hooks/result/useReplay";
import { useUnits } from "@/hooks/useUnits";
import { describeOverlay } from "@/lib/result/descriptions";
import { hasUsableFixes } from "@/lib/result/recordingFaults";

import { IconButton } from "@/components/IconButton";
import { MapLegend } from "@/components/map/MapLegend";
import { TrailMap } from "@/components/map/TrailMap";
import { WindChip } from "@/components/map/WindChip";
import { REPLAY_BAR_HEIGHT, ReplayBar } from "./ReplayBar";
import { listLegendItems } from "./resultLayers";
import type { ExcursionSelection, ResultProps } from "./types";
import { useResultLayers } from "@/hooks/result/useResultLayers";

interface ResultMapProps extends ResultProps, ExcursionSelection {
  /** The height at the bottom that the panel or the home indicator covers. */
  coveredHeight: number;
  /** Shows the wind in the legend's position. An expanded map has room for both. */
  isWindShown: boolean;
  isExpanded: boolean;
  onToggleExpanded: () => void;
  onOpenMenu?: () => void;
}

type CursorMapProps = Pick<ResultProps, "analysis" | "replay"> & ComponentProps<typeof TrailMap>;

function CursorMap({ analysis, replay, ...mapProps }: CursorMapProps): ReactElement {
  const sample = useCursorSample(replay, analysis.samples);
  return <TrailMap {...mapProps} position={sample && { kind: "cursor", coordinate: sample }} />;
}

export function ResultMap({
  selectedStart,
  onSelect,
  coveredHeight,
  isWindShown,
  isExpanded,
  onToggleExpanded,
  onOpenMenu,
  ...result
}: ResultMapProps): ReactElement {
  const { walk, analysis, replay } = result;
  const navigation = useNavigation();
  const units = useUnits();
  const toolbarTop = useSafeAreaInsets().top + SPACING.sm;
  const excursion = analysis.excursions.find(({ start }) => start === selectedStart);
  const { layers, camera } = useResultLayers(result, excursion);
  const hasReplay = hasUsableFixes(analysis);
  const replayBottom = coveredHeight + SPACING.sm;

  return (
    <View style={styles.fill}>
      <CursorMap
        analysis={analysis}
        replay={replay}
        layers={layers}
        camera={camera}
        cameraKey={`${excursion?.start}-${isExpanded}`}
        insets={{
          top: toolbarTop + SIZE.target,
          bottom: hasReplay ? replayBottom + REPLAY_BAR_HEIGHT : coveredHeight,
        }}
        wind={isExpanded ? walk.walkWeather : null}
        summary={hasReplay ? describeOverlay(walk.metrics, units) : "Map of the trail"}
        controls={
          <>
            {excursion && (
              <IconButton
                label="Show whole walk"
                icon="zoom-out"
                variant="floating"
                onPress={() => onSelect(null)}
              />
            )}
            <IconButton
              label={isExpanded ? "Shrink map" : "Enlarge map"}
              icon={isExpanded ? "minimize-2" : "maximize-2"}
              variant="floating"
              onPress={onToggleExpanded}
            />
          </>
        }
      />
      <View style={[styles.overlay, styles.toolbar, { top: toolbarTop }]}>
        <IconButton
          label="Back"
          icon="chevron-left"
          variant="floating"
          onPress={navigation.goBack}
        />
        <View style={styles.legend}>
          {isWindShown && !isExpanded && walk.walkWeather ? (
            <WindChip wind={walk.walkWeather} units={units} />
          ) : (
            <MapLegend items={listLegendItems(layers)} />
          )}
        </View>
        <View style={styles.menu}>
          {onOpenMenu && (
            <IconButton
              label="More actions"
              icon="more-horizontal"
              variant="floating"
              onPress={onOpenMenu}
            />
          )}
        </View>
      </View>
      {hasReplay && (
        <View style={[styles.overlay, { bottom: replayBottom }]}>
          <ReplayBar analysis={analysis} replay={replay} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: "absolute", left: SPACING.md, right: SPACING.md },
  toolbar: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  legend: { flex: 1, alignItems: "center" },
  menu: { width: SIZE.target },
});
