import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/icons/Icon";
import { Touchable } from "@/components/Touchable";
import { BRAND, COLORS, FLOATING_SHADOW, RADIUS, SIZE, SPACING } from "@/constants/theme";
import { FixedTheme } from "@/contexts/ThemeContext";
import { useRecorderState } from "@/hooks/recording/useRecorder";
import { useUnits } from "@/hooks/useUnits";
import { formatDistance } from "@/lib/format/units";
import { getRecordingRouteName } from "@/navigation/recordingRoutes";

import { RecordingDot } from "./RecordingDot";

const TITLES = {
  LayLive: "Laying a trail",
  WalkLive: "Walk in progress",
  LaySummary: "Trail not saved yet",
  RecordingRecovery: "Unfinished recording",
};

/** Leads back to the recording in progress. */
export function RecordingBanner(): ReactElement | null {
  const navigation = useNavigation();
  const units = useUnits();
  const routeName = useRecorderState(getRecordingRouteName);
  const distance = useRecorderState(({ live }) => formatDistance(live?.distanceM ?? 0, units));
  if (!routeName) return null;
  const isRunning = routeName === "LayLive" || routeName === "WalkLive";
  return (
    <FixedTheme scheme="dark">
      <Touchable onPress={() => navigation.navigate(routeName)} style={styles.banner}>
        {isRunning ? <RecordingDot /> : <Icon name="alert-circle" size={18} color="action" />}
        <View style={styles.title}>
          <AppText variant="smallStrong">{TITLES[routeName]}</AppText>
        </View>
        <AppText variant="smallStrong" color="action">
          {distance}
        </AppText>
        <Icon name="chevron-right" />
      </Touchable>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZE.button,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.dark.border,
    borderRadius: RADIUS.md,
    backgroundColor: BRAND.green,
    boxShadow: FLOATING_SHADOW,
  },
  title: { flex: 1 },
});
