import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Figure } from "@/components/FigureRow";
import { IconButton } from "@/components/IconButton";
import { COLORS, FLOATING_SHADOW, RADIUS, SPACING } from "@/constants/theme";
import { FixedTheme } from "@/contexts/ThemeContext";
import { useRecorderState } from "@/hooks/recording/useRecorder";
import type { TouchLock } from "@/hooks/recording/useTouchLock";
import type { LiveRecording } from "@/lib/recording/state";

import { GpsPill } from "./GpsPill";
import { LiveFigures } from "./LiveFigures";
import { RecordingDot } from "./RecordingDot";

export interface LiveHeaderProps {
  title: string;
  live: LiveRecording;
  /** Shown beside distance and time. */
  figure: Figure;
  touchLock: TouchLock;
  /** Shown beneath the figures. */
  detail?: ReactNode;
}

/** The dark panel that floats on top of the live map. */
export function LiveHeader({
  title,
  live,
  figure,
  touchLock,
  detail,
}: LiveHeaderProps): ReactElement {
  const navigation = useNavigation();
  const signal = useRecorderState((state) => state.signal);
  const { isLocked, lock } = touchLock;
  return (
    <FixedTheme scheme="dark">
      <View style={styles.panel}>
        <View style={styles.bar}>
          <IconButton
            label="Back"
            icon="chevron-left"
            disabled={isLocked}
            onPress={navigation.goBack}
          />
          <RecordingDot />
          <AppText variant="smallStrong" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <GpsPill signal={signal} />
          <IconButton
            label="Lock the screen"
            icon={isLocked ? "lock" : "unlock"}
            disabled={isLocked}
            onPress={lock}
          />
        </View>
        <View style={styles.body}>
          <LiveFigures live={live} figure={figure} />
          {detail}
        </View>
      </View>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: COLORS.dark.border,
    backgroundColor: COLORS.dark.page,
    boxShadow: FLOATING_SHADOW,
  },
  bar: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flex: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
