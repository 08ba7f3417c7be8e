import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { DogAvatar } from "@/components/DogAvatar";
import { HeldRing } from "@/components/HeldRing";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { OutcomeBadge } from "@/components/OutcomeBadge";
import { RADIUS, SPACING } from "@/constants/theme";
import { FixedTheme, useTheme } from "@/contexts/ThemeContext";
import { useHiddenCopyState } from "@/hooks/social/useHiddenCopyState";
import { useUnits } from "@/hooks/useUnits";
import type { EpochMs } from "@/lib/domain/geometry";
import { hasGpsFigures } from "@/lib/domain/walkFacts";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatAge, formatTimeAgo } from "@/lib/format/time";
import { formatDistance } from "@/lib/format/units";
import type { Post } from "@/lib/social/types";

interface PostCardProps {
  post: Post;
  isOwn: boolean;
  now: EpochMs;
}

export const PostCard = memo(function PostCard({ post, isOwn, now }: PostCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const units = useUnits();
  const isHidden = useHiddenCopyState(post.trackOriginId) !== "none" || post.isHidden;
  const facts = [`Trail age ${formatAge(post.ageH)}`];
  // The distance walked would tell a handler where a blind trail ends.
  if (!isHidden) facts.push(formatDistance(post.distanceM, units));
  // "Not found, put back twice" does not fit beside the ring on a small phone.
  const hasLongOutcome = post.putBackCount > 0;
  const badges = (
    <View style={[styles.badges, hasLongOutcome && styles.badgesBelow]}>
      <OutcomeBadge outcome={post.outcome} putBackCount={post.putBackCount} />
      <Badge label={TRACK_TYPE_LABELS[post.type]} icon={post.type} />
    </View>
  );

  return (
    <Card
      onPress={() => navigation.navigate("PostResult", { postId: post.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <DogAvatar name={post.dogName} photoUrl={post.dogPhotoUrl} size={44} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {post.dogName}
          </AppText>
          <View style={styles.byline}>
            <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.name}>
              with {isOwn ? "you" : post.authorName}
            </AppText>
            <AppText variant="small" color="textSecondary" style={styles.time}>
              · {formatTimeAgo(post.createdAt, now)}
            </AppText>
          </View>
        </View>
      </View>
      <View>
        <MapThumbnail
          trackOutline={isHidden ? null : post.trackOutline}
          walkOutline={isHidden ? null : post.walkOutline}
          style={[styles.map, { borderColor: colors.border }]}
        />
        {isHidden && (
          <View style={styles.mapBadge}>
            <FixedTheme scheme="dark">
              <Badge label="Hidden trail" icon="eye-off" />
            </FixedTheme>
          </View>
        )}
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {post.trackName}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {facts.join(" · ")}
          </AppText>
          {!hasLongOutcome && badges}
        </View>
        <HeldRing heldPct={hasGpsFigures(post) ? post.heldPct : null} />
      </View>
      {hasLongOutcome && badges}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  fill: { flex: 1 },
  byline: { flexDirection: "row", gap: SPACING.xs },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
  map: { height: 170, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.md },
  mapBadge: { position: "absolute", top: SPACING.sm, left: SPACING.sm },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.sm },
  badgesBelow: { marginTop: 0, paddingHorizontal: SPACING.sm },
});
