import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { BRAND, COLORS, RADIUS } from "@/constants/theme";
import { buildCodeLink, type CodeLink } from "@/lib/social/codes";

interface QrTileProps {
  link: CodeLink;
  size: number;
}

const QUIET_ZONE_FRACTION = 0.12;

/** Dark on white in both themes, because not every scanner reads an inverted code. */
export function QrTile({ link, size }: QrTileProps): ReactElement {
  return (
    <View accessible role="img" aria-label="QR code" style={styles.tile}>
      <QRCode
        value={buildCodeLink(link)}
        size={size}
        quietZone={size * QUIET_ZONE_FRACTION}
        color={BRAND.deepGreen}
        backgroundColor={COLORS.light.page}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.input, overflow: "hidden" },
});
