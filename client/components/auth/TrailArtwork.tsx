import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { BRAND, COLORS, MARKER_COLORS, ON_MARKER_COLOR } from "@/constants/theme";

const CONTOURS = [
  "M-300 40H-20C40 10 90 70 160 44S290 -20 420 30H700",
  "M-300 76H-20C50 44 96 104 170 80S300 22 420 68H700",
  "M-300 116H-20C60 84 104 140 182 118S310 66 420 108H700",
  "M-300 160H-20C66 126 116 178 196 158S320 112 420 150H700",
  "M-300 206H-20C76 170 128 216 210 200S330 160 420 194H700",
];
const TRAIL = "M58 150L150 128L196 56L282 92L344 44";
const WALK =
  "M58 150C90 152 118 128 152 136S168 100 180 88 186 40 204 46 250 92 286 100 318 58 344 44";
const MARKERS = [
  { x: 150, y: 128, color: MARKER_COLORS.blood },
  { x: 196, y: 56, color: MARKER_COLORS.corner },
  { x: 282, y: 92, color: MARKER_COLORS.wound },
];

/** A laid trail and a dog's walk along it, over contour lines. It fills its parent. */
export function TrailArtwork(): ReactElement {
  const { border, trail, walk } = COLORS.dark;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 10 400 180"
      preserveAspectRatio="xMidYMid meet"
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {CONTOURS.map((contour) => (
          <Path key={contour} d={contour} stroke={border} strokeWidth={1.5} />
        ))}
        <Path d={TRAIL} stroke={trail} strokeWidth={34} strokeOpacity={0.14} />
        <Path d={TRAIL} stroke={trail} strokeWidth={5} />
        <Path d={WALK} stroke={BRAND.green} strokeWidth={7} />
        <Path d={WALK} stroke={walk} strokeWidth={3.5} />
      </G>
      <G stroke={ON_MARKER_COLOR} strokeWidth={2.5}>
        <Circle cx={58} cy={150} r={8} fill={BRAND.green} />
        {MARKERS.map(({ x, y, color }) => (
          <Circle key={color} cx={x} cy={y} r={8} fill={color} />
        ))}
        <Circle cx={344} cy={44} r={11} fill={BRAND.gold} />
      </G>
    </Svg>
  );
}
