import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

interface ScanOverlayProps {
  /** Whether the camera has seen a QR code that is not Spoorline's. */
  hasForeignCode: boolean;
}

const WINDOW_SIZE = 240;
// In a 100 x 100 box: the parts outside a rounded window, and a bracket at each of its corners.
const CORNER_FILLS =
  "M0 0h10A10 10 0 0 0 0 10zM100 0v10A10 10 0 0 0 90 0zM100 100H90a10 10 0 0 0 10-10zM0 100V90a10 10 0 0 0 10 10z";
const BRACKETS =
  "M1 22V10a9 9 0 0 1 9-9h12M78 1h12a9 9 0 0 1 9 9v12M99 78v12a9 9 0 0 1-9 9H78M22 99H10a9 9 0 0 1-9-9V78";

/** Dims the camera picture around a window to aim with. */
export function ScanOverlay({ hasForeignCode }: ScanOverlayProps): ReactElement {
  const { colors } = useTheme();
  const scrim = [styles.fill, { backgroundColor: colors.scrim }];
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={scrim} />
      <View style={styles.row}>
        <View style={scrim} />
        <Svg aria-hidden width={WINDOW_SIZE} height={WINDOW_SIZE} viewBox="0 0 100 100">
          <Path d={CORNER_FILLS} fill={colors.scrim} />
          <Path
            d={BRACKETS}
            fill="none"
            stroke={hasForeignCode ? colors.danger : colors.action}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
        <View style={scrim} />
      </View>
      <View style={[scrim, styles.message]}>
        {hasForeignCode ? (
          <Notice tone="danger" message="That isn't a Spoorline code. Try another one." />
        ) : (
          <AppText variant="bodyStrong" align="center">
            Hold the QR code inside the frame
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  message: { flex: 2, padding: SPACING.xxl },
});
