import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import type { TextVariant } from "@/components/AppText";
import { Icon } from "@/components/icons/Icon";
import { OUTCOME_STYLES } from "@/components/OutcomeBadge";
import { HeldRing } from "@/components/HeldRing";
import { RADIUS, SPACING } from "@/constants/theme";
import { TONE_COLORS } from "@/constants/tones";
import { useTheme } from "@/contexts/ThemeContext";
import { useDog } from "@/hooks/data/records";
import { useDogPhoto } from "@/hooks/data/useDogPhoto";
import type { WalkRecords } from "@/hooks/result/useWalkRecords";
import { countPutBacks, isBlindWalk } from "@/lib/domain/walkFacts";
import { formatOutcome, TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatDate } from "@/lib/format/time";

import { CardText } from "./CardText";

interface CardHeadingProps extends WalkRecords {
  isScored: boolean;
}

/** The photo takes the width of about this many characters of the name. */
const PHOTO_WIDTH_IN_CHARACTERS = 3;

function getNameVariant(characterCount: number): TextVariant {
  if (characterCount <= 10) return "display";
  if (characterCount <= 14) return "title";
  return characterCount <= 32 ? "bodyStrong" : "smallStrong";
}

function DogName({ dogId, name }: { dogId: string; name: string }): ReactElement {
  const photoUri = useDogPhoto({ dogId, photoUrl: useDog(dogId).data?.photoUrl ?? null });
  const variant = getNameVariant(name.length + (photoUri ? PHOTO_WIDTH_IN_CHARACTERS : 0));
  return (
    <View style={styles.name}>
      {photoUri && (
        <Image aria-hidden source={{ uri: photoUri }} fadeDuration={0} style={styles.photo} />
      )}
      <CardText variant={variant} numberOfLines={3} style={styles.text}>
        {name}
      </CardText>
    </View>
  );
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
        <DogName dogId={walk.dogId} name={dogName} />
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
  name: { flexDirection: "row", alignItems: "center", gap: 10, marginBottom: 2 },
  photo: { width: 44, height: 44, borderRadius: 22 },
  outcome: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, marginTop: SPACING.xs },
  // The ring overlaps the map's lower edge.
  ring: { marginTop: -40, marginRight: -6, padding: 6, borderRadius: RADIUS.pill },
});
