import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useCollapsedRows } from "@/hooks/useCollapsedRows";
import { useUnits } from "@/hooks/useUnits";
import type { Corner, Leg } from "@/lib/analysis/types";
import { formatPercent } from "@/lib/format/units";
import { describeCorner, describeLeg, LEG_WIND_LABELS } from "@/lib/result/descriptions";
import { hasGapOnLeg } from "@/lib/result/recordingFaults";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Icon } from "@/components/icons/Icon";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ProgressBar } from "@/components/ProgressBar";
import type { ResultProps } from "./types";

interface LegRowProps {
  leg: Leg;
  title: string;
  hasGap: boolean;
}

interface CornerRowProps extends Pick<ResultProps, "replay"> {
  corner: Corner;
}

const COLLAPSED_LEG_COUNT = 12;

function LegRow({ leg, title, hasGap }: LegRowProps): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  return (
    <View style={styles.leg}>
      <View style={[styles.bearing, { backgroundColor: colors.actionSoft }]}>
        <View style={{ transform: [{ rotate: `${leg.bearingDeg}deg` }] }}>
          <Icon name="arrow-up" size={18} color="action" />
        </View>
      </View>
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="smallStrong">{formatPercent(leg.heldPct)} held</AppText>
        </View>
        <ProgressBar label={`${title} held`} fraction={leg.heldPct / 100} />
        <AppText variant="small" color="textSecondary">
          {describeLeg(leg, units)}
        </AppText>
        {leg.wind && <Badge label={LEG_WIND_LABELS[leg.wind]} icon="wind" />}
        {hasGap && <Badge label="GPS gap on this leg" icon="alert-triangle" tone="warning" />}
      </View>
    </View>
  );
}

function CornerRow({ corner, replay }: CornerRowProps): ReactElement {
  const units = useUnits();
  const { t, turnDeg } = corner;
  const side = turnDeg < 0 ? "left" : "right";
  return (
    <ListRow
      leading={
        <View style={styles.bearing}>
          <Icon name={`corner-up-${side}`} color="textSecondary" />
        </View>
      }
      title={`Corner, ${Math.round(Math.abs(turnDeg))}° ${side}`}
      subtitle={describeCorner(corner, units)}
      trailing={null}
      onPress={t === null ? undefined : () => replay.getState().seek(t)}
    />
  );
}

export function LegList({ analysis, replay }: ResultProps): ReactElement {
  const { legs, corners } = analysis;
  const { shownItems, showAllRow } = useCollapsedRows(legs, COLLAPSED_LEG_COUNT);
  const hasWind = legs.some((leg) => leg.wind !== null);
  return (
    <ListGroup
      title="Legs and corners"
      footnote={
        hasWind
          ? "The wind is from a weather model. Under trees it is weaker, and it can turn."
          : undefined
      }
    >
      {shownItems.map((leg, index) => [
        <LegRow
          key="leg"
          leg={leg}
          title={`Leg ${index + 1}`}
          hasGap={hasGapOnLeg(leg, analysis)}
        />,
        index < corners.length && (
          <CornerRow key="corner" corner={corners[index]} replay={replay} />
        ),
      ])}
      {showAllRow}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  leg: { flexDirection: "row", gap: SPACING.md, padding: SPACING.lg },
  bearing: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  details: { flex: 1, gap: 6 },
  titleRow: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
});
