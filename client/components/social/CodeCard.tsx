import type { ReactElement, Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "@/components/AppText";
import { BrandMark } from "@/components/icons/BrandMark";
import { ContourLines } from "@/components/icons/ContourLines";
import { BRAND, RADIUS, SPACING } from "@/constants/theme";
import { FixedTheme } from "@/contexts/ThemeContext";
import { type CodeLink, formatCode } from "@/lib/social/codes";

import { QrTile } from "./QrTile";

export interface CodeCardProps {
  link: CodeLink;
  title: string;
  caption: string;
}

interface CaptureProps extends Pick<ViewProps, "onLayout"> {
  ref: Ref<View>;
}

/** The card that is shown to another phone's camera, and sent as an image. */
export function CodeCard({
  link,
  title,
  caption,
  ...captureProps
}: CodeCardProps & CaptureProps): ReactElement {
  return (
    <FixedTheme scheme="dark">
      <View style={styles.frame}>
        {/* The captured view has square corners, as messengers paint transparent ones black. */}
        <View {...captureProps} collapsable={false} style={styles.card}>
          <ContourLines />
          <View style={styles.brand}>
            <BrandMark size={18} />
            <AppText variant="label" color="action">
              Spoorline
            </AppText>
          </View>
          <AppText variant="heading" align="center" numberOfLines={2}>
            {title}
          </AppText>
          <QrTile link={link} size={176} />
          <View>
            <AppText variant="display" align="center" style={styles.code}>
              {formatCode(link.code)}
            </AppText>
            <AppText variant="small" align="center">
              {caption}
            </AppText>
          </View>
        </View>
      </View>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.sheet, overflow: "hidden" },
  card: {
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
    backgroundColor: BRAND.green,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: 6, marginBottom: -SPACING.sm },
  code: { letterSpacing: 1.5 },
});
