import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/icons/Icon";
import { SPACING } from "@/constants/theme";
import { useTrackActions } from "@/hooks/tracks/useTrackActions";
import type { Action } from "@/hooks/useGuardedAction";
import type { TrackSummary } from "@/lib/domain/records";

interface TrackShortcutsProps {
  track: TrackSummary;
}

interface Shortcut {
  label: string;
  icon: IconName;
  onPress: Action;
}

export function TrackShortcuts({ track }: TrackShortcutsProps): ReactElement {
  const navigation = useNavigation();
  const { hideTrack, confirmShowTrack } = useTrackActions(track);
  const params = { trackId: track.id };
  const shortcuts: Shortcut[] = [
    {
      label: "Find the start",
      icon: "compass",
      onPress: () => navigation.navigate("FindStart", params),
    },
    track.hidden
      ? { label: "Show trail", icon: "eye", onPress: confirmShowTrack }
      : { label: "Hide trail", icon: "eye-off", onPress: hideTrack },
    {
      label: "Share code",
      icon: "share",
      onPress: () => navigation.navigate("ShareTrack", params),
    },
  ];
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, onPress }, index) => (
        <Card key={index} onPress={onPress} style={styles.shortcut}>
          <Icon name={icon} size={22} color="action" />
          <AppText variant="captionStrong" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  shortcut: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
