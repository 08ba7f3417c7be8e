import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SIZE } from "@/constants/theme";
import { useUnits } from "@/hooks/useUnits";
import type { CorrectedMarkerResult } from "@/lib/analysis/types";
import { MARKER_KIND_LABELS } from "@/lib/format/labels";
import { formatShortDistance } from "@/lib/format/units";
import {
  describeEvidence,
  getMarkerStatus,
  MARKER_STATUS_LABELS,
  type MarkerStatus,
  toggleVerdict,
} from "@/lib/result/markerStatus";

import { Badge, type BadgeProps } from "@/components/Badge";
import { VERDICT_ICONS } from "@/components/map/PinLabel";
import { MarkerIcon } from "@/components/MarkerIcon";
import { Touchable } from "@/components/Touchable";
import { SplitRow } from "@/components/SplitRow";
import type { ResultProps } from "./types";

interface MarkerRowProps extends ResultProps {
  result: CorrectedMarkerResult;
}

const STATUS_STYLES: Partial<Record<MarkerStatus, Omit<BadgeProps, "label">>> = {
  worked: { tone: "success", icon: VERDICT_ICONS.worked },
  passed: { tone: "warning", icon: VERDICT_ICONS.passed },
};

const CORRECTION_LABELS = { override: "Corrected by the handler", indication: "The dog indicated" };

export function MarkerRow({
  result,
  walk,
  analysis,
  replay,
  editing,
}: MarkerRowProps): ReactElement {
  const units = useUnits();
  const { marker, trailDistanceM, evidence, correction } = result;
  const status = getMarkerStatus(result, analysis);
  const details = [
    describeEvidence(result, analysis, units),
    correction && CORRECTION_LABELS[correction],
    marker.note && `“${marker.note}”`,
  ];
  const badge = <Badge label={MARKER_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;

  return (
    <SplitRow
      leading={<MarkerIcon kind={marker.kind} />}
      title={`No.\u00A0${marker.seq} at ${formatShortDistance(trailDistanceM, units)}`}
      subtitle={details.filter(Boolean).join("\n")}
      onPress={"t" in evidence ? () => replay.getState().seek(evidence.t) : undefined}
      control={
        editing ? (
          <Touchable
            role="checkbox"
            aria-label={`${MARKER_KIND_LABELS[marker.kind]} ${marker.seq} worked`}
            aria-checked={status === "worked"}
            onPress={() => editing.setMarkerOverrides(toggleVerdict(result, analysis, walk))}
            style={styles.verdict}
          >
            {badge}
          </Touchable>
        ) : (
          <View style={styles.verdict}>{badge}</View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  verdict: { justifyContent: "center", minHeight: SIZE.button },
});
