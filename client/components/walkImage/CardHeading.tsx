import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TextVariant } from "@/components/AppText";
import { Icon } from "@/components/icons/Icon";
import { OUTCOME_STYLES } from "@/components/OutcomeBadge";
import { HeldRing } from "@/components/result/HeldRing";
import { RADIUS, SPACING } from "@/constants/theme";
import { TONE_COLORS } from "@/constants/tones";
import { useTheme } from "@/contexts/ThemeContext";
import type { WalkRecords } from "@/hooks/result/useWalkRecords";
import { isBlindWalk } from "@/lib/domain/blind";
import { countPutBacks, formatOutcome, TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatDate } from "@/lib/format/time";

import { CardText } from "./CardText";

interface CardHeadingProps extends WalkRecords {
  isScored: boolean;
}

function getNameVariant(name: string): TextVariant {
  if (name.length <= 10) return "display";
  return name.length <= 16 ? "title" : "bodyStrong";
}

function OutcomeLine({
  walk: { outcome, events },
}: Pick<WalkRecords, "walk">): ReactElement | null {
  if (!outcome) return null;
  const { tone, icon } = OUTCOME_STYLES[outcome];
  const color = TONE_COLORS[tone].content;
  return (
    <View style={styles.outcome}>
      <Icon name={icon} size={15} color={color} />
      <CardText variant="smallStrong" color={color} style={styles.text}>
        {formatOutcome(outcome, countPutBacks(events))}
      </CardText>
    </View>
  );
}

export function CardHeading({ walk, track, dogName, isScored }: CardHeadingProps): ReactElement {
  const { colors } = useTheme();
  const details = [formatDate(walk.start), TRACK_TYPE_LABELS[track.type]];
  if (isBlindWalk(walk)) details.push("Blind");
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <CardText variant={getNameVariant(dogName)} numberOfLines={2}>
          {dogName}
        </CardText>
        <CardText variant="caption" color="textSecondary">
          {details.join(" · ")}
        </CardText>
        <OutcomeLine walk={walk} />
      </View>
      <View style={[styles.ring, { backgroundColor: colors.page }]}>
        <HeldRing heldPct={isScored ? walk.metrics.heldPct : null} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.xs },
  text: { flex: 1 },
  outcome: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, marginTop: SPACING.xs },
  // The ring overlaps the map's lower edge.
  ring: { marginTop: -40, marginRight: -6, padding: 6, borderRadius: RADIUS.pill },
});
