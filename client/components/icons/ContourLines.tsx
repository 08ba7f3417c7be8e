import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { BRAND } from "@/constants/theme";

const HILL = "M-34-6C-30-24-8-30 12-26S46-12 40 6 14 22-4 24-38 12-34-6z";
const CONTOUR_SCALES = [0.7, 1.4, 2.1, 2.9, 3.8];

/** A hill in a map's contour lines, as a texture for the bottom right of a green ground. */
export function ContourLines(): ReactElement {
  return (
    <Svg aria-hidden width={280} height={130} style={styles.lines}>
      {CONTOUR_SCALES.map((scale) => (
        <Path
          key={scale}
          d={HILL}
          transform={`translate(230 120) rotate(-14) scale(${scale})`}
          fill="none"
          stroke={BRAND.gold}
          strokeOpacity={0.12}
          strokeWidth={1.2 / scale}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  lines: { position: "absolute", right: 0, bottom: 0, pointerEvents: "none" },
});
