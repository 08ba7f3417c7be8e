import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useReplayStore } from "@/hooks/result/useReplay";
import { useWalkAnalysis } from "@/hooks/result/useWalkAnalysis";
import type { EpochMs } from "@/lib/domain/geometry";

import { ChartsSegment } from "./ChartsSegment";
import { ConditionsSegment } from "./ConditionsSegment";
import { MarkersSegment } from "./MarkersSegment";
import { OutcomeFooter } from "./OutcomeFooter";
import { OverviewSegment } from "./OverviewSegment";
import { ResultHeader } from "./ResultHeader";
import { ResultMap } from "./ResultMap";
import { ResultPanel, type Segment } from "./ResultPanel";
import type { ResultProps } from "./types";

interface ResultViewProps extends Pick<ResultProps, "track" | "walk" | "editing"> {
  dogName: string;
  /** Follows the date, such as "Walked by Kari". */
  subtitle?: string;
  onOpenMenu?: () => void;
}

const MAP_HEIGHT_FRACTION = 0.48;
/** The panel's rounded corners show the map beneath them. */
const PANEL_OVERLAP = RADIUS.card;

/** A whole screen. Without `editing` it is read-only. The map stays in view while the rest scrolls. */
export function ResultView({
  track,
  walk,
  editing,
  dogName,
  subtitle,
  onOpenMenu,
}: ResultViewProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const [segment, setSegment] = useState<Segment>("Overview");
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [selectedStart, setSelectedStart] = useState<EpochMs | null>(null);

  const analysis = useWalkAnalysis(track, walk);
  const replay = useReplayStore({
    start: analysis.samples.at(0)?.t ?? walk.start,
    end: analysis.samples.at(-1)?.t ?? walk.end,
  });
  const result = { track, walk, analysis, replay, editing };
  const hasFooter = editing !== undefined && (walk.state === "review" || segment === "Overview");
  const selection = { selectedStart, onSelect: setSelectedStart };

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <View style={isMapExpanded ? styles.fill : { height: mapHeight + PANEL_OVERLAP }}>
        <ResultMap
          {...result}
          {...selection}
          coveredHeight={isMapExpanded ? insets.bottom : PANEL_OVERLAP}
          isWindShown={segment === "Conditions"}
          isExpanded={isMapExpanded}
          onToggleExpanded={() => setIsMapExpanded(!isMapExpanded)}
          onOpenMenu={onOpenMenu}
        />
      </View>
      <View
        style={[styles.panel, { backgroundColor: colors.page }, isMapExpanded && styles.hidden]}
      >
        <ResultPanel
          header={<ResultHeader {...result} dogName={dogName} subtitle={subtitle} />}
          segment={segment}
          onSegmentChange={setSegment}
          bottomInset={hasFooter ? 0 : insets.bottom}
        >
          {segment === "Overview" && <OverviewSegment {...result} {...selection} />}
          {segment === "Charts" && <ChartsSegment {...result} />}
          {segment === "Markers" && <MarkersSegment {...result} />}
          {segment === "Conditions" && <ConditionsSegment {...result} />}
        </ResultPanel>
        {hasFooter && <OutcomeFooter walk={walk} editing={editing} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    flex: 1,
    marginTop: -PANEL_OVERLAP,
    borderTopLeftRadius: PANEL_OVERLAP,
    borderTopRightRadius: PANEL_OVERLAP,
    overflow: "hidden",
  },
  hidden: { display: "none" },
});
