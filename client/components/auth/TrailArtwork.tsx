import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { GLYPH_PATHS } from "@/components/icons/glyphs";
import { BRAND, COLORS, MARKER_COLORS, ON_MARKER_COLOR } from "@/constants/theme";

const TRAIL = "M70 252L104 142L226 190L214 74L326 52";
const WALK =
  "M70 252C68 216 98 188 98 160S100 112 116 124 128 158 160 162 226 208 234 186 208 128 212 98 236 62 268 66 304 50 326 52";
const HILL = "M-62 4C-66-34-20-52 22-44S76-12 62 18-2 52-32 40-60 22-62 4Z";
const HILL_SCALES = [0.5, 1, 1.55];
const HILLS = ["translate(322 196)", "translate(84 66) rotate(160) scale(0.8)"];
const SPRUCE = "M0-20L9-6H5L13 7H2V14H-2V7H-13L-5-6H-9Z";
const SPRUCES = [
  [30, 168],
  [52, 146],
  [150, 244],
  [176, 262],
  [202, 240],
  [166, 104],
  [162, 40],
  [276, 110],
  [372, 92],
];
const PINS = [
  { x: 104, y: 142, fill: MARKER_COLORS.blood, stroke: ON_MARKER_COLOR, glyph: GLYPH_PATHS.blood },
  { x: 214, y: 74, fill: MARKER_COLORS.wound, stroke: ON_MARKER_COLOR, glyph: GLYPH_PATHS.wound },
  { x: 326, y: 52, fill: BRAND.gold, stroke: BRAND.deepGreen, glyph: GLYPH_PATHS.paw },
];

/** A map of a laid trail and a dog's walk along it. It fills its parent. */
export function TrailArtwork(): ReactElement {
  const { border, trail, walk } = COLORS.dark;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 420 290"
      style={StyleSheet.absoluteFill}
    >
      {HILLS.map((placement) => (
        <G key={placement} transform={placement} fill="none" stroke={border}>
          {HILL_SCALES.map((scale) => (
            <Path key={scale} d={HILL} transform={`scale(${scale})`} strokeWidth={1.5 / scale} />
          ))}
        </G>
      ))}
      {SPRUCES.map(([x, y]) => (
        <Path key={x} d={SPRUCE} transform={`translate(${x} ${y})`} fill={border} />
      ))}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={TRAIL} stroke={trail} strokeWidth={36} strokeOpacity={0.14} />
        <Path d={TRAIL} stroke={trail} strokeWidth={5} />
        <Path d={WALK} stroke={BRAND.green} strokeWidth={7} />
        <Path d={WALK} stroke={walk} strokeWidth={3.5} />
        <Circle
          cx={70}
          cy={252}
          r={8}
          fill={BRAND.green}
          stroke={ON_MARKER_COLOR}
          strokeWidth={3}
        />
        {PINS.map(({ x, y, fill, stroke, glyph }) => (
          <G key={fill} transform={`translate(${x} ${y})`}>
            <Circle r={17} fill={fill} stroke={ON_MARKER_COLOR} strokeWidth={2.5} />
            <Path
              d={glyph}
              transform="scale(0.8) translate(-12 -12)"
              stroke={stroke}
              strokeWidth={2}
            />
          </G>
        ))}
      </G>
    </Svg>
  );
}
