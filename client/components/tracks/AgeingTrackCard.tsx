import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { FixedTheme, useTheme } from "@/contexts/ThemeContext";
import { useUnits } from "@/hooks/useUnits";
import type { EpochMs } from "@/lib/domain/geometry";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatAge, formatShortDate } from "@/lib/format/time";
import { formatDistance } from "@/lib/format/units";
import type { TrackListItem } from "@/lib/storage/trackLists";
import { getTrackAgeH } from "@/lib/tracks/ageing";

import { CountdownBar } from "./CountdownBar";

interface AgeingTrackCardProps {
  track: TrackListItem;
  now: EpochMs;
  width: number;
}

const MAP_HEIGHT = 116;
/** Start lies over the card, because a button inside a button is lost to screen readers. */
const START_BUTTON_WIDTH = 112;

export function AgeingTrackCard({ track, now, width }: AgeingTrackCardProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const units = useUnits();
  const age = `${formatAge(getTrackAgeH(track, now))} old`;
  const details = [
    TRACK_TYPE_LABELS[track.type],
    track.hidden ? "Hidden" : formatDistance(track.lengthM, units),
    `Laid ${formatShortDate(track.laidStart)}${track.dogName ? ` for ${track.dogName}` : ""}`,
  ].join(" · ");

  return (
    <View style={[styles.card, { width, backgroundColor: colors.surface }]}>
      <Touchable
        aria-label={`${track.name}, ${details}, ${age}`}
        onPress={() => navigation.navigate("TrackDetail", { trackId: track.id })}
      >
        <MapThumbnail trackOutline={track.hidden ? null : track.outline} style={styles.map} />
        <View style={styles.age}>
          <FixedTheme scheme="dark">
            <Badge label={age} icon="clock" />
          </FixedTheme>
        </View>
        <View style={styles.body}>
          <View style={styles.name}>
            <AppText variant="heading" numberOfLines={1}>
              {track.name}
            </AppText>
          </View>
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
        </View>
      </Touchable>
      {track.targetAgeH !== null && (
        <View style={styles.countdown}>
          <CountdownBar track={track} now={now} />
        </View>
      )}
      <Button
        label="Start"
        accessibilityLabel={`Start ${track.name}`}
        icon="play"
        size="small"
        onPress={() => navigation.navigate("WalkSetup", { trackId: track.id })}
        style={styles.start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: "hidden" },
  map: { alignSelf: "stretch", height: MAP_HEIGHT, borderRadius: 0 },
  age: { position: "absolute", top: SPACING.md, left: SPACING.md },
  start: { position: "absolute", top: MAP_HEIGHT + SPACING.sm, right: SPACING.md },
  name: { justifyContent: "center", height: SIZE.target, marginRight: START_BUTTON_WIDTH },
  body: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  countdown: { padding: SPACING.lg, paddingTop: 0 },
});
